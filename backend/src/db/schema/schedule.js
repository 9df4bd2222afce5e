import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { insertedAt, primaryId, timeOfDay } from '../columns.js';
import { ownedByUser } from './accounts.js';
import { plans } from './library.js';

export const assignments = pgTable(
    'assignments',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        planId: uuid().references(() => plans.id, { onDelete: 'set null' }),
        title: text().notNull(),
        weeks: integer().notNull(),
        startDate: date().notNull(),
        endDate: date().notNull(),
        // An active plan past its end date reads as 'done', and is stored so once another follows it.
        status: text().notNull().default('active'),
        pausedOn: date(),
        pauses: jsonb().notNull().default([]),
        createdAt: insertedAt(),
    },
    table => [
        index().on(table.clientId, table.startDate),
        index().on(table.planId),
        uniqueIndex('assignments_one_live_per_client')
            .on(table.clientId)
            .where(sql`status <> 'done'`),
    ],
);

export const scheduledWorkouts = pgTable(
    'scheduled_workouts',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        assignmentId: uuid()
            .notNull()
            .references(() => assignments.id, { onDelete: 'cascade' }),
        planWorkoutId: uuid().notNull(),
        // Its place in the plan, which stays when it is moved.
        week: integer().notNull(),
        dayOfWeek: integer().notNull(),
        date: date().notNull(),
        title: text().notNull(),
        items: jsonb().notNull(),
        tailored: boolean().notNull().default(false),
        // Without a time of its own, a workout follows her default unless its reminder is off.
        reminderTime: timeOfDay(),
        reminderOff: boolean().notNull().default(false),
        // 'missed' is never stored: it follows from the date, in her zone, whenever it is read.
        state: text().notNull().default('scheduled'),
    },
    table => [index().on(table.clientId, table.date), index().on(table.assignmentId)],
);
