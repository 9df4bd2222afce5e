import { mediaIdOf } from '@damson/domain/media';
import { t } from 'i18next';

import ApiError from '../api/ApiError';
import { uploadMedia } from '../api/media';
import { observable } from '../observable';

/** Uploads the `file` of a write, `{ path, purpose, field }`. `progress` is `{ path, fraction }` or null. */
export const createUploader = ({ http, outbox, images, files }) => {
    const progress = observable(null);
    const uploaded = new Set();

    const send = async ({ path, purpose }, signal) => {
        // The upload itself would report a missing file as a lost connection, and be tried for ever.
        if (!(await images.isOnDisk(path))) {
            throw new ApiError({ status: 400, code: 'file_missing', message: t('media.fileMissing') });
        }
        await uploadMedia(http, {
            id: mediaIdOf(path),
            purpose,
            part: files.formPart({ uri: images.uriOf(path, 'full') }),
            onProgress: fraction => !signal.aborted && progress.set({ path, fraction }),
            signal,
        });
        uploaded.add(path);
    };

    /** Stops early, without failing, once she has deleted or replaced the image. */
    const upload = async (write, signal) => {
        if (uploaded.has(write.file.path)) {
            return;
        }
        const sending = new AbortController();
        const stop = () => sending.abort();
        const isWanted = () => outbox.latest(write)?.file?.path === write.file.path;
        const unsubscribe = outbox.subscribe(() => isWanted() || stop());
        signal.addEventListener('abort', stop);

        try {
            await send(write.file, sending.signal);
        } catch (error) {
            if (isWanted()) {
                throw error;
            }
        } finally {
            stop();
            unsubscribe();
            signal.removeEventListener('abort', stop);
            progress.set(null);
        }
    };

    return { progress, upload, forget: write => uploaded.delete(write.file.path) };
};
