import { z } from 'zod';

import { problem } from '../problems.js';
import { id, instant, mediaPath, note, title } from './fields.js';

export const MAX_READ_AT_ONCE = 200;

export const messageInput = z
    .object({
        id,
        threadId: id,
        /** Whom it was written for. A message that waited in a queue must not reach a later coach. */
        coachId: id.optional(),
        body: note.optional(),
        imagePath: mediaPath.nullish(),
    })
    .refine(message => message.body || message.imagePath, {
        path: ['body'],
        error: problem('emptyMessage', 'Write a message or add a photo.'),
    });

export const typingInput = z.object({ threadId: id, isTyping: z.boolean().optional() });

/** Without `ids`, she has read the whole thread. */
export const readInput = z.object({ threadId: id, ids: z.array(id).max(MAX_READ_AT_ONCE).optional() });

export const messageRecord = z.object({
    id,
    threadId: id,
    coachId: id,
    senderId: id,
    body: note,
    imagePath: mediaPath.nullable(),
    sentAt: instant,
    readAt: instant.nullable(),
});

/** `id` is the client's, `name` is the other person's, and the last message's body is only its start. */
export const threadRecord = z.object({
    id,
    coachId: id,
    name: title.nullable(),
    unread: z.int(),
    lastMessage: messageRecord.pick({ senderId: true, body: true, sentAt: true }).nullable(),
});
