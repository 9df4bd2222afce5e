import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { preparedList } from '../db/prepared.js';
import { listRecords } from '../db/records.js';
import { badges } from '../db/schema/badges.js';

const RECENT_BESTS = 20;
const RECENT_MILESTONES = 100;

// Written out, since PostgreSQL cannot match a parameter to the partial index.
const BEST = sql`'personal_best'`;

export const recentBadges = preparedList((db, { clientId }) => {
    const latest = (kinds, count) =>
        db
            .select()
            .from(badges)
            .where(and(eq(badges.clientId, clientId), kinds))
            .orderBy(desc(badges.earnedAt))
            .limit(count);
    return latest(eq(badges.kind, BEST), RECENT_BESTS).unionAll(
        latest(ne(badges.kind, BEST), RECENT_MILESTONES),
    );
});

export const listBadges = ({ db }, clientId, { kind, ...query }) =>
    listRecords(db, badges, clientId, query, { by: 'earnedAt', where: kind && eq(badges.kind, kind) });
