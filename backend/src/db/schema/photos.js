import { boolean, date, index, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { insertedAt, primaryId } from '../columns.js';
import { ownedByUser } from './accounts.js';

export const photos = pgTable(
    'photos',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        date: date().notNull(),
        view: text().notNull(),
        path: text().notNull(),
        onlyMe: boolean().notNull().default(false),
        alignment: jsonb(),
        createdAt: insertedAt(),
    },
    table => [uniqueIndex().on(table.clientId, table.date, table.view), index().on(table.path)],
);
