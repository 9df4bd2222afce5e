import { date, doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

import { insertedAt, primaryId } from '../columns.js';
import { ownedByUser } from './accounts.js';

export const goals = pgTable(
    'goals',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        metric: text().notNull(),
        startValue: doublePrecision().notNull(),
        targetValue: doublePrecision().notNull(),
        // These three are for a custom goal.
        title: text(),
        unit: text(),
        currentValue: doublePrecision(),
        // When the present target was set.
        startDate: date().notNull(),
        dueDate: date(),
        status: text().notNull().default('active'),
        achievedOn: date(),
        celebratedOn: date(),
        createdAt: insertedAt(),
    },
    table => [index().on(table.clientId, table.createdAt)],
);
