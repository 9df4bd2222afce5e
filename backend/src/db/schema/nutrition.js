import { date, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { insertedAt, primaryId, timeOfDay } from '../columns.js';
import { ownedByUser } from './accounts.js';
import { importable } from './devices.js';

export const meals = pgTable(
    'meals',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        date: date().notNull(),
        time: timeOfDay(),
        slot: text().notNull(),
        name: text().notNull(),
        kcal: integer().notNull(),
        proteinG: doublePrecision(),
        carbsG: doublePrecision(),
        fatG: doublePrecision(),
        photoPath: text(),
        note: text(),
        ...importable(),
    },
    table => [index().on(table.clientId, table.date), index().on(table.photoPath)],
);

export const nutritionTargets = pgTable(
    'nutrition_targets',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        startDate: date().notNull(),
        kcal: integer().notNull(),
        proteinG: doublePrecision().notNull(),
        carbsG: doublePrecision().notNull(),
        fatG: doublePrecision().notNull(),
        createdAt: insertedAt(),
    },
    table => [index().on(table.clientId, table.startDate)],
);
