/**
 * Runs `work(app)` with the app's `db` swapped for a transaction. Its events, and each task that it hands
 * to `afterCommit`, wait until it has committed. Such a task is given the app outside the transaction.
 */
export const inTransaction = async (app, work) => {
    const tasks = [];
    const afterCommit = task => tasks.push(task);
    const events = { emit: (...event) => afterCommit(() => app.events.emit(...event)) };

    const result = await app.db.transaction(db =>
        work(Object.assign(Object.create(app), { db, events, afterCommit })),
    );
    for (const task of tasks) {
        await task(app);
    }
    return result;
};
