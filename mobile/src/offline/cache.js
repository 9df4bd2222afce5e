import { QueryClient } from '@tanstack/react-query';

import { persistQueries, restoreQueries } from './persistence';
import { FOLLOWERS, recordsKey } from './resources';

const defaultOptions = {
    queries: {
        gcTime: Infinity,
        staleTime: 30_000,
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: (failures, error) => error.status >= 500 && failures < 1,
    },
    // Paused mutations would run later, unseen. What may wait for a connection goes in the outbox.
    mutations: { networkMode: 'always', gcTime: 0 },
};

// Other records keep their places, since react-query copies any that move, and copies render again.
const withRecord = (data, id, record) => ({
    ...data,
    pages: data.pages.map((page, index) => {
        const byId = new Map(page.items.map(item => [item.id, item]));
        if (record && index === 0) {
            byId.set(id, record);
        } else {
            byId.delete(id);
        }
        return { ...page, items: [...byId.values()] };
    }),
});

/** One account's query cache, restored from disk and kept there. */
export const openCache = async folder => {
    const queryClient = new QueryClient({ defaultOptions });
    // The server has all of it, so a damaged cache or a full disk must not keep her from her unsent work.
    await restoreQueries(queryClient, folder).catch(() => {});
    const persistence = persistQueries(queryClient, folder);

    // Cancelled first, since a fetch that began before the change would bring back the old state.
    const refetch = async filters => {
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
    };

    const refetchResources = (clientId, resources) =>
        Promise.all(resources.map(resource => refetch({ queryKey: recordsKey(clientId, resource) })));

    return {
        queryClient,

        /** The records of every list under `queryKey`, with any repeats. */
        recordsUnder: queryKey =>
            queryClient
                .getQueriesData({ queryKey })
                .flatMap(([, list]) => list?.pages?.flatMap(page => page.items) ?? []),

        /** Fetches a resource again, with those that follow from it. */
        refresh: (clientId, resource) =>
            refetchResources(clientId, [resource, ...(FOLLOWERS[resource] ?? [])]),

        /** Puts the server's answer to a write into every list of its resource; each list filters on reading. */
        absorb: async ({ clientId, resource, recordId, action }, record) => {
            const queryKey = recordsKey(clientId, resource);
            const overtaken = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
            const stale = queryClient
                .getQueryCache()
                .findAll({ queryKey, predicate: ({ state }) => state.isInvalidated || !state.data });
            await queryClient.cancelQueries({ queryKey });

            for (const { queryKey: listKey, state } of queryClient.getQueryCache().findAll({ queryKey })) {
                const merged =
                    state.data && withRecord(state.data, recordId, action === 'delete' ? null : record);
                queryClient.setQueryData(listKey, merged, { updatedAt: state.dataUpdatedAt });
            }
            queryClient.invalidateQueries({ predicate: query => [...overtaken, ...stale].includes(query) });
            refetchResources(clientId, FOLLOWERS[resource] ?? []);
            await persistence.flush();
        },

        close: async () => {
            persistence.stop();
            await queryClient.cancelQueries();
            await persistence.flush();
        },
    };
};
