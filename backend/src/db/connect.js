import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

// A machine that loses power closes nothing, so neither end waits for the other for long.
const PATIENCE = {
    connectionTimeoutMillis: 10_000,
    statement_timeout: 25_000,
    query_timeout: 30_000,
    idle_in_transaction_session_timeout: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
};

const drizzleOver = client => drizzle({ client, casing: 'snake_case' });

// Drizzle's own never gives back a connection on which BEGIN failed, so each outage would shrink the pool.
const transactionsOver = pool => {
    const dbOf = new WeakMap();
    pool.on('connect', connection => dbOf.set(connection, drizzleOver(connection)));

    return async (work, config) => {
        const connection = await pool.connect();
        let isInDoubt = false;
        try {
            return await dbOf.get(connection).transaction(work, config);
        } catch (error) {
            isInDoubt = error instanceof DrizzleQueryError;
            throw error;
        } finally {
            connection.release(isInDoubt);
        }
    };
};

// Days and instants are read as text, whose form would otherwise follow the database's own settings.
const SET_FORMATS = `set time zone 'UTC'; set datestyle to iso`;

export const connect = ({ url, poolSize, onError }) => {
    const pool = new pg.Pool({
        connectionString: url,
        max: poolSize,
        // Idle connections are kept, since each holds its prepared queries.
        idleTimeoutMillis: 600_000,
        ...PATIENCE,
        // A dropped connection with no listener ends the process; the pool listens only to idle ones.
        onConnect: connection => connection.on('error', onError).query(SET_FORMATS),
    });
    pool.on('error', onError);
    return Object.assign(drizzleOver(pool), { transaction: transactionsOver(pool) });
};
