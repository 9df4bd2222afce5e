import { randomUUID } from 'node:crypto';

export default async ({ coach, client, today }) => {
    const body = { site: 'weight', date: today, value: 70 };
    const { id } = await client.put(`${client.path}/measurements/${randomUUID()}`, body);

    return [
        { route: 'GET /clients/:clientId/measurements', as: coach },
        { route: 'PUT /clients/:clientId/measurements/:id', as: client, params: { id }, body },
        { route: 'DELETE /clients/:clientId/measurements/:id', as: client, params: { id } },
    ];
};
