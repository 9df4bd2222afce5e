import { randomUUID } from 'node:crypto';

import { newPlan } from '../support/schedule.js';
import { makeVideo } from '../support/videos.js';

export default async ({ coach, client }) => {
    const { id: planId, title, weeks, workouts } = await newPlan(coach, { weeks: 1 });
    const video = await coach.upload('exercise', await makeVideo());
    const exercise = {
        name: 'Split squat',
        type: 'reps',
        videoPath: video.path,
        easierId: workouts[0].items[0].exerciseId,
    };
    const { id } = await coach.put(`/coach/exercises/${randomUUID()}`, exercise);

    return [
        { route: 'GET /clients/:clientId/exercises', as: client },
        { route: 'GET /coach/exercises', as: coach },
        { route: 'PUT /coach/exercises/:id', as: coach, params: { id }, body: exercise },
        { route: 'GET /coach/plans', as: coach },
        {
            route: 'PUT /coach/plans/:id',
            as: coach,
            params: { id: planId },
            body: { title, weeks, workouts },
            chosenIds: ['id'],
        },
        { route: 'DELETE /coach/plans/:id', as: coach, params: { id: planId } },
        { route: 'DELETE /coach/exercises/:id', as: coach, params: { id } },
    ];
};
