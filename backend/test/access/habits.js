import { randomUUID } from 'node:crypto';

export default async ({ client, coach, today }) => {
    const body = { title: 'A walk', kind: 'check', days: [1] };
    const { id } = await client.put(`${client.path}/habits/${randomUUID()}`, body);

    return [
        { route: 'GET /clients/:clientId/habits', as: coach },
        { route: 'PUT /clients/:clientId/habits/:id', as: coach, params: { id }, body },
        {
            route: 'PUT /clients/:clientId/habits/:id/entries/:date',
            as: client,
            params: { id, date: today },
            body: { value: 1 },
        },
        { route: 'GET /clients/:clientId/habit-entries', as: client, query: { habitId: id } },
        { route: 'DELETE /clients/:clientId/habits/:id', as: client, params: { id } },
    ];
};
