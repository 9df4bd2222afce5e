import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export const connect = ({ url, poolSize, onError }) => {
    const pool = new pg.Pool({ connectionString: url, max: poolSize, connectionTimeoutMillis: 10_000 });
    // A dropped connection with no listener ends the process; the pool listens only to idle ones.
    pool.on('error', onError);
    pool.on('connect', connection => connection.on('error', onError));
    return drizzle({ client: pool, casing: 'snake_case' });
};
