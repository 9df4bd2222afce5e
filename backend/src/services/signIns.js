import { createHmac, hash, randomBytes } from 'node:crypto';

import { ACCESS_TOKEN_MS } from '@damson/domain/timeLimits';
import { and, eq, gt, inArray, isNotNull, lte, or } from 'drizzle-orm';

import { prepared } from '../db/prepared.js';
import { signIns, users } from '../db/schema/accounts.js';
import { living } from '../db/users.js';
import { Refusal, signedOut } from '../refusals.js';
import { ownProfileOf } from './profiles.js';

const REFRESH_MS = 180 * 86_400_000;

const hashOf = token => hash('sha256', token, 'base64url');

const expiry = now => new Date(now().getTime() + REFRESH_MS).toISOString();

const accessTokenFor = ({ jwt, now }, signIn) =>
    jwt.sign({ userId: signIn.userId, signInId: signIn.id, expiresAt: now().getTime() + ACCESS_TOKEN_MS });

const signedClaims = ({ jwt }, token) => {
    try {
        return token ? jwt.verify(token) : null;
    } catch {
        return null;
    }
};

/** The claims of a good access token, and null for any other. Expiry goes by the app's own clock. */
export const readAccessToken = (app, token) => {
    const claims = signedClaims(app, token);
    return claims?.expiresAt > app.now().getTime() ? claims : null;
};

/** Her last access token, however old, shows whose the phone is, so that it can be told to wipe itself. */
const refusalOfRefresh = async (app, accessToken) => {
    const userId = signedClaims(app, accessToken)?.userId;
    const isDeleted = userId && (await app.db.$count(users, living(userId))) === 0;
    return isDeleted ? new Refusal(401, 'account_deleted', 'This account has been deleted.') : signedOut();
};

const holdsToken = tokenHash =>
    or(eq(signIns.tokenHash, tokenHash), eq(signIns.previousTokenHash, tokenHash));

/** The answer to every way of signing in. */
export const startSignIn = async (app, user) => {
    const refreshToken = randomBytes(32).toString('base64url');
    const [signIn] = await app.db
        .insert(signIns)
        .values({ userId: user.id, tokenHash: hashOf(refreshToken), expiresAt: expiry(app.now) })
        .returning();
    return { accessToken: accessTokenFor(app, signIn), refreshToken, user: await ownProfileOf(app, user) };
};

const rotateToken = prepared((db, { tokenHash, previousTokenHash, expiresAt, now }) =>
    db
        .update(signIns)
        .set({ tokenHash, previousTokenHash, expiresAt })
        .where(and(holdsToken(previousTokenHash), gt(signIns.expiresAt, now)))
        .returning(),
);

/**
 * A token is good until its successor has been used. The successor is derived from it, so a repeat after
 * a lost reply gets the same one, in whatever order the two requests arrive.
 */
export const refreshSignIn = async (app, { refreshToken, accessToken }) => {
    const successor = createHmac('sha256', app.settings.APP_SECRET)
        .update(`refresh:${refreshToken}`)
        .digest('base64url');
    const [signIn] = await rotateToken(app.db, {
        tokenHash: hashOf(successor),
        previousTokenHash: hashOf(refreshToken),
        expiresAt: expiry(app.now),
        now: app.now().toISOString(),
    });
    if (!signIn) {
        throw await refusalOfRefresh(app, accessToken);
    }
    return { accessToken: accessTokenFor(app, signIn), refreshToken: successor };
};

export const endSignIns = async ({ db, events }, where) => {
    const ended = await db.delete(signIns).where(where).returning();
    // Her push token may be that of a phone that she has left. One that is still signed in sends its own again.
    const userIds = ended.map(signIn => signIn.userId);
    await db
        .update(users)
        .set({ pushToken: null })
        .where(and(inArray(users.id, userIds), isNotNull(users.pushToken)));
    events.emit('signInsEnded', { signInIds: ended.map(signIn => signIn.id) });
};

export const signOut = (app, refreshToken) => endSignIns(app, holdsToken(hashOf(refreshToken)));

export const forgetExpiredSignIns = app => endSignIns(app, lte(signIns.expiresAt, app.now().toISOString()));
