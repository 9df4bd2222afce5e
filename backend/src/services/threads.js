import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { prepared } from '../db/prepared.js';
import { users } from '../db/schema/accounts.js';
import { messages } from '../db/schema/chat.js';
import { Refusal } from '../refusals.js';

// A thread is `{ id, coachId }`: a client and her current coach. What she wrote to another is no part of it.

const PREVIEW_LENGTH = 120;

/** Also the answer for a thread that was never hers. */
export const chatEnded = () => new Refusal(404, 'not_found', 'The chat that this was for has ended.');

export const inThread = ({ id, coachId }) => and(eq(messages.threadId, id), eq(messages.coachId, coachId));

export const otherPersonIn = (thread, user) => (user.id === thread.id ? thread.coachId : thread.id);

const isThreadOf = user =>
    user.role === 'coach' ? eq(users.coachId, user.id) : and(eq(users.id, user.id), isNotNull(users.coachId));

/** With `lock`, the link stands and nobody else adds a message until the transaction ends. */
export const requireThread = async ({ db }, user, threadId, { lock = false } = {}) => {
    const query = db
        .select({ id: users.id, coachId: users.coachId })
        .from(users)
        .where(and(eq(users.id, threadId), isThreadOf(user)));
    const [thread] = await (lock ? query.for('no key update') : query);
    if (!thread) {
        throw chatEnded();
    }
    return thread;
};

const threadsOf = (db, user) => {
    const other = alias(users, 'other');
    const last = db
        .select({ senderId: messages.senderId, body: messages.body, sentAt: messages.sentAt })
        .from(messages)
        .where(inThread(users))
        .orderBy(desc(messages.sentAt))
        .limit(1)
        .as('last');

    return db
        .select({
            id: users.id,
            coachId: users.coachId,
            name: other.displayName,
            unread: db.$count(
                messages,
                and(inThread(users), eq(messages.senderId, other.id), isNull(messages.readAt)),
            ),
            lastMessage: {
                senderId: last.senderId,
                sentAt: last.sentAt,
                body: sql`left(${last.body}, ${PREVIEW_LENGTH})`,
            },
        })
        .from(users)
        .innerJoin(other, eq(other.id, user.role === 'coach' ? users.id : users.coachId))
        .leftJoinLateral(last, sql`true`)
        .where(isThreadOf(user))
        .orderBy(sql`${last.sentAt} desc nulls last`, other.displayName);
};

const [threadsOfCoach, threadsOfClient] = ['coach', 'client'].map(role =>
    prepared((db, { id }) => threadsOf(db, { id, role })),
);

/** Her threads, the one with the latest message first. */
export const listThreads = ({ db }, user) =>
    (user.role === 'coach' ? threadsOfCoach : threadsOfClient)(db, user);
