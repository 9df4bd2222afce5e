import { sortBy, sumBy } from '@damson/domain/lists';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRealtime } from '../context/AccountContext';
import useObservable from '../hooks/useObservable';

const latestFirst = ({ lastMessage }) => (lastMessage ? -Date.parse(lastMessage.sentAt) : 0);

/** A coach has a thread per client, and a client at most one. What she has seen counts as read at once. */
export const useThreads = options => {
    const { threadList, seenMessages } = useRealtime();
    const { data, error, refetch } = useQuery({ ...threadList.queryOptions, ...options });
    const seen = useObservable(seenMessages);

    const items = useMemo(
        () =>
            sortBy(data ?? [], latestFirst).map(thread => {
                const seenHere = seen.filter(message => message.threadId === thread.id);
                return { ...thread, unread: Math.max(thread.unread - seenHere.length, 0) };
            }),
        [data, seen],
    );

    return { items, isLoading: !data && !error, error: data ? null : error, refetch };
};

export const useUnreadCounts = () => {
    // The socket fetches the list as soon as it connects.
    const { items } = useThreads({ refetchOnMount: false });

    return useMemo(
        () => ({
            total: sumBy(items, thread => thread.unread),
            byClient: Object.fromEntries(items.map(thread => [thread.id, thread.unread])),
        }),
        [items],
    );
};

export const useIsTyping = threadId =>
    useObservable(useRealtime().typing, threadIds => threadIds.includes(threadId));
