import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';

import { insertedAt, primaryId } from '../columns.js';
import { ownedByUser } from './accounts.js';

export const uploads = pgTable(
    'uploads',
    {
        id: primaryId(),
        ownerId: ownedByUser(),
        purpose: text().notNull(),
        // From when a record takes it until one lets it go, so that the sweep need not search every upload.
        taken: boolean().notNull().default(false),
        createdAt: insertedAt(),
    },
    table => [
        index().on(table.ownerId),
        index('uploads_untaken_index')
            .on(table.createdAt)
            .where(sql`not taken`),
    ],
);
