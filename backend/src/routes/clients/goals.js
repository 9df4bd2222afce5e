import { goalChange, goalInput, goalRecord } from '@damson/domain/schemas/goals';
import { desc, eq } from 'drizzle-orm';

import { deleteRecord, listRecords, recordOf } from '../../db/clientRecords.js';
import { prepared } from '../../db/prepared.js';
import { goals } from '../../db/schema/goals.js';
import { clientParams, noContent, pageOf, pageQuery, recordParams } from '../../http/shapes.js';
import { notFound } from '../../refusals.js';
import { saveGoal, settleGoals } from '../../services/goals.js';

const GOALS_IN_SNAPSHOT = 100;

const activeThenNewest = prepared((db, { clientId }) =>
    db
        .select()
        .from(goals)
        .where(eq(goals.clientId, clientId))
        .orderBy(desc(eq(goals.status, 'active')), desc(goals.createdAt))
        .limit(GOALS_IN_SNAPSHOT),
);

const goalRoutes = async app => {
    const settled = async (goal, today) => (await settleGoals(app, [goal], today))[0];

    app.snapshotParts.set('goals', {
        record: goalRecord,
        load: async ({ client, today }) =>
            settleGoals(app, await activeThenNewest(app.db, { clientId: client.id }), today),
    });

    app.get(
        '/goals',
        { schema: { params: clientParams, querystring: pageQuery, response: { 200: pageOf(goalRecord) } } },
        async ({ client, query, today }) => {
            const { items, next } = await listRecords(app.db, goals, client.id, query, { by: 'createdAt' });
            return { items: await settleGoals(app, items, today), next };
        },
    );

    app.put(
        '/goals/:id',
        { schema: { params: recordParams, body: goalInput, response: { 200: goalRecord } } },
        async ({ client, params, body, today }) =>
            settled(await saveGoal(app, { ...body, id: params.id, clientId: client.id }, today), today),
    );

    app.patch(
        '/goals/:id',
        { schema: { params: recordParams, body: goalChange, response: { 200: goalRecord } } },
        async ({ client, params, body, today }) => {
            const [goal] = await app.db
                .update(goals)
                .set({ ...body, clientId: client.id })
                .where(recordOf(goals, client.id, params.id))
                .returning();
            if (!goal) {
                throw notFound();
            }
            return settled(goal, today);
        },
    );

    app.delete(
        '/goals/:id',
        { schema: { params: recordParams, response: noContent } },
        async ({ client, params }, reply) => {
            await deleteRecord(app.db, goals, client.id, params.id);
            return reply.code(204).send();
        },
    );
};

export default goalRoutes;
