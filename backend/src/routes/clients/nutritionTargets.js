import { maySetTarget } from '@damson/domain/nutritionTargets';
import { firstRecentDay } from '@damson/domain/meals';
import { targetInput, targetRecord } from '@damson/domain/schemas/nutrition';
import { and, desc, eq, gte, lt } from 'drizzle-orm';

import { deleteRecord, listRecords } from '../../db/clientRecords.js';
import { prepared } from '../../db/prepared.js';
import { nutritionTargets } from '../../db/schema/nutrition.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import { forbidden } from '../../refusals.js';
import { saveTarget } from '../../services/nutritionTargets.js';

const MAX_RECENT_TARGETS = 100;

const onlyWhoSetsIt = async ({ user, client }) => {
    if (!maySetTarget(user, client.id)) {
        throw forbidden('Your coach sets your nutrition target.');
    }
};

/** With the one that applied before them. */
const recentTargets = prepared((db, { clientId, from }) => {
    const { startDate, createdAt } = nutritionTargets;
    const starting = compare =>
        db
            .select()
            .from(nutritionTargets)
            .where(and(eq(nutritionTargets.clientId, clientId), compare(startDate, from)));
    return starting(lt)
        .orderBy(desc(startDate), desc(createdAt))
        .limit(1)
        .unionAll(starting(gte).orderBy(startDate).limit(MAX_RECENT_TARGETS));
});

const nutritionTargetRoutes = async app => {
    app.snapshotParts.set('nutrition-targets', {
        record: targetRecord,
        load: ({ client, today }) =>
            recentTargets(app.db, { clientId: client.id, from: firstRecentDay(today) }),
    });

    app.get(
        '/nutrition-targets',
        {
            schema: {
                params: clientParams,
                querystring: datedQuery,
                response: { 200: pageOf(targetRecord) },
            },
        },
        ({ client, query }) => listRecords(app.db, nutritionTargets, client.id, query, { by: 'startDate' }),
    );

    app.put(
        '/nutrition-targets/:id',
        {
            schema: { params: recordParams, body: targetInput, response: { 200: targetRecord } },
            preHandler: onlyWhoSetsIt,
        },
        ({ params, body, today }) => saveTarget(app, { ...body, ...params }, today),
    );

    app.delete(
        '/nutrition-targets/:id',
        { schema: { params: recordParams, response: noContent }, preHandler: onlyWhoSetsIt },
        async ({ client, params }, reply) => {
            await deleteRecord(app.db, nutritionTargets, client.id, params.id);
            return reply.code(204).send();
        },
    );
};

export default nutritionTargetRoutes;
