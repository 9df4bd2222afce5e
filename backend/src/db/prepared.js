import { is, sql } from 'drizzle-orm';
import { PgCustomColumn } from 'drizzle-orm/pg-core';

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

/**
 * The same for a flat select of many rows that runs beside others, as a snapshot's parts do. The rows travel
 * as one JSON value: PostgreSQL makes those in parallel, where Node would read every cell on its one thread.
 */
export const preparedList = build => {
    let customColumns;
    const readAsJson = prepared((db, given) => {
        const select = build(db, given);
        const fields = Object.entries(select._.selectedFields);
        customColumns = fields.filter(([, field]) => is(field, PgCustomColumn));
        const names = fields.map(([name]) => sql.identifier(name));
        return db
            .select({ rows: sql`coalesce(json_agg(found), '[]')` })
            .from(sql`${select} as found ${names}`);
    });

    return async (db, values) => {
        const [{ rows }] = await readAsJson(db, values);
        for (const [name, column] of customColumns) {
            for (const row of rows) {
                row[name] &&= column.mapFromDriverValue(row[name]);
            }
        }
        return rows;
    };
};

/** Hides a placeholder's value from the planner, which would otherwise plan an intricate query on every call. */
export const opaque = (placeholder, type) => sql`(select ${placeholder}::${sql.raw(type)})`;
