import { dailyStatRecord } from '@damson/domain/schemas/devices';

import { listRecords } from '../../db/records.js';
import { dailyStats } from '../../db/schema/devices.js';
import { datedQuery, listing } from '../../http/shapes.js';
import { recentStats } from '../../services/dailyStats.js';

const dailyStatRoutes = async app => {
    app.snapshotParts.set('daily-stats', {
        record: dailyStatRecord,
        load: ({ params, today }) => recentStats(app.db, { ...params, today }),
    });

    app.get('/daily-stats', { schema: listing(dailyStatRecord, datedQuery) }, ({ client, query }) =>
        listRecords(app.db, dailyStats, client.id, query),
    );
};

export default dailyStatRoutes;
