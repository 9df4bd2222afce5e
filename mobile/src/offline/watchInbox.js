import { newerWatchEvent, watchEvent } from '@damson/domain/schemas/watch';
import { inTakingOrder } from '@damson/domain/watchEvents';
import { BLANK_FACE } from '@damson/domain/watchFace';

import { oneAtATime } from './oneAtATime';

const DELETED_USERS = 'deletedUsers';

// A phone with no watch refuses these calls. Nothing is lost by it: an event stays until it is confirmed, and
// the face is sent again whenever the app comes to the front.
const readTexts = watch => watch?.read().catch(() => ({})) ?? {};
const confirm = (watch, events) =>
    events.length > 0 && watch.confirm(events.map(({ key }) => key)).catch(() => {});
export const showOnWatch = (watch, text) => watch.show(text).catch(() => {});

export const blankWatch = watch => watch && showOnWatch(watch, JSON.stringify(BLANK_FACE));

const readEvents = async watch =>
    Object.entries(await readTexts(watch)).map(([key, text]) => ({
        ...(watchEvent.safeParse(text).data ?? newerWatchEvent.safeParse(text).data),
        key,
    }));

/** Her unconfirmed events, with those that cannot be read and so name nobody. Another account's wait for it. */
export const waitingWatchEvents = async (watch, userId) =>
    (await readEvents(watch)).filter(event => [userId, undefined].includes(event.userId));

export const dropWatchEvents = async (watch, userId) =>
    confirm(watch, await waitingWatchEvents(watch, userId));

/** A watch can deliver events long after their account was deleted, so its id is kept to know them by. */
export const noteDeleted = async (storage, userId) =>
    storage.write(DELETED_USERS, [...((await storage.read(DELETED_USERS)) ?? []), userId]);

export const dropEventsOfDeleted = async (watch, storage) => {
    const ids = await storage.read(DELETED_USERS).catch(() => null);
    if (ids) {
        const orphans = (await readEvents(watch)).filter(event => ids.includes(event.userId));
        await confirm(watch, orphans);
    }
};

/**
 * Gives `collect()`, which hands her waiting events to `take`, and confirms each for which that
 * gives true. Calls run one after another. It stops as soon as she is not `isSignedIn()`.
 */
export const createWatchInbox = ({ watch, userId, isSignedIn, take }) => {
    const inTurn = oneAtATime();

    const collect = async () => {
        const waiting = await waitingWatchEvents(watch, userId);

        // What no later version could read either is dropped.
        const settled = waiting.filter(({ version }) => !version);
        for (const event of inTakingOrder(waiting.filter(({ type }) => type))) {
            if (isSignedIn() && (await take(event))) {
                settled.push(event);
            }
        }
        if (isSignedIn()) {
            await confirm(watch, settled);
        }
    };

    return () => inTurn(collect);
};
