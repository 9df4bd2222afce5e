import { id, oneOf } from '@damson/domain/schemas/fields';
import { painSeenInput, workoutLogInput, workoutLogRecord } from '@damson/domain/schemas/workoutLogs';
import { recentLogsStart } from '@damson/domain/workoutLogs';

import { recentLogs } from '../../db/logReaders.js';
import { onlyClient, onlyCoach } from '../../http/guards.js';
import { inTurn } from '../../http/inTurn.js';
import { datedQuery, deleting, listing, saving } from '../../http/shapes.js';
import {
    deleteWorkoutLog,
    listWorkoutLogs,
    markPainSeen,
    saveWorkoutLog,
} from '../../services/workoutLogs.js';

const querystring = datedQuery.extend({
    exerciseId: id.optional(),
    id: id.optional(),
    detail: oneOf(['whole', 'exercise']).optional(),
});

const workoutLogRoutes = async app => {
    app.snapshotParts.set('workout-logs', {
        record: workoutLogRecord,
        load: ({ params }) => recentLogs(app.db, { ...params, since: recentLogsStart(app.now()) }),
    });

    app.get('/workout-logs', { schema: listing(workoutLogRecord, querystring) }, ({ client, query }) =>
        listWorkoutLogs(app, client, query),
    );

    app.put(
        '/workout-logs/:id',
        { schema: saving(workoutLogInput, workoutLogRecord), preValidation: onlyClient },
        inTurn((app, { client, params, body }) => saveWorkoutLog(app, client, { ...body, ...params })),
    );

    app.patch(
        '/workout-logs/:id',
        { schema: saving(painSeenInput, workoutLogRecord), preValidation: onlyCoach },
        inTurn((app, { params }) => markPainSeen(app, params)),
    );

    app.delete(
        '/workout-logs/:id',
        { schema: deleting, preValidation: onlyClient },
        inTurn((app, { params }) => deleteWorkoutLog(app, params)),
    );
};

export default workoutLogRoutes;
