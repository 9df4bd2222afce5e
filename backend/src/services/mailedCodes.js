import { createHmac, randomBytes, randomInt } from 'node:crypto';

import { and, eq, gt, lt, lte, ne, sql } from 'drizzle-orm';

import { mailedCodes } from '../db/schema/accounts.js';
import { codeLetter } from '../mail/letters.js';
import { invalid, Refusal } from '../refusals.js';
import { countAttempt, limitGuesses } from './attempts.js';

// A code's purpose is 'signIn', 'confirm' or 'reset', and it is good for no other.

const LIFE_MINUTES = 15;
const MAX_TRIES = 5;

// Keyed, since a plain hash of six digits is undone by trying them all.
const hash = ({ settings }, secret) =>
    createHmac('sha256', settings.APP_SECRET).update(`mailed:${secret}`).digest('base64url');

const sentTo = (email, purpose) => and(eq(mailedCodes.email, email), eq(mailedCodes.purpose, purpose));

const isLive = ({ now }) =>
    and(gt(mailedCodes.expiresAt, now().toISOString()), lt(mailedCodes.tries, MAX_TRIES));

const issueCode = async (app, email, purpose) => {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const token = purpose === 'signIn' ? randomBytes(32).toString('base64url') : null;
    const [{ id }] = await app.db
        .insert(mailedCodes)
        .values({
            email,
            purpose,
            codeHash: hash(app, email + code),
            linkHash: token && hash(app, token),
            expiresAt: new Date(app.now().getTime() + LIFE_MINUTES * 60_000).toISOString(),
        })
        .returning();
    const link = token && `${app.settings.PUBLIC_URL}/auth/magic/open?token=${token}`;
    return { id, letter: codeLetter(purpose, { code, link, minutes: LIFE_MINUTES }) };
};

export const sendLetter = async (app, email, letter) => {
    await countAttempt(app, 'mail', email);
    try {
        await app.mailer.send({ to: email, ...letter });
    } catch (err) {
        app.log.warn({ err }, 'Mail was not sent');
        throw new Refusal(
            503,
            'mail_unavailable',
            'We could not send the email. Try again in a few minutes.',
        );
    }
};

/** The new code replaces earlier ones only once it has been sent. */
export const mailCode = async (app, email, purpose) => {
    const { id, letter } = await issueCode(app, email, purpose);
    try {
        await sendLetter(app, email, letter);
    } catch (error) {
        await app.db.delete(mailedCodes).where(eq(mailedCodes.id, id));
        throw error;
    }
    const stillHeld = sql`exists (select from ${mailedCodes} own where own.id = ${id})`;
    await app.db.delete(mailedCodes).where(and(sentTo(email, purpose), ne(mailedCodes.id, id), stillHeld));
};

/** Signing up neither waits for the mail server nor fails with it: she can ask for the code again. */
export const mailWelcomeCode = async (app, email) => {
    const { letter } = await issueCode(app, email, 'confirm');
    app.mailer.send({ to: email, ...letter }).catch(err => app.log.warn({ err }, 'Mail was not sent'));
};

export const spendCode = async (app, { email, code }, purpose) => {
    const spend = async () => {
        const live = await app.db
            .update(mailedCodes)
            .set({ tries: sql`${mailedCodes.tries} + 1` })
            .where(and(sentTo(email, purpose), isLive(app)))
            .returning();
        const match = live.find(({ codeHash }) => codeHash === hash(app, email + code));
        return match && (await app.db.delete(mailedCodes).where(eq(mailedCodes.id, match.id))).rowCount > 0;
    };
    if (!(await limitGuesses(app, 'secret', email, spend))) {
        throw invalid({
            code: 'That code is wrong or no longer works. Use the newest email, or ask for a new code.',
        });
    }
};

/** Gives the address that the link was sent to. */
export const spendLink = async (app, token) => {
    const [spent] = await app.db
        .delete(mailedCodes)
        .where(and(eq(mailedCodes.linkHash, hash(app, token)), isLive(app)))
        .returning();
    if (!spent) {
        throw invalid({ token: 'This link has expired or was already used. Ask for a new one.' });
    }
    return spent.email;
};

export const forgetExpiredCodes = ({ db, now }) =>
    db.delete(mailedCodes).where(lte(mailedCodes.expiresAt, now().toISOString()));
