import { badgeKind, badgeRecord } from '@damson/domain/schemas/badges';

import { listing, pageQuery } from '../../http/shapes.js';
import { listBadges, recentBadges } from '../../services/badges.js';

const badgeRoutes = async app => {
    app.snapshotParts.set('badges', {
        record: badgeRecord,
        load: ({ params }) => recentBadges(app.db, params),
    });

    app.get(
        '/badges',
        { schema: listing(badgeRecord, pageQuery.extend({ kind: badgeKind.optional() })) },
        ({ client, query }) => listBadges(app, client.id, query),
    );
};

export default badgeRoutes;
