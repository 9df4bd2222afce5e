import { observable } from '../observable';

const REPEAT_EVERY_MS = 3000;
const SHOW_FOR_MS = 6000;

/** The ids of the threads where the other person is typing, and the way to say that she herself is. */
export const createTyping = connection => {
    const threadIds = observable([]);
    const timers = new Map();
    const announcedAt = new Map();

    const show = ({ threadId, isTyping }) => {
        clearTimeout(timers.get(threadId));
        timers.delete(threadId);
        if (isTyping) {
            timers.set(threadId, setTimeout(hide, SHOW_FOR_MS, threadId));
        }
        threadIds.set([...timers.keys()]);
    };

    const hide = threadId => show({ threadId, isTyping: false });

    connection.on('typing', show);
    connection.on('message:new', message => hide(message.threadId));
    connection.on('disconnect', () => threadIds.get().forEach(hide));

    return {
        get: threadIds.get,
        subscribe: threadIds.subscribe,

        /** Call it on every keystroke. */
        announce: (threadId, isTyping) => {
            const last = announcedAt.get(threadId) ?? 0;
            if (isTyping ? Date.now() - last >= REPEAT_EVERY_MS : last > 0) {
                announcedAt.set(threadId, isTyping ? Date.now() : 0);
                // Worth nothing later, so never tried again.
                connection.ask('typing', { threadId, isTyping }).catch(() => {});
            }
        },
    };
};
