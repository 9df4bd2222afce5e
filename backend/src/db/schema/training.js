import {
    boolean,
    date,
    doublePrecision,
    index,
    integer,
    jsonb,
    pgTable,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../columns.js';
import { ownedByUser } from './accounts.js';
import { importable } from './devices.js';

export const workoutLogs = pgTable(
    'workout_logs',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        // No foreign key: a log is kept even when its workout was removed while she trained offline.
        scheduledWorkoutId: uuid(),
        date: date().notNull(),
        title: text(),
        startedAt: instant().notNull(),
        endedAt: instant().notNull(),
        sets: jsonb().notNull(),
        effort: integer(),
        pain: boolean().notNull().default(false),
        painSeenAt: instant(),
        note: text(),
        ...importable(),
    },
    table => [index().on(table.clientId, table.date), index().on(table.scheduledWorkoutId)],
);

export const personalBests = pgTable(
    'personal_bests',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        exerciseId: uuid().notNull(),
        logId: uuid()
            .notNull()
            .references(() => workoutLogs.id, { onDelete: 'cascade' }),
        metric: text().notNull(),
        value: doublePrecision().notNull(),
        // Null for the baseline that her first log of an exercise sets.
        previousValue: doublePrecision(),
        achievedAt: instant().notNull(),
    },
    table => [index().on(table.clientId, table.achievedAt), index().on(table.logId)],
);
