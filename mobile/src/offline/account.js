import { isServerUp } from '../api/health';
import { createSnapshotLoader } from '../api/records';
import { openCache } from './cache';
import { startCourier } from './courier';
import { createDelivery } from './delivery';
import { openDrafts } from './drafts';
import { openOutbox } from './outbox';

/** Everything that runs outside React for one signed-in user, in her own `folder` of storage. */
export const openAccount = async ({ user, http, folder, retryDelay }) => {
    const [outbox, cache, drafts] = await Promise.all([
        openOutbox(folder.folder('outbox')),
        openCache(folder.folder('queries')),
        openDrafts(folder.folder('drafts')),
    ]);

    // A resource that travels some other way than HTTP puts its `write => record` here.
    const senders = {};

    const courier = startCourier({
        outbox,
        deliver: createDelivery({ http, outbox, cache, senders }),
        isServerUp: () => isServerUp(http),
        retryDelay,
    });

    return {
        user,
        http,
        outbox,
        cache,
        drafts,
        senders,
        loadSnapshotPart: createSnapshotLoader(http),
        sendNow: courier.sendNow,
        close: async () => {
            courier.stop();
            drafts.close();
            await cache.close();
        },
    };
};
