import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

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
        status: text().notNull().default('active'),
        pausedOn: date(),
        createdAt: insertedAt(),
    },
    table => [index().on(table.clientId, table.startDate), index().on(table.planId)],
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
        week: integer().notNull(),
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
