import { addDays } from '@damson/domain/dates';
import { dailyStatRecord } from '@damson/domain/schemas/devices';
import { and, eq, gte, sql } from 'drizzle-orm';

import { listRecords } from '../../db/clientRecords.js';
import { dailyStats } from '../../db/schema/devices.js';
import { clientParams, datedQuery, pageOf } from '../../http/shapes.js';

/** What the phone needs to review a steps goal. */
const RECENT_DAYS = 28;

const dailyStatRoutes = async app => {
    const recentStats = app.db
        .select()
        .from(dailyStats)
        .where(
            and(
                eq(dailyStats.clientId, sql.placeholder('clientId')),
                gte(dailyStats.date, sql.placeholder('from')),
            ),
        )
        .prepare('recent_daily_stats');

    app.snapshotParts.set('daily-stats', {
        record: dailyStatRecord,
        load: ({ client, today }) =>
            recentStats.execute({ clientId: client.id, from: addDays(today, -RECENT_DAYS) }),
    });

    app.get(
        '/daily-stats',
        {
            schema: {
                params: clientParams,
                querystring: datedQuery,
                response: { 200: pageOf(dailyStatRecord) },
            },
        },
        ({ client, query }) => listRecords(app.db, dailyStats, client.id, query),
    );
};

export default dailyStatRoutes;
