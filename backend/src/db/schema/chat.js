import { isNull } from 'drizzle-orm';
import { bigserial, customType, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { insertedAt, instant, primaryId } from '../columns.js';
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
    table => [
        uniqueIndex().on(table.threadId, table.coachId, table.sentAt),
        index('messages_unread_index')
            .on(table.threadId, table.coachId, table.senderId)
            .where(isNull(table.readAt)),
        index().on(table.coachId),
        index().on(table.imagePath),
    ],
);

const bytes = customType({ dataType: () => 'bytea' });

/** Socket.IO's adapter passes an event that is too long for NOTIFY through here, and soon deletes it. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
    id: bigserial({ mode: 'number' }).primaryKey(),
    createdAt: insertedAt(),
    payload: bytes().notNull(),
});
