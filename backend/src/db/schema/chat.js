import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../columns.js';
import { ownedByUser } from './accounts.js';

export const messages = pgTable(
    'messages',
    {
        id: primaryId(),
        threadId: ownedByUser(),
        coachId: ownedByUser(),
        senderId: uuid().notNull(),
        body: text().notNull(),
        imagePath: text(),
        sentAt: instant().notNull(),
        readAt: instant(),
    },
    table => [index().on(table.threadId, table.coachId, table.sentAt), index().on(table.imagePath)],
);
