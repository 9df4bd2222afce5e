import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

const MIGRATIONS = { migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)) };

export const applyMigrations = async databaseUrl => {
    const db = drizzle(databaseUrl);
    try {
        await migrate(db, MIGRATIONS);
    } finally {
        await db.$client.end();
    }
};

/** For the server: stops the process with advice, rather than let it fail on every request. */
export const requireMigrations = async db => {
    const { rowCount } = await db
        .execute('select from drizzle.__drizzle_migrations')
        .catch(() => ({ rowCount: 0 }));
    if (rowCount < readMigrationFiles(MIGRATIONS).length) {
        console.error('The database is not up to date. Run: npm run migrate');
        process.exit(1);
    }
};
