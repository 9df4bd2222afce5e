import { date, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../columns.js';
import { ownedByUser } from './accounts.js';

/** The columns of a record that a connected device can bring in. */
export const importable = () => ({
    source: text().notNull().default('app'),
    provider: text(),
    externalId: text(),
});

export const deviceLinks = pgTable(
    'device_links',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        provider: text().notNull(),
        status: text().notNull().default('connected'),
        lastSyncAt: instant(),
    },
    table => [uniqueIndex().on(table.clientId, table.provider)],
);

export const dailyStats = pgTable(
    'daily_stats',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        date: date().notNull(),
        steps: integer(),
        sleepMin: integer(),
        source: text().notNull(),
    },
    table => [uniqueIndex().on(table.clientId, table.date, table.source)],
);

/** Every record ever imported, as it last came in. It outlives the record, so that a deleted one stays so. */
export const importLedger = pgTable(
    'import_ledger',
    { id: primaryId(), clientId: ownedByUser(), fingerprint: text().notNull() },
    table => [index().on(table.clientId)],
);
