import { loadSettings } from './config.js';
import { applyMigrations } from './db/applyMigrations.js';
import { requireDatabase } from './db/requireDatabase.js';

const { DATABASE_URL } = loadSettings({ DATABASE_URL: true });

await requireDatabase(DATABASE_URL);
await applyMigrations(DATABASE_URL);
console.log('The database is up to date.');
