import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';

import { notFound } from '../refusals.js';

// Reads and writes for any table of a client's or a coach's records. A record is named by its `id` with its
// `clientId` or `coachId`, and someone else's id is refused.

const ownerFieldOf = table => (table.clientId ? 'clientId' : 'coachId');

const hasOwnerOf = (table, record) => eq(table[ownerFieldOf(table)], record[ownerFieldOf(table)]);

const orNotFound = record => record ?? Promise.reject(notFound());

export const recordOf = (table, record) => and(eq(table.id, record.id), hasOwnerOf(table, record));

/** One page of a client's, newest first by the day or instant in the column `by`. `from` and `to` bound `dated`. */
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

/** Undefined when nobody has this id. */
export const findRecord = async (db, table, record) => {
    const owner = ownerFieldOf(table);
    const [found] = await db.select().from(table).where(eq(table.id, record.id));
    if (found && found[owner] !== record[owner]) {
        throw notFound();
    }
    return found;
};

export const requireRecord = (db, table, record) => findRecord(db, table, record).then(orNotFound);

/** Creates or updates. A field that is left out keeps its value, so `defaults` apply only on create. */
export const saveRecord = async (db, table, record, defaults) => {
    const [saved] = await db
        .insert(table)
        .values({ ...defaults, ...record })
        .onConflictDoUpdate({ target: table.id, set: record, setWhere: hasOwnerOf(table, record) })
        .returning();
    return orNotFound(saved);
};

export const changeRecord = async (db, table, changes) => {
    const [saved] = await db.update(table).set(changes).where(recordOf(table, changes)).returning();
    return orNotFound(saved);
};

/** Gives the deleted row, or nothing on a replay. */
export const deleteRecord = async (db, table, record) => {
    const [deleted] = await db.delete(table).where(recordOf(table, record)).returning();
    return deleted ?? findRecord(db, table, record);
};
