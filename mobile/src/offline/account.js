import ApiError from '../api/ApiError';
import { isServerUp } from '../api/health';
import { createSnapshotLoader } from '../api/records';
import { openCache } from './cache';
import { startCourier } from './courier';
import { createDelivery } from './delivery';
import { openDrafts } from './drafts';
import { openOutbox } from './outbox';
import { openPrivateImages } from './privateImages';
import { createUploader } from './uploader';

export const cacheFolderIn = folder => folder.folder('queries');

/** Everything that runs outside React for one signed-in user, in her own `folder` of storage. */
export const openAccount = async ({ user, http, folder, services, retryDelay }) => {
    const [outbox, cache, drafts] = await Promise.all([
        openOutbox(folder.folder('outbox')),
        openCache(cacheFolderIn(folder)),
        openDrafts(folder.folder('drafts')),
    ]);

    const images = await openPrivateImages({ user, http, outbox, cache, services });
    const uploader = createUploader({ http, outbox, images, files: services.files });

    // A resource that travels some other way than HTTP puts its `write => record` here. The courier starts
    // before the socket does, so until then a message waits as it would without signal.
    const senders = { messages: () => Promise.reject(ApiError.unreachable()) };

    const courier = startCourier({
        outbox,
        deliver: createDelivery({ http, outbox, cache, images, uploader, senders }),
        isServerUp: () => isServerUp(http),
        retryDelay,
    });

    return {
        user,
        http,
        outbox,
        cache,
        drafts,
        images,
        senders,
        uploadProgress: uploader.progress,
        loadSnapshotPart: createSnapshotLoader(http),
        sendNow: courier.sendNow,
        close: async () => {
            courier.stop();
            outbox.close();
            drafts.close();
            images.close();
            await cache.close();
        },
    };
};
