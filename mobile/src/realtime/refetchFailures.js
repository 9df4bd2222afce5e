const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 120_000;

/**
 * The socket tells of a change only once. If the fetch that follows fails, what is on screen would stay out
 * of date, so it is fetched again until it arrives. Gives the way to stop.
 */
export const refetchFailures = (queryClient, connection) => {
    const failed = new Set();
    let timer = null;
    let waitMs = FIRST_WAIT_MS;

    const refetch = async () => {
        await connection.whenConnected();
        const due = [...failed];
        failed.clear();
        timer = null;
        waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
        await queryClient.refetchQueries({ type: 'active', predicate: query => due.includes(query) });
        if (!timer) {
            waitMs = FIRST_WAIT_MS;
        }
    };

    // A screen with nothing to show offers Retry itself.
    const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
        if (action?.type === 'error' && action.error.isRefusal === false && query.state.data) {
            failed.add(query);
            timer ??= setTimeout(refetch, waitMs);
        }
    });

    return () => {
        unsubscribe();
        clearTimeout(timer);
    };
};
