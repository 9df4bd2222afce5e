import { useInfiniteQuery } from '@tanstack/react-query';
import { weakMapMemoize } from 'reselect';

import { fetchEveryPage, fetchPage } from '../api/records';
import { useAccount } from '../context/AccountContext';
import { recordsKey } from '../offline/resources';
import { overlay } from '../offline/writes';
import { usePendingWrites } from './writes';

// Every read of a client's records goes through here: the cached pages with the outbox laid over them.
// A resource's own query module picks one of the three lists below, and gives it `select(records)`, a
// stable function that filters and sorts. It must do both, since new writes join every list, in no order.

const NOT_LOADED = { pages: [] };

const unchanged = records => records;

// Memoised outside React, here and in the other query modules, so that all who read a list share one result.
const recordsOf = weakMapMemoize(({ pages }, writes) => {
    const fetched = new Map(pages.flatMap(page => page.items.map(record => [record.id, record])));
    return overlay([...fetched.values()], writes);
});

const selected = weakMapMemoize((records, select) => select(records));

/** For a list with a source of its own. `load(cursor)` gives `{ items, next }`. */
export const recordListOptions = ({ clientId, resource, scope }, load) => ({
    queryKey: [...recordsKey(clientId, resource), scope],
    queryFn: ({ pageParam }) => load(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.next,
});

export const useRecordList = (options, select = unchanged) => {
    const [, clientId, resource] = options.queryKey;
    const { user } = useAccount();
    const writes = usePendingWrites(clientId, resource);
    // A coach's phone keeps her clients' records in memory only.
    const query = useInfiniteQuery({ meta: { persist: clientId === user.id }, ...options });
    const { data, error, refetch, hasNextPage, fetchNextPage } = query;

    return {
        items: selected(recordsOf(data ?? NOT_LOADED, writes), select),
        isLoading: !data && !error,
        // With something to show, a failed refetch is the status line's business.
        error: data ? null : error,
        refetch,
        hasMore: hasNextPage,
        loadMore: () => hasNextPage && fetchNextPage({ cancelRefetch: false }),
    };
};

export const snapshotOptions = ({ loadSnapshotPart }, clientId, resource) =>
    recordListOptions({ clientId, resource, scope: 'snapshot' }, async () => ({
        items: await loadSnapshotPart(clientId, resource),
        next: null,
    }));

/** The resource's part of the snapshot: what is always on her phone, under a key that holds no date. */
export const useSnapshot = ({ clientId, resource, select }) =>
    useRecordList(snapshotOptions(useAccount(), clientId, resource), select);

/** The same of her own records, as they are at this moment, for work outside a render. */
export const readSnapshot = (account, resource) => {
    const { user, cache, outbox } = account;
    const data = cache.queryClient.getQueryData(snapshotOptions(account, user.id, resource).queryKey);
    const writes = outbox.get().filter(write => write.resource === resource);
    return overlay(data?.pages[0].items ?? [], writes);
};

/** All that matches `params`. Other options, such as `enabled`, go to react-query. */
export const useWholeList = ({ clientId, resource, params, select, ...options }) => {
    const { http } = useAccount();
    const list = { clientId, resource, params, scope: { whole: params ?? {} } };
    return useRecordList(
        { ...recordListOptions(list, () => fetchEveryPage(http, list)), ...options },
        select,
    );
};

/** What matches `params`, newest first, a page at a time. */
export const usePagedList = ({ clientId, resource, params, select, ...options }) => {
    const { http } = useAccount();
    const list = { clientId, resource, params: { limit: 30, ...params }, scope: { paged: params ?? {} } };
    return useRecordList(
        { ...recordListOptions(list, cursor => fetchPage(http, list, cursor)), ...options },
        select,
    );
};

/** For a pull to refresh: fetches again whatever of hers is in use. */
export const useRefreshClient = clientId => {
    const { queryClient } = useAccount().cache;
    return () => queryClient.invalidateQueries({ queryKey: ['clients', clientId] });
};
