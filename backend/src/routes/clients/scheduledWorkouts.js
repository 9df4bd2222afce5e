import { scheduledWorkoutChange, scheduledWorkoutRecord } from '@damson/domain/schemas/schedule';
import { listWorkouts } from '../../db/schedule.js';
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
    app.snapshotParts.set('scheduled-workouts', {
        record: scheduledWorkoutRecord,
        load: async request => (await listWorkouts(app.db, request, { recent: true })).items,
    });

    app.get(
        '/scheduled-workouts',
        {
            schema: {
                params: clientParams,
                querystring: datedQuery,
                response: { 200: pageOf(scheduledWorkoutRecord) },
            },
        },
        request => listWorkouts(app.db, request, request.query),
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
            const { id } = request.params;
            await changeWorkout(app, request, { ...request.body, id });
            const [workout] = (await listWorkouts(app.db, request, { id })).items;
            if (!workout && request.user.role === 'coach') {
                throw notFound();
            }
            // Her coach may have removed it while this change waited for signal. That leaves her nothing to fix.
            return workout ?? reply.code(204).send();
        },
    );
};

export default scheduledWorkoutRoutes;
