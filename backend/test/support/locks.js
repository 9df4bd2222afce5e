const STALLED = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

export const until = condition => vi.waitUntil(condition, { timeout: 30_000, interval: 5 });

/** For holding a request at a chosen statement, so that a race runs the same way every time. */
export const locksOf = server => ({
    countStalled: async () => (await server.app.db.execute(STALLED)).rowCount,

    whileHolding: (lock, work) =>
        server.app.db.transaction(async tx => {
            await tx.execute(lock);
            await work(tx);
        }),
});
