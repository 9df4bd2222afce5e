import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { insertedAt, primaryId } from '../columns.js';
import { ownedByUser, users } from './accounts.js';

export const exercises = pgTable(
    'exercises',
    {
        id: primaryId(),
        // An exercise outlives its coach, so that her clients' history keeps its names.
        coachId: uuid().references(() => users.id, { onDelete: 'set null' }),
        name: text().notNull(),
        type: text().notNull(),
        cues: text().notNull().default(''),
        videoPath: text(),
        demonstration: text(),
        loadKind: text().notNull().default('single'),
        easierId: uuid().references(() => exercises.id, { onDelete: 'set null' }),
        archived: boolean().notNull().default(false),
        // True from when the coach makes it until it is first used. After that it can only be archived.
        deletable: boolean().notNull().default(false),
    },
    table => [index().on(table.coachId), index().on(table.videoPath), index().on(table.easierId)],
);

/** The exercises that a client has been given or has logged. They stay hers when she leaves their coach. */
export const keptExercises = pgTable(
    'kept_exercises',
    {
        clientId: ownedByUser(),
        exerciseId: uuid()
            .notNull()
            .references(() => exercises.id, { onDelete: 'cascade' }),
    },
    table => [primaryKey({ columns: [table.clientId, table.exerciseId] }), index().on(table.exerciseId)],
);

export const plans = pgTable(
    'plans',
    {
        id: primaryId(),
        coachId: ownedByUser(),
        title: text().notNull(),
        weeks: integer().notNull(),
        workouts: jsonb().notNull(),
        createdAt: insertedAt(),
    },
    table => [index().on(table.coachId)],
);
