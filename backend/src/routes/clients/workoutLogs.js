import { id, oneOf } from '@damson/domain/schemas/fields';
import { painSeenInput, workoutLogInput, workoutLogRecord } from '@damson/domain/schemas/workoutLogs';
import { recentLogsStart } from '@damson/domain/workoutLogs';

import { listLogs, recentLogs } from '../../db/training.js';
import { onlyClient, onlyCoach } from '../../http/guards.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import {
    deleteWorkoutLog,
    markPainSeen,
    requireOwnFilters,
    saveWorkoutLog,
} from '../../services/workoutLogs.js';

const querystring = datedQuery.extend({
    exerciseId: id.optional(),
    id: id.optional(),
    detail: oneOf(['whole', 'exercise']).optional(),
});

const workoutLogRoutes = async app => {
    const response = { 200: workoutLogRecord };

    app.snapshotParts.set('workout-logs', {
        record: workoutLogRecord,
        load: ({ client }) => recentLogs(app.db, { clientId: client.id, since: recentLogsStart(app.now()) }),
    });

    app.get(
        '/workout-logs',
        { schema: { params: clientParams, querystring, response: { 200: pageOf(workoutLogRecord) } } },
        async ({ client, query }) => {
            const page = await listLogs(app.db, client.id, query);
            if (page.items.length === 0) {
                await requireOwnFilters(app, client, query);
            }
            return page;
        },
    );

    app.put(
        '/workout-logs/:id',
        { preValidation: onlyClient, schema: { params: recordParams, body: workoutLogInput, response } },
        ({ client, params, body }) => saveWorkoutLog(app, client, { ...body, id: params.id }),
    );

    app.patch(
        '/workout-logs/:id',
        { preValidation: onlyCoach, schema: { params: recordParams, body: painSeenInput, response } },
        ({ client, params }) => markPainSeen(app, client.id, params.id),
    );

    app.delete(
        '/workout-logs/:id',
        { preValidation: onlyClient, schema: { params: recordParams, response: noContent } },
        async ({ client, params }, reply) => {
            await deleteWorkoutLog(app, client.id, params.id);
            return reply.code(204).send();
        },
    );
};

export default workoutLogRoutes;
