import { assign, newPlan, workoutsOf } from '../support/schedule.js';

export default async ({ coach, client, today }) => {
    const plan = await newPlan(coach);
    const assignment = await assign(coach, client, plan, today);
    const workout = (await workoutsOf(client)).at(-1);
    const params = { id: assignment.id };
    const patchWorkout = {
        route: 'PATCH /clients/:clientId/scheduled-workouts/:id',
        params: { id: workout.id },
    };

    return [
        { route: 'GET /clients/:clientId/assignments', as: client },
        { route: 'GET /clients/:clientId/scheduled-workouts', as: client },
        { ...patchWorkout, as: client, body: { state: 'skipped' } },
        { ...patchWorkout, as: coach, body: { items: workout.items } },
        {
            route: 'PUT /clients/:clientId/assignments/:id',
            as: coach,
            params,
            body: { planId: plan.id, startDate: today },
        },
        { route: 'PATCH /clients/:clientId/assignments/:id', as: coach, params, body: { status: 'paused' } },
        { route: 'DELETE /clients/:clientId/assignments/:id', as: coach, params },
    ];
};
