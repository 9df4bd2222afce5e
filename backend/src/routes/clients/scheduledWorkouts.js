import { scheduledWorkoutChange, scheduledWorkoutRecord } from '@damson/domain/schemas/schedule';
import { workoutReader } from '../../db/scheduleReaders.js';
import { onlyClient, onlyCoach } from '../../http/guards.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import { notFound } from '../../refusals.js';
import { changeWorkout } from '../../services/scheduledWorkouts.js';

// Either of them may write the date.
const GUARDS = {
    state: onlyClient,
    reminderTime: onlyClient,
    reminderOff: onlyClient,
    items: onlyCoach,
    fromNowOn: onlyCoach,
};

const guardEachField = async request => {
    await Promise.all(Object.keys(request.body).map(field => GUARDS[field]?.(request)));
};

const scheduledWorkoutRoutes = async app => {
    const read = workoutReader(app.db);
    app.snapshotParts.set('scheduled-workouts', { record: scheduledWorkoutRecord, load: read.recent });

    app.get(
        '/scheduled-workouts',
        {
            schema: {
                params: clientParams,
                querystring: datedQuery,
                response: { 200: pageOf(scheduledWorkoutRecord) },
            },
        },
        read.page,
    );

    app.patch(
        '/scheduled-workouts/:id',
        {
            preHandler: guardEachField,
            schema: {
                params: recordParams,
                body: scheduledWorkoutChange,
                response: { 200: scheduledWorkoutRecord, ...noContent },
            },
        },
        async (request, reply) => {
            await changeWorkout(app, request, { ...request.body, id: request.params.id });
            const workout = await read.one(request);
            if (!workout && request.user.role === 'coach') {
                throw notFound();
            }
            // Her coach may have removed it while this change waited for signal. That leaves her nothing to fix.
            return workout ?? reply.code(204).send();
        },
    );
};

export default scheduledWorkoutRoutes;
