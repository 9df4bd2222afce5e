import { MAX_READ_AT_ONCE } from '@damson/domain/schemas/messages';

const DRAFT = 'seenMessages';
const NONE = [];

/**
 * The `{ id, threadId }` of each message that she has had on screen, kept until the server knows. They
 * stay out of the outbox, where she would be told of them as unsent changes.
 */
export const createSeenMessages = ({ drafts }, connection, onReceipt) => {
    let isReporting = false;

    const get = () => drafts.get()[DRAFT] ?? NONE;

    // If the disk refuses, the worst that follows is a message that shows as unread again.
    const save = seen => drafts.save(DRAFT, seen.length > 0 ? seen : null).catch(() => {});

    const reportThread = async threadId => {
        const ids = get()
            .filter(message => message.threadId === threadId)
            .slice(0, MAX_READ_AT_ONCE)
            .map(message => message.id);
        try {
            // A repeat after a lost answer marks nothing, yet all of these are read.
            onReceipt({ ...(await connection.ask('read', { threadId, ids })), ids });
        } catch (error) {
            if (!error.isRefusal) {
                return;
            }
        }
        save(get().filter(message => !ids.includes(message.id)));
    };

    const report = async () => {
        const waiting = get();
        if (isReporting || waiting.length === 0) {
            return;
        }
        isReporting = true;
        await reportThread(waiting[0].threadId);
        isReporting = false;
        if (get() !== waiting) {
            report();
        }
    };

    return {
        get,
        subscribe: drafts.subscribe,
        report,
        add: messages => {
            const fresh = messages.filter(message => !get().some(seen => seen.id === message.id));
            if (fresh.length > 0) {
                save([...get(), ...fresh.map(({ id, threadId }) => ({ id, threadId }))]);
            }
            report();
        },
    };
};
