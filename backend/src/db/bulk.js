import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { prepared } from './prepared.js';

// Many rows travel as one parameter: building a query with one for each value takes longer than running it.

const eachColumn = (fields, toSql = column => column) =>
    sql.join(
        fields.map(field => toSql(sql.identifier(toSnakeCase(field)))),
        sql`, `,
    );

const rowsIn = (json, table, fields) => {
    const typed = fields.map(field => sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`);
    return sql`select * from json_to_recordset(${json}) as sent (${sql.join(typed, sql`, `)})`;
};

/** Gives `insert(db, rows)`, for new rows that have every field of `table`. */
export const inserterOf = table => {
    const fields = Object.keys(getTableColumns(table));
    const insert = prepared((db, { json }) => db.insert(table).select(rowsIn(json, table, fields)));
    return (db, rows) => rows.length > 0 && insert(db, { json: JSON.stringify(rows) });
};

export const deleteAll = (db, table, ids) =>
    ids.length > 0 && db.delete(table).where(sql`${table.id} = any(${sql.param(ids)}::uuid[])`);

export const recordsAmong = (table, clientId, ids) =>
    and(sql`${table.id} = any(${sql.param(ids)})`, eq(table.clientId, clientId));

/**
 * Creates or updates clients' rows, which all have the same fields. `by` names the unique key, and with
 * `keepsKnown` a null leaves the stored value alone.
 */
export const saveRecords = async (db, table, rows, { by = ['id'], keepsKnown = false } = {}) => {
    if (rows.length === 0) {
        return;
    }
    const fields = Object.keys(rows[0]);
    const update = column =>
        keepsKnown
            ? sql`${column} = coalesce(excluded.${column}, ${table}.${column})`
            : sql`${column} = excluded.${column}`;
    await db.execute(sql`
        insert into ${table} (${eachColumn(fields)})
        ${rowsIn(JSON.stringify(rows), table, fields)}
        on conflict (${eachColumn(by)}) do update set ${eachColumn(fields, update)}
        where ${table.clientId} = excluded.client_id
    `);
};
