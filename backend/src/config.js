import path from 'node:path';

import dotenv from 'dotenv';
import { z } from 'zod';

const count = fallback => z.coerce.number().int().min(0).default(fallback);

const settingsSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(3),
    MEDIA_DIR: z
        .string()
        .min(1)
        .transform(folder => path.resolve(folder)),
    HOST: z.string().default('127.0.0.1'),
    PORT: count(3000),
    RATE_LIMIT_PER_MINUTE: count(600),
    DATABASE_POOL_SIZE: count(10),
    TRUSTED_PROXIES: z.string().default('loopback'),
    APP_LINK: z.url().default('damson://sign-in'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const parseSettings = values => settingsSchema.parse(values);

/** Reads the environment and `.env`. Stops the process, naming each bad setting, if any is wrong. */
export const loadSettings = only => {
    dotenv.config({ quiet: true });
    const { data, error } = (only ? settingsSchema.pick(only) : settingsSchema).safeParse(process.env, {
        error: issue => (issue.input === undefined ? 'is not set' : undefined),
    });
    if (error) {
        console.error(error.issues.map(issue => `${issue.path[0]}: ${issue.message}`).join('\n'));
        console.error('Set these in the environment or in .env. docs/operations.md explains each.');
        process.exit(1);
    }
    return data;
};
