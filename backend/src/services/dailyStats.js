import { and, eq, gte, sql } from 'drizzle-orm';

import { opaque, prepared } from '../db/prepared.js';
import { dailyStats } from '../db/schema/devices.js';

/** Four weeks, which is what the phone needs to review a steps goal. */
export const recentStats = prepared((db, { clientId, today }) =>
    db
        .select()
        .from(dailyStats)
        .where(
            and(
                eq(dailyStats.clientId, opaque(clientId, 'uuid')),
                gte(dailyStats.date, sql`${opaque(today, 'date')} - 28`),
            ),
        ),
);
