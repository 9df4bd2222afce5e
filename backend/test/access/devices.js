import { randomUUID } from 'node:crypto';

export default async ({ coach, client, today }) => {
    const body = { provider: 'Phone' };
    const { id } = await client.put(`${client.path}/device-links/${randomUUID()}`, body);
    const records = [{ kind: 'daily_stat', externalId: 'steps', date: today, steps: 4000 }];
    return [
        { route: 'POST /clients/:clientId/imports', as: client, body: { ...body, records } },
        { route: 'GET /clients/:clientId/daily-stats', as: coach },
        { route: 'GET /clients/:clientId/device-links', as: coach },
        { route: 'PUT /clients/:clientId/device-links/:id', as: client, params: { id }, body },
        { route: 'DELETE /clients/:clientId/device-links/:id', as: client, params: { id } },
    ];
};
