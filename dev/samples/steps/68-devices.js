import { randomUUID } from 'node:crypto';

import { sampleRecords } from '../../services/sampleHealth.js';

const LINKS = [
    { name: 'helen', provider: 'Phone' },
    { name: 'helen', provider: 'Wristband' },
    { name: 'amara', provider: 'Wristband' },
    { name: 'priya', provider: 'Phone' },
    { name: 'carol', provider: 'Phone' },
    { name: 'ruth', provider: 'Phone', expiredDaysAgo: 9 },
];

export default async ({ app, clients, timeZone, daysAgo, travelTo }) => {
    for (const { name, provider, expiredDaysAgo = 0 } of LINKS) {
        const client = clients[name];
        travelTo(daysAgo(expiredDaysAgo), '23:59');
        await client.put(`${client.path}/device-links/${randomUUID()}`, {
            provider,
            status: expiredDaysAgo ? 'expired' : 'connected',
        });
        const records = sampleRecords(provider, { from: daysAgo(35), now: app.now(), timeZone });
        await client.post(`${client.path}/imports`, { provider, records });
    }
};
