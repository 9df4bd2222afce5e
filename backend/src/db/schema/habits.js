import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { insertedAt, primaryId, timeOfDay } from '../columns.js';
import { ownedByUser } from './accounts.js';

export const habits = pgTable(
    'habits',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        title: text().notNull(),
        kind: text().notNull(),
        targetCount: integer(),
        unit: text(),
        days: integer().array().notNull(),
        reminderTime: timeOfDay(),
        active: boolean().notNull().default(true),
        startDate: date().notNull(),
        schedules: jsonb().notNull(),
        settledThrough: date(),
        settledStreak: integer().notNull().default(0),
        settledLongest: integer().notNull().default(0),
        createdAt: insertedAt(),
    },
    table => [index().on(table.clientId)],
);

export const habitEntries = pgTable(
    'habit_entries',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        habitId: uuid()
            .notNull()
            .references(() => habits.id, { onDelete: 'cascade' }),
        date: date().notNull(),
        value: integer().notNull(),
        done: boolean().notNull(),
    },
    table => [uniqueIndex().on(table.habitId, table.date), index().on(table.clientId, table.date)],
);
