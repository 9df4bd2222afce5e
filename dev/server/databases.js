import { randomUUID } from 'node:crypto';

import dotenv from 'dotenv';
import pg from 'pg';

import { applyMigrations } from '../../backend/src/db/applyMigrations.js';
import { requireDatabase } from '../../backend/src/db/requireDatabase.js';

dotenv.config({ quiet: true });

const DEV_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/damson_dev';

const urlOf = name => Object.assign(new URL(DEV_URL), { pathname: name }).href;

const onServer = async (text, values) => {
    const connection = new pg.Client(urlOf('postgres'));
    await connection.connect();
    return connection.query(text, values).finally(() => connection.end());
};

const prepareDatabase = async name => {
    await requireDatabase(urlOf('postgres'));
    const { rowCount } = await onServer('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
        await onServer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
    }
    await applyMigrations(urlOf(name));
    return urlOf(name);
};

export const prepareDevDatabase = () =>
    prepareDatabase(decodeURIComponent(new URL(DEV_URL).pathname.slice(1)));

export const createThrowawayDatabase = async () => {
    const name = `damson_test_${randomUUID().replaceAll('-', '')}`;
    return { url: await prepareDatabase(name), drop: () => onServer(`drop database ${name} with (force)`) };
};
