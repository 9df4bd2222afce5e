import { badgeKind, badgeRecord } from '@damson/domain/schemas/badges';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { listRecords } from '../../db/clientRecords.js';
import { prepared } from '../../db/prepared.js';
import { badges } from '../../db/schema/badges.js';
import { clientParams, pageOf, pageQuery } from '../../http/shapes.js';

const RECENT_BESTS = 20;
const RECENT_MILESTONES = 100;

// Written out, since PostgreSQL cannot match a parameter to the partial index.
const BEST = sql`'personal_best'`;

const recentBadges = prepared((db, { clientId }) => {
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

const badgeRoutes = async app => {
    app.snapshotParts.set('badges', {
        record: badgeRecord,
        load: ({ client }) => recentBadges(app.db, { clientId: client.id }),
    });

    app.get(
        '/badges',
        {
            schema: {
                params: clientParams,
                querystring: pageQuery.extend({ kind: badgeKind.optional() }),
                response: { 200: pageOf(badgeRecord) },
            },
        },
        ({ client, query }) =>
            listRecords(app.db, badges, client.id, query, {
                by: 'earnedAt',
                where: query.kind && eq(badges.kind, query.kind),
            }),
    );
};

export default badgeRoutes;
