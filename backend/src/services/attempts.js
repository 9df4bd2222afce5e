import { sql } from 'drizzle-orm';

import { attempts } from '../db/schema/accounts.js';
import { Refusal } from '../refusals.js';

const MAX_ATTEMPTS = 10;
const WINDOW_MINUTES = 15;

const COUNTED = {
    secret: 'wrong passwords or codes',
    invite: 'wrong invite codes',
    mail: 'emails to one address',
};

const recent = ({ now }) => {
    const since = new Date(now().getTime() - WINDOW_MINUTES * 60_000).toISOString();
    return sql`array(select made from unnest(${attempts.madeAt}) made where made > ${since})`;
};

// One statement on one row, so that parallel attempts take turns, on whichever node.
const addUnlessFull = async (app, kind, subject, madeAt) => {
    const { rowCount } = await app.db
        .insert(attempts)
        .values({ kind, subject, madeAt })
        .onConflictDoUpdate({
            target: [attempts.subject, attempts.kind],
            set: { madeAt: sql`${recent(app)} || excluded.made_at` },
            setWhere: sql`cardinality(${recent(app)}) < ${MAX_ATTEMPTS}`,
        });
    if (rowCount === 0) {
        throw new Refusal(
            429,
            'too_many_attempts',
            `The limit is ${MAX_ATTEMPTS} ${COUNTED[kind]} in ${WINDOW_MINUTES} minutes. Try again after that.`,
        );
    }
};

export const countAttempt = (app, kind, subject) =>
    addUnlessFull(app, kind, subject, [app.now().toISOString()]);

/**
 * Gives what `guess()` finds, and counts it when it finds nothing. The limit is checked again afterwards,
 * so that a right guess sent alongside many wrong ones is refused like them.
 */
export const limitGuesses = async (app, kind, subject, guess) => {
    await addUnlessFull(app, kind, subject, []);
    const found = await guess();
    await addUnlessFull(app, kind, subject, found ? [] : [app.now().toISOString()]);
    return found;
};

export const forgetOldAttempts = app => app.db.delete(attempts).where(sql`cardinality(${recent(app)}) = 0`);
