import {
    boolean,
    doublePrecision,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { insertedAt, instant, primaryId, timeOfDay } from '../columns.js';

export const users = pgTable(
    'users',
    {
        id: primaryId(),
        role: text(),
        email: text().notNull().unique(),
        emailConfirmed: boolean().notNull().default(false),
        passwordHash: text(),
        displayName: text(),
        birthYear: integer(),
        heightCm: doublePrecision(),
        units: text().notNull().default('metric'),
        goal: text(),
        timeZone: text().notNull().default('UTC'),
        healthNote: text(),
        workoutReminderTime: timeOfDay().default('18:00'),
        coachId: uuid().references(() => users.id, { onDelete: 'set null' }),
        joinedCoachAt: instant(),
        inviteCode: text().unique('users_invite_code_unique'),
        pushToken: text(),
        createdAt: insertedAt(),
        deletedAt: instant(),
    },
    table => [index().on(table.coachId)],
);

/** The column of a row that goes when its user does. */
export const ownedByUser = () =>
    uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' });

export const signIns = pgTable(
    'sign_ins',
    {
        id: primaryId(),
        userId: ownedByUser(),
        tokenHash: text().notNull(),
        previousTokenHash: text(),
        expiresAt: instant().notNull(),
    },
    table => [index().on(table.userId), index().on(table.tokenHash), index().on(table.previousTokenHash)],
);

// By address rather than by user: a sign-in mail also goes to someone who has no account yet.
export const mailedCodes = pgTable(
    'mailed_codes',
    {
        id: primaryId(),
        email: text().notNull(),
        purpose: text().notNull(),
        codeHash: text().notNull(),
        linkHash: text(),
        tries: integer().notNull().default(0),
        expiresAt: instant().notNull(),
    },
    table => [index().on(table.email), index().on(table.linkHash)],
);

export const attempts = pgTable(
    'attempts',
    { subject: text().notNull(), kind: text().notNull(), madeAt: instant().array().notNull() },
    table => [primaryKey({ columns: [table.subject, table.kind] })],
);
