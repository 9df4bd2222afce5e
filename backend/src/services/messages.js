import { and, asc, desc, eq, gt, inArray, isNull, lt, max, sql } from 'drizzle-orm';

import { inTransaction } from '../db/inTransaction.js';
import { messages } from '../db/schema/chat.js';
import { takeUpload } from '../media/uploads.js';
import { notFound } from '../refusals.js';
import { chatEnded, inThread, otherPersonIn, requireThread } from './threads.js';

// Strictly rising within a thread whatever the nodes' clocks say, so that a `since` skips nothing.
const nextSentAt = ({ db, now }, thread) => {
    const latest = db
        .select({ sentAt: max(messages.sentAt) })
        .from(messages)
        .where(inThread(thread));
    return sql`greatest(${now().toISOString()}::timestamptz, ${latest} + interval '1 millisecond')`;
};

/** Gives `{ message, isReplay }`. A second send of an id gives the first message, unchanged. */
export const storeMessage = (app, sender, { id, threadId, coachId, body = '', imagePath }) =>
    inTransaction(app, async app => {
        const thread = await requireThread(app, sender, threadId, { lock: true });
        if (coachId && coachId !== thread.coachId) {
            throw chatEnded();
        }
        await takeUpload(app, { ownerId: sender.id, path: imagePath, purpose: 'chat' });

        const [message] = await app.db
            .insert(messages)
            .values({
                id,
                threadId,
                coachId: thread.coachId,
                senderId: sender.id,
                body,
                imagePath,
                sentAt: nextSentAt(app, thread),
            })
            .onConflictDoNothing({ target: messages.id })
            .returning();
        if (message) {
            return { message, isReplay: false };
        }

        const [earlier] = await app.db
            .select()
            .from(messages)
            .where(and(eq(messages.id, id), eq(messages.senderId, sender.id), inThread(thread)));
        if (!earlier) {
            throw notFound();
        }
        return { message: earlier, isReplay: true };
    });

/** Gives the receipt, whose `ids` are the other person's messages that were unread until now. */
export const markRead = async ({ db, now }, reader, thread, ids) => {
    const readAt = now().toISOString();
    const marked = await db
        .update(messages)
        .set({ readAt })
        .where(
            and(
                inThread(thread),
                eq(messages.senderId, otherPersonIn(thread, reader)),
                isNull(messages.readAt),
                ids && inArray(messages.id, ids),
            ),
        )
        .returning({ id: messages.id });
    return {
        threadId: thread.id,
        coachId: thread.coachId,
        readerId: reader.id,
        ids: marked.map(message => message.id),
        readAt,
    };
};

/** One page: forwards from `since`, or else backwards from the newest message. */
export const listMessages = async ({ db }, thread, { since, cursor = since, limit }) => {
    const [beyond, direction] = since ? [gt, asc] : [lt, desc];
    const rows = await db
        .select()
        .from(messages)
        .where(and(inThread(thread), cursor && beyond(messages.sentAt, cursor)))
        .orderBy(direction(messages.sentAt))
        .limit(limit + 1);

    const items = rows.slice(0, limit);
    return { items, next: rows.length > limit ? items.at(-1).sentAt : null };
};
