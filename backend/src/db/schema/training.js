import { BEST_METRICS } from '@damson/domain/bests';
import { sql } from 'drizzle-orm';
import {
    boolean,
    date,
    doublePrecision,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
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
        planned: jsonb().notNull().default([]),
        effort: integer(),
        pain: boolean().notNull().default(false),
        painSeenAt: instant(),
        note: text(),
        ...importable(),
    },
    table => [
        index().on(table.clientId, table.date),
        index().on(table.clientId, table.startedAt, table.id),
        index().on(table.scheduledWorkoutId),
        index('workout_logs_unseen_pain_index')
            .on(table.clientId)
            .where(sql`pain and pain_seen_at is null`),
    ],
);

const ofLog = () =>
    uuid()
        .notNull()
        .references(() => workoutLogs.id, { onDelete: 'cascade' });

/** Each log's marks by exercise, so that neither saving nor finding an exercise reads through her sets. */
export const exerciseResults = pgTable(
    'exercise_results',
    {
        logId: ofLog(),
        exerciseId: uuid().notNull(),
        clientId: ownedByUser(),
        startedAt: instant().notNull(),
        ...Object.fromEntries(BEST_METRICS.map(metric => [metric, doublePrecision().notNull()])),
    },
    table => [
        primaryKey({ columns: [table.logId, table.exerciseId] }),
        // With every column, so that a search through years of one exercise reads only the index.
        index('exercise_results_in_order_index').on(
            table.clientId,
            table.exerciseId,
            table.startedAt,
            table.logId,
            ...BEST_METRICS.map(metric => table[metric]),
        ),
    ],
);

/** Every best that she has set. The highest of an exercise and metric is the standing one. */
export const personalBests = pgTable(
    'personal_bests',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        exerciseId: uuid().notNull(),
        logId: ofLog(),
        metric: text().notNull(),
        value: doublePrecision().notNull(),
        // Null for the baseline that her first log of an exercise sets.
        previousValue: doublePrecision(),
        achievedAt: instant().notNull(),
    },
    table => [
        index().on(table.clientId, table.achievedAt),
        index('personal_bests_standing_index').on(
            table.clientId,
            table.exerciseId,
            table.metric,
            table.value,
            table.achievedAt,
            table.id,
        ),
        index().on(table.logId),
    ],
);
