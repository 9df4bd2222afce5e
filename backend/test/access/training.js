import { assign, complete, newPlan, workoutsOf } from '../support/schedule.js';

export default async ({ coach, client, today }) => {
    const assignment = await assign(coach, client, await newPlan(coach), today);
    const workout = (await workoutsOf(client)).find(({ assignmentId }) => assignmentId === assignment.id);
    const { id, scheduledWorkoutId, startedAt, endedAt, sets, planned } = await complete(client, workout);
    const logs = '/clients/:clientId/workout-logs';
    const params = { id };

    return [
        { route: `GET ${logs}`, as: coach, query: { exerciseId: sets[0].exerciseId, id } },
        { route: 'GET /clients/:clientId/personal-bests', as: coach },
        {
            route: `PUT ${logs}/:id`,
            as: client,
            params,
            body: { scheduledWorkoutId, startedAt, endedAt, sets, planned },
        },
        { route: `PATCH ${logs}/:id`, as: coach, params, body: { painSeen: true } },
        { route: `DELETE ${logs}/:id`, as: client, params },
    ];
};
