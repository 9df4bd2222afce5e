import { fetchThreads } from '../api/messages';

export const THREADS_KEY = ['threads'];

const KEPT_UNOPENED = 10;

/** Her threads with their unread counts. Events change it at once, and the next fetch has the last word. */
export const createThreadList = ({ user, http, cache }, heldMessages) => {
    const change = (threadId, changesTo) =>
        cache.queryClient.setQueryData(THREADS_KEY, threads =>
            threads?.map(thread => (thread.id === threadId ? { ...thread, ...changesTo(thread) } : thread)),
        );

    return {
        queryOptions: {
            queryKey: THREADS_KEY,
            queryFn: async () => {
                const threads = await fetchThreads(http);
                heldMessages.keepOnly(threads);
                threads.slice(0, KEPT_UNOPENED).forEach(heldMessages.keepUpWith);
                return threads;
            },
        },

        add: ({ threadId, senderId, body, sentAt }) =>
            change(
                threadId,
                ({ lastMessage, unread }) =>
                    sentAt > (lastMessage?.sentAt ?? '') && {
                        lastMessage: { senderId, body, sentAt },
                        unread: senderId === user.id ? unread : unread + 1,
                    },
            ),

        tick: ({ threadId, readerId, ids }) =>
            readerId === user.id &&
            change(threadId, ({ unread }) => ({ unread: Math.max(unread - ids.length, 0) })),
    };
};
