import path from 'node:path';

import dotenv from 'dotenv';
import { z } from 'zod';

const count = z.coerce.number().int().min(1);

const proxy = z.union([
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
]);

const proxies = z
    .string()
    .refine(
        list => list.split(',').every(entry => proxy.safeParse(entry.trim()).success),
        'must list addresses or ranges, such as 10.0.0.0/8',
    );

const withoutBlanks = values =>
    Object.fromEntries(Object.entries(values).filter(([, value]) => String(value).trim() !== ''));

const settingsSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(3),
    MEDIA_DIR: z.string().transform(folder => path.resolve(folder)),
    HOST: z.string().default('127.0.0.1'),
    PORT: count.max(65_535).default(3000),
    RATE_LIMIT_PER_MINUTE: count.default(600),
    // The job runner holds one for good.
    DATABASE_POOL_SIZE: count.min(2).default(10),
    TRUSTED_PROXIES: proxies.default('loopback'),
    APP_LINK: z.url().default('damson://sign-in'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const parseSettings = values => settingsSchema.parse(withoutBlanks(values));

/** Reads the environment and `.env`. Stops the process, naming each bad setting, if any is wrong. */
export const loadSettings = only => {
    dotenv.config({ quiet: true });
    const { data, error } = (only ? settingsSchema.pick(only) : settingsSchema).safeParse(
        withoutBlanks(process.env),
        {
            error: issue => (issue.input === undefined ? 'is not set' : undefined),
        },
    );
    if (error) {
        console.error(error.issues.map(issue => `${issue.path[0]}: ${issue.message}`).join('\n'));
        console.error('Set these in the environment or in .env. docs/operations.md explains each.');
        process.exit(1);
    }
    return data;
};
