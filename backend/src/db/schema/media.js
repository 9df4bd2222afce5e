import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { insertedAt, primaryId } from '../columns.js';
import { ownedByUser } from './accounts.js';

export const uploads = pgTable(
    'uploads',
    { id: primaryId(), ownerId: ownedByUser(), purpose: text().notNull(), createdAt: insertedAt() },
    table => [index().on(table.ownerId)],
);
