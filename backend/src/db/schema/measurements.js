import { date, doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

import { insertedAt, primaryId } from '../columns.js';
import { ownedByUser } from './accounts.js';
import { importable } from './devices.js';

export const measurements = pgTable(
    'measurements',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        date: date().notNull(),
        site: text().notNull(),
        value: doublePrecision().notNull(),
        recordedAt: insertedAt(),
        ...importable(),
    },
    table => [index().on(table.clientId, table.site, table.date), index().on(table.clientId, table.date)],
);
