import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createThrowawayDatabase } from './databases.js';

export const LOOPBACK = '127.0.0.1';

export const DEV_SETTINGS = {
    APP_SECRET: 'known-to-everyone-so-only-for-development',
    PUBLIC_URL: 'http://localhost:3000',
    SMTP_URL: `smtp://${LOOPBACK}:2525`,
    MAIL_FROM: 'Damson <hello@damson.example>',
    RATE_LIMIT_PER_MINUTE: 1_000_000,
    LOG_LEVEL: 'error',
};

/** Settings with an empty database and media folder of their own, and the way to remove both. */
export const throwawaySettings = async () => {
    const database = await createThrowawayDatabase();
    const mediaFolder = await mkdtemp(path.join(tmpdir(), 'damson-media-'));
    return {
        settings: { ...DEV_SETTINGS, DATABASE_URL: database.url, MEDIA_DIR: mediaFolder },
        discard: () => Promise.all([database.drop(), rm(mediaFolder, { recursive: true, force: true })]),
    };
};
