import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

export const applyMigrations = async databaseUrl => {
    const db = drizzle(databaseUrl);
    try {
        await migrate(db, { migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)) });
    } finally {
        await db.$client.end();
    }
};
