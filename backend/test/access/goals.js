import { randomUUID } from 'node:crypto';

export default async ({ coach, client }) => {
    const body = { metric: 'weight', startValue: 80, targetValue: 70 };
    const { id } = await client.put(`${client.path}/goals/${randomUUID()}`, body);
    const params = { id };

    return [
        { route: 'GET /clients/:clientId/goals', as: coach },
        { route: 'PUT /clients/:clientId/goals/:id', as: coach, params, body },
        { route: 'PATCH /clients/:clientId/goals/:id', as: client, params, body: { status: 'abandoned' } },
        { route: 'DELETE /clients/:clientId/goals/:id', as: client, params },
    ];
};
