import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../columns.js';
import { ownedByUser } from './accounts.js';

export const badges = pgTable(
    'badges',
    {
        id: primaryId(),
        clientId: ownedByUser(),
        kind: text().notNull(),
        refId: uuid(),
        // What earned it, so that a badge can be shown without the record behind it.
        detail: jsonb().notNull().default({}),
        earnedAt: instant().notNull(),
    },
    table => [
        index().on(table.clientId, table.earnedAt),
        // Finds her few milestones without passing over years of bests.
        index('badges_milestones_index')
            .on(table.clientId, table.earnedAt)
            .where(sql`kind <> 'personal_best'`),
    ],
);
