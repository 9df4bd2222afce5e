import { sql } from 'drizzle-orm';

const placeholders = new Proxy({}, { get: (_, name) => sql.placeholder(name) });

let count = 0;

/**
 * A frequent query that is built and planned once, since either can take longer than running it.
 * `build(db, placeholders)` gives the query, and the result runs it as `(db, values)`, in a transaction too.
 */
export const prepared = build => {
    const name = `prepared_${++count}`;
    // A prepared query is tied to its session: the pool, or the connection of a transaction.
    const bySession = new WeakMap();

    return (db, values) => {
        const { session } = db._;
        if (!bySession.has(session)) {
            bySession.set(session, build(db, placeholders).prepare(name));
        }
        return bySession.get(session).execute(values);
    };
};

/** Hides a placeholder's value from the planner, which would otherwise plan an intricate query on every call. */
export const opaque = (placeholder, type) => sql`(select ${placeholder}::${sql.raw(type)})`;
