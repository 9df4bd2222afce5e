import { personalBestRecord } from '@damson/domain/schemas/workoutLogs';
import { recentLogsStart } from '@damson/domain/workoutLogs';

import { recentBests, standingBestsOf } from '../../db/bestReaders.js';
import { asOnePage, listing } from '../../http/shapes.js';

const personalBestRoutes = async app => {
    // With those that her recent logs beat, so that the phone can take back a mistyped best by itself.
    app.snapshotParts.set('personal-bests', {
        record: personalBestRecord,
        load: ({ params }) => recentBests(app.db, { ...params, since: recentLogsStart(app.now()) }),
    });

    app.get(
        '/personal-bests',
        { schema: listing(personalBestRecord) },
        asOnePage(({ params }) => standingBestsOf(app.db, params)),
    );
};

export default personalBestRoutes;
