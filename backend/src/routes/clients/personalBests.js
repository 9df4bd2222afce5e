import { personalBestRecord } from '@damson/domain/schemas/workoutLogs';
import { recentLogsStart } from '@damson/domain/workoutLogs';

import { recentBests, standingBests } from '../../db/training.js';
import { clientParams, pageOf } from '../../http/shapes.js';

const personalBestRoutes = async app => {
    // With those that her recent logs beat, so that the phone can take back a mistyped best by itself.
    app.snapshotParts.set('personal-bests', {
        record: personalBestRecord,
        load: ({ client }) => recentBests(app.db, { clientId: client.id, since: recentLogsStart(app.now()) }),
    });

    app.get(
        '/personal-bests',
        { schema: { params: clientParams, response: { 200: pageOf(personalBestRecord) } } },
        async ({ client }) => ({ items: await standingBests(app.db, { clientId: client.id }), next: null }),
    );
};

export default personalBestRoutes;
