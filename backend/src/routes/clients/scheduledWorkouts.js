import { scheduledWorkoutChange, scheduledWorkoutRecord } from '@damson/domain/schemas/schedule';

import { readWorkouts } from '../../db/scheduleReaders.js';
import { onlyClient, onlyCoach } from '../../http/guards.js';
import { inTurn } from '../../http/inTurn.js';
import { datedQuery, listing, noContent, recordParams } from '../../http/shapes.js';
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
        load: request => readWorkouts.recent(app.db, request),
    });

    app.get('/scheduled-workouts', { schema: listing(scheduledWorkoutRecord, datedQuery) }, request =>
        readWorkouts.page(app.db, request),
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
        inTurn(async (app, request) => {
            await changeWorkout(app, request, { ...request.body, ...request.params });
            const workout = await readWorkouts.one(app.db, request);
            if (!workout && request.user.role === 'coach') {
                throw notFound();
            }
            // Her coach may have removed it while this change waited for signal. That leaves her nothing to fix.
            return workout;
        }),
    );
};

export default scheduledWorkoutRoutes;
