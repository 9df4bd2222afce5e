import { firstRecentDay, MAX_RECENT_MEALS } from '@damson/domain/meals';
import { mealInput, mealRecord } from '@damson/domain/schemas/nutrition';
import { and, desc, eq, gte } from 'drizzle-orm';

import { deleteRecord, listRecords } from '../../db/clientRecords.js';
import { prepared } from '../../db/prepared.js';
import { meals } from '../../db/schema/nutrition.js';
import { noFutureDate, onlyClient } from '../../http/guards.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import { discardUpload } from '../../media/uploads.js';
import { saveMeal } from '../../services/meals.js';

const recentMeals = prepared((db, { clientId, from }) =>
    db
        .select()
        .from(meals)
        .where(and(eq(meals.clientId, clientId), gte(meals.date, from)))
        .orderBy(desc(meals.date), desc(meals.id))
        .limit(MAX_RECENT_MEALS),
);

const mealRoutes = async app => {
    app.snapshotParts.set('meals', {
        record: mealRecord,
        load: ({ client, today }) =>
            recentMeals(app.db, { clientId: client.id, from: firstRecentDay(today) }),
    });

    app.get(
        '/meals',
        { schema: { params: clientParams, querystring: datedQuery, response: { 200: pageOf(mealRecord) } } },
        ({ client, query }) => listRecords(app.db, meals, client.id, query),
    );

    app.put(
        '/meals/:id',
        {
            schema: { params: recordParams, body: mealInput, response: { 200: mealRecord } },
            preHandler: [onlyClient, noFutureDate],
        },
        ({ params, body }) => saveMeal(app, { ...body, ...params }),
    );

    app.delete(
        '/meals/:id',
        { schema: { params: recordParams, response: noContent }, preHandler: onlyClient },
        async ({ client, params }, reply) => {
            const deleted = await deleteRecord(app.db, meals, client.id, params.id);
            await discardUpload(app, deleted?.photoPath);
            return reply.code(204).send();
        },
    );
};

export default mealRoutes;
