const FORGET_AFTER_MS = 90 * 86_400_000;

// Only the first page, to keep the start quick.
const storable = data =>
    data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

export const restoreQueries = async (queryClient, folder) => {
    const saved = await folder.readAll();
    // Age is counted from the last contact with the server, so time without signal forgets nothing.
    const cutoff = Math.max(...saved.map(query => query.dataUpdatedAt)) - FORGET_AFTER_MS;
    const forgotten = saved.filter(query => query.dataUpdatedAt < cutoff);

    for (const { queryKey, data, dataUpdatedAt } of saved.filter(query => !forgotten.includes(query))) {
        queryClient.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
    }
    await queryClient.invalidateQueries();
    await folder.remove(...forgotten.map(query => query.queryHash));
};

/** Saves each query whenever it gets data, unless its `meta` says `{ persist: false }`. */
export const persistQueries = (queryClient, folder) => {
    const saving = new Set();

    const stop = queryClient.getQueryCache().subscribe(({ action, query }) => {
        if (action?.type === 'success' && query.meta?.persist !== false) {
            const { queryKey, queryHash, state } = query;
            const save = folder
                .write(queryHash, {
                    queryKey,
                    queryHash,
                    data: storable(state.data),
                    dataUpdatedAt: state.dataUpdatedAt,
                })
                // The server still has all of this, so a full disk costs only a slower start.
                .catch(() => {})
                .then(() => saving.delete(save));
            saving.add(save);
        }
    });

    return { stop, flush: () => Promise.all([...saving]) };
};
