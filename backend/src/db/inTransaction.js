/** Runs `work(app)` with the app's `db` swapped for a transaction. Its events go out once it has committed. */
export const inTransaction = async (app, work) => {
    const held = [];
    const events = { emit: (...event) => held.push(event) };
    const result = await app.db.transaction(db => work(Object.assign(Object.create(app), { db, events })));
    held.forEach(event => app.events.emit(...event));
    return result;
};
