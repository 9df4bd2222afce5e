import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';

import { notFound } from '../refusals.js';

// Reads and writes for any table with an `id` and a `clientId`. None can touch another client's row.

export const recordOf = (table, clientId, id) => and(eq(table.id, id), eq(table.clientId, clientId));

/** One page, newest first by the day or instant in the column `by`. `from` and `to` bound `dated`. */
export const listRecords = async (
    db,
    table,
    clientId,
    query,
    { by = 'date', dated = by, where, fields } = {},
) => {
    const { from, to, cursor, limit } = query;
    const rows = await db
        .select(fields)
        .from(table)
        .where(
            and(
                eq(table.clientId, clientId),
                from && gte(table[dated], from),
                to && lte(table[dated], to),
                cursor && sql`(${table[by]}, ${table.id}) < (${cursor[0]}, ${cursor[1]})`,
                where,
            ),
        )
        .orderBy(desc(table[by]), desc(table.id))
        .limit(limit + 1);

    const items = rows.slice(0, limit);
    return { items, next: rows.length > limit ? `${items.at(-1)[by]}_${items.at(-1).id}` : null };
};

/** Creates or updates. A field that is left out keeps its value, so `defaults` apply only on create. */
export const saveRecord = async (db, table, record, defaults = {}) => {
    const [saved] = await db
        .insert(table)
        .values({ ...defaults, ...record })
        .onConflictDoUpdate({ target: table.id, set: record, setWhere: eq(table.clientId, record.clientId) })
        .returning();
    if (!saved) {
        throw notFound();
    }
    return saved;
};

/** Gives the deleted row, or nothing on a replay. Someone else's id is refused. */
export const deleteRecord = async (db, table, clientId, id) => {
    const [deleted] = await db
        .delete(table)
        .where(recordOf(table, clientId, id))
        .returning();
    if (!deleted && (await db.$count(table, eq(table.id, id))) > 0) {
        throw notFound();
    }
    return deleted;
};
