import { readdir } from 'node:fs/promises';

import { is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';

import { users } from './schema/accounts.js';

const SCHEMA = new URL('schema/', import.meta.url);

const topics = await Promise.all((await readdir(SCHEMA)).map(file => import(new URL(file, SCHEMA).href)));

const ownerColumnsOf = table =>
    getTableConfig(table)
        .foreignKeys.filter(key => key.onDelete === 'cascade' && key.reference().foreignTable === users)
        .map(key => table[key.reference().columns[0].name]);

/** Each table with `ownedByUser()` columns, read from the schema so that a new one cannot be forgotten. */
export const ownedTables = topics
    .flatMap(topic => Object.values(topic).filter(value => is(value, PgTable)))
    .map(table => ({ table, owners: ownerColumnsOf(table) }))
    .filter(({ owners }) => owners.length > 0);
