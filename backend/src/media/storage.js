import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { mediaKindOf } from '@damson/domain/media';

// An upload is one folder. It is put together under incoming/ and moved into place whole.

const unless = code => error => (error.code === code ? null : Promise.reject(error));

const incomingFolder = ({ settings }) => path.join(settings.MEDIA_DIR, 'incoming');

// Closed to the machine's other users.
const makeFolder = folder => mkdir(folder, { recursive: true, mode: 0o700 });

const removeFolder = folder => rm(folder, { recursive: true, force: true });

export const folderOf = ({ settings }, id) => path.join(settings.MEDIA_DIR, id.slice(0, 2), id);

export const fileNameOf = (purpose, size) => (mediaKindOf(purpose) === 'video' ? 'full.mp4' : `${size}.jpg`);

export const hasFiles = async (app, id) => Boolean(await stat(folderOf(app, id)).catch(unless('ENOENT')));

export const removeFiles = (app, id) => removeFolder(folderOf(app, id));

export const prepareStorage = app => makeFolder(incomingFolder(app));

/** Lends `work` an empty folder, which goes however the work ends. */
export const withScratchFolder = async (app, work) => {
    await prepareStorage(app);
    const folder = await mkdtemp(incomingFolder(app) + path.sep);
    try {
        return await work(folder);
    } finally {
        await removeFolder(folder);
    }
};

// A new name outlasts a power cut only once its folder is flushed. Windows does not allow that.
const flushFolder = async folder => {
    const handle = await open(folder);
    await handle
        .sync()
        .catch(unless('EPERM'))
        .finally(() => handle.close());
};

/** Of two tries at the same upload, the first to finish stays. */
export const moveIntoPlace = async (app, id, folder) => {
    const place = folderOf(app, id);
    await makeFolder(path.dirname(place));
    await rename(folder, place).catch(unless('ENOTEMPTY'));
    await Promise.all([place, path.dirname(place), app.settings.MEDIA_DIR].map(flushFolder));
};

/** Only a server that was killed leaves one behind. */
export const removeScratchFoldersBefore = async (app, instant) => {
    for (const name of (await readdir(incomingFolder(app)).catch(unless('ENOENT'))) ?? []) {
        const folder = path.join(incomingFolder(app), name);
        if ((await stat(folder).catch(unless('ENOENT')))?.mtime < instant) {
            await removeFolder(folder);
        }
    }
};
