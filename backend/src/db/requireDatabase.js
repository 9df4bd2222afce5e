import pg from 'pg';

/** For commands: stops the process with advice, not a stack trace, when PostgreSQL does not answer. */
export const requireDatabase = async databaseUrl => {
    const connection = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
    try {
        await connection.connect();
        await connection.end();
    } catch (error) {
        const { host, port } = connection;
        console.error(`Cannot use PostgreSQL at ${host}:${port} (${error.message || error.code}).`);
        console.error('Start it, or set DATABASE_URL to postgres://user:password@host:port/database.');
        process.exit(1);
    }
};
