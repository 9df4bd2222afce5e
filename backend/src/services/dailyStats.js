import { and, eq, gte, sql } from 'drizzle-orm';

import { opaque, preparedList } from '../db/prepared.js';
import { dailyStats } from '../db/schema/devices.js';

/** Four weeks, which is what the phone needs to review a steps goal. */
export const recentStats = preparedList((db, { clientId, today }) =>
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
