import { catchUpSince, mergeMessages } from '@damson/domain/messages';

import { fetchMessages } from '../api/messages';
import { recordsKey } from '../offline/resources';

const PAGE = 50;
const LONGEST_CATCH_UP = 1000;
const NOTHING = { messages: [], hasOlder: false, fetchedUpTo: null };

const keyOf = ({ id, coachId }) => [...recordsKey(id, 'messages'), coachId];

// Cached as pages like any list of records, so that the outbox adds to it and the newest page is saved.
const toPages = ({ messages, hasOlder, fetchedUpTo }) => ({
    pages: [
        { items: messages.slice(0, PAGE), hasOlder: hasOlder || messages.length > PAGE, fetchedUpTo },
        { items: messages.slice(PAGE), hasOlder },
    ],
    pageParams: [],
});

export const fromPages = ({ pages }) => ({
    messages: mergeMessages(...pages.map(page => page.items)),
    hasOlder: pages.at(-1).hasOlder,
    fetchedUpTo: pages[0].fetchedUpTo,
});

/** The newest stretch of each thread, which is whole up to its `fetchedUpTo`. */
export const createHeldMessages = ({ http, cache }) => {
    const { queryClient } = cache;

    const heldOf = thread => {
        const data = queryClient.getQueryData(keyOf(thread));
        return data ? fromPages(data) : NOTHING;
    };

    const change = (thread, update) =>
        queryClient.setQueryData(keyOf(thread), data => data && toPages(update(fromPages(data))));

    // Each fetch looks at what is held only after its reply, to keep what the socket brought meanwhile.
    const fetchNewest = async thread => {
        const { items, next } = await fetchMessages(http, thread.id, { limit: PAGE });
        const adjoining = heldOf(thread).messages.filter(message => !next || message.sentAt >= next);
        return {
            messages: mergeMessages(adjoining, items),
            hasOlder: next !== null,
            fetchedUpTo: items[0]?.sentAt ?? null,
        };
    };

    const catchUp = async thread => {
        const before = heldOf(thread);
        if (!before.fetchedUpTo) {
            return fetchNewest(thread);
        }
        const { items, next } = await fetchMessages(http, thread.id, {
            since: catchUpSince(before),
            limit: Math.min(before.messages.length + PAGE, LONGEST_CATCH_UP),
        });
        if (next) {
            return fetchNewest(thread);
        }
        const held = heldOf(thread);
        return {
            ...held,
            messages: mergeMessages(held.messages, items),
            fetchedUpTo: items.at(-1)?.sentAt ?? before.fetchedUpTo,
        };
    };

    const queryOptions = thread => ({
        queryKey: keyOf(thread),
        queryFn: () => catchUp(thread).then(toPages),
        staleTime: 0,
        // It compares by position, so each new message would make every other one a new object.
        structuralSharing: false,
    });

    return {
        queryOptions,

        loadOlder: async thread => {
            const oldestOf = ({ messages }) => messages.at(-1)?.sentAt;
            const cursor = oldestOf(heldOf(thread));
            const { items, next } = await fetchMessages(http, thread.id, { cursor, limit: PAGE });
            change(thread, held =>
                oldestOf(held) === cursor
                    ? { ...held, messages: mergeMessages(held.messages, items), hasOlder: next !== null }
                    : held,
            );
        },

        /** Fetches a thread, open or not, if the thread list knows of a later message. */
        keepUpWith: thread => {
            if (thread.lastMessage && thread.lastMessage.sentAt > (heldOf(thread).fetchedUpTo ?? '')) {
                queryClient.prefetchQuery(queryOptions(thread));
            }
        },

        /** Wipes the conversations of links that have ended. */
        keepOnly: threads =>
            queryClient.setQueriesData(
                {
                    predicate: ({ queryKey: [, id, resource, coachId], state }) =>
                        resource === 'messages' &&
                        state.data?.pages[0].items.length > 0 &&
                        !threads.some(thread => thread.id === id && thread.coachId === coachId),
                },
                toPages(NOTHING),
            ),

        add: message =>
            change({ id: message.threadId, coachId: message.coachId }, held => ({
                ...held,
                messages: mergeMessages(held.messages, [message]),
            })),

        tick: ({ threadId, coachId, ids, readAt }) => {
            const thread = { id: threadId, coachId };
            const ticked = heldOf(thread)
                .messages.filter(message => ids.includes(message.id))
                .map(message => ({ ...message, readAt }));
            change(thread, held => ({ ...held, messages: mergeMessages(held.messages, ticked) }));
            // The tick has overtaken its message.
            if (ticked.length < ids.length) {
                cache.refresh(threadId, 'messages');
            }
        },
    };
};
