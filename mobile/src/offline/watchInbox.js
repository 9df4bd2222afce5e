import { newerWatchEvent, watchEvent } from '@damson/domain/schemas/watch';
import { inTakingOrder } from '@damson/domain/watchEvents';
import { BLANK_FACE } from '@damson/domain/watchFace';

import { oneAtATime } from './oneAtATime';

// A phone with no watch refuses these calls. Nothing is lost by it: an event stays until it is confirmed, and
// the face is sent again whenever the app comes to the front.
const readTexts = watch => watch.read().catch(() => ({}));
const confirm = (watch, keys) => keys.length > 0 && watch.confirm(keys).catch(() => {});
export const showOnWatch = (watch, text) => watch.show(text).catch(() => {});

export const blankWatch = watch => watch && showOnWatch(watch, JSON.stringify(BLANK_FACE));

export const dropWatchEvents = async watch => watch && confirm(watch, Object.keys(await readTexts(watch)));

/**
 * Gives `collect()`, which hands her waiting events to `take`, and confirms each for which that
 * gives true. Calls run one after another. It stops as soon as she is not `isSignedIn()`.
 */
export const createWatchInbox = ({ watch, userId, isSignedIn, take }) => {
    const inTurn = oneAtATime();

    const collect = async () => {
        const waiting = Object.entries(await readTexts(watch))
            .filter(([, text]) => !newerWatchEvent.safeParse(text).success)
            .map(([key, text]) => ({ ...watchEvent.safeParse(text).data, key }));
        const isHers = event => event.userId === userId;

        // What cannot be read, or is another account's, is dropped.
        const settled = waiting.filter(event => !isHers(event));
        for (const event of inTakingOrder(waiting.filter(isHers))) {
            if (isSignedIn() && (await take(event))) {
                settled.push(event);
            }
        }
        if (isSignedIn()) {
            await confirm(
                watch,
                settled.map(event => event.key),
            );
        }
    };

    return () => inTurn(collect);
};
