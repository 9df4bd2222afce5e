import { addDays } from '@damson/domain/dates';
import { dailyStatRecord } from '@damson/domain/schemas/devices';
import { and, eq, gte } from 'drizzle-orm';

import { listRecords } from '../../db/clientRecords.js';
import { opaque, prepared } from '../../db/prepared.js';
import { dailyStats } from '../../db/schema/devices.js';
import { clientParams, datedQuery, pageOf } from '../../http/shapes.js';

/** What the phone needs to review a steps goal. */
const RECENT_DAYS = 28;

const recentStats = prepared((db, { clientId, from }) =>
    db
        .select()
        .from(dailyStats)
        .where(
            and(
                eq(dailyStats.clientId, opaque(clientId, 'uuid')),
                gte(dailyStats.date, opaque(from, 'date')),
            ),
        ),
);

const dailyStatRoutes = async app => {
    app.snapshotParts.set('daily-stats', {
        record: dailyStatRecord,
        load: ({ client, today }) =>
            recentStats(app.db, { clientId: client.id, from: addDays(today, -RECENT_DAYS) }),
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
