import { createHmac, timingSafeEqual } from 'node:crypto';

import { mediaKindOf, mediaPathOf } from '@damson/domain/media';

import { notFound, Refusal } from '../refusals.js';
import { requireVisibleUpload } from './audience.js';

const LIFETIME_MS = { image: 5 * 60_000, video: 2 * 3_600_000 };

const tokenFor = ({ settings }, id, terms) => {
    const signature = createHmac('sha256', settings.APP_SECRET)
        .update(`media:${id}.${terms.join('.')}`)
        .digest('base64url');
    return [...terms, signature].join('.');
};

export const signLink = async (app, { id, size, userId, signInId }) => {
    const { purpose } = await requireVisibleUpload(app, id, userId);
    const expiry = app.now().getTime() + LIFETIME_MS[mediaKindOf(purpose)];
    const token = tokenFor(app, id, [size, signInId, expiry]);
    return {
        url: `${app.settings.PUBLIC_URL}${mediaPathOf(id)}/file?token=${token}`,
        expiresAt: new Date(expiry).toISOString(),
    };
};

/** A link is good only while the sign-in that asked for it lasts and may still see the upload. */
export const followLink = async (app, id, token) => {
    const [size, signInId, expiry] = token.split('.');
    const given = Buffer.from(token);
    const expected = Buffer.from(tokenFor(app, id, [size, signInId, expiry]));
    const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
    if (!isGenuine || Number(expiry) <= app.now().getTime()) {
        throw notFound();
    }
    const viewer = await app
        .authenticate({ signInId })
        .catch(error => Promise.reject(error instanceof Refusal ? notFound() : error));
    return { ...(await requireVisibleUpload(app, id, viewer.id)), size };
};
