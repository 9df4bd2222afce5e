import { and, eq, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

// Many rows travel as one parameter: building a query with one for each value takes longer than running it.

const eachColumn = (fields, toSql = column => column) =>
    sql.join(
        fields.map(field => toSql(sql.identifier(toSnakeCase(field)))),
        sql`, `,
    );

export const recordsAmong = (table, clientId, ids) =>
    and(sql`${table.id} = any(${sql.param(ids)})`, eq(table.clientId, clientId));

/**
 * Creates or updates one client's rows, which all have the same fields. `by` names the unique key, and with
 * `keepsKnown` a null leaves the stored value alone.
 */
export const saveRecords = async (db, table, rows, { by = ['id'], keepsKnown = false } = {}) => {
    if (rows.length === 0) {
        return;
    }
    const fields = Object.keys(rows[0]);
    const typed = fields.map(field => sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`);
    const update = column =>
        keepsKnown
            ? sql`${column} = coalesce(excluded.${column}, ${table}.${column})`
            : sql`${column} = excluded.${column}`;
    await db.execute(sql`
        insert into ${table} (${eachColumn(fields)})
        select * from json_to_recordset(${JSON.stringify(rows)}) as sent (${sql.join(typed, sql`, `)})
        on conflict (${eachColumn(by)}) do update set ${eachColumn(fields, update)}
        where ${table.clientId} = excluded.client_id
    `);
};
