import { badgeKind, badgeRecord } from '@damson/domain/schemas/badges';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { listRecords } from '../../db/clientRecords.js';
import { badges } from '../../db/schema/badges.js';
import { clientParams, pageOf, pageQuery } from '../../http/shapes.js';

const RECENT_BESTS = 20;
const RECENT_MILESTONES = 100;

// Written out, since PostgreSQL cannot match a parameter to the partial index.
const BEST = sql`'personal_best'`;

const badgeRoutes = async app => {
    const latest = (kinds, count) =>
        app.db
            .select()
            .from(badges)
            .where(and(eq(badges.clientId, sql.placeholder('clientId')), kinds))
            .orderBy(desc(badges.earnedAt))
            .limit(count);

    const recentBadges = latest(eq(badges.kind, BEST), RECENT_BESTS)
        .unionAll(latest(ne(badges.kind, BEST), RECENT_MILESTONES))
        .prepare('recent_badges');

    app.snapshotParts.set('badges', {
        record: badgeRecord,
        load: ({ client }) => recentBadges.execute({ clientId: client.id }),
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
