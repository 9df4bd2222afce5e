import { addDays } from '@damson/domain/dates';

import { badges } from '../src/db/schema/badges.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

test('years of bests are paged, and do not push an old milestone out of the snapshot', async () => {
    const client = await server.newClient();
    const earned = (kind, daysAgo, detail) => ({
        clientId: client.id,
        kind,
        detail,
        earnedAt: `${addDays(TODAY, -daysAgo)}T09:00:00.000Z`,
    });
    const bests = Array.from({ length: 900 }, (_, days) =>
        earned('personal_best', days, { bests: [{ value: days }] }),
    );
    await server.app.db
        .insert(badges)
        .values([...bests, earned('first_workout', 1000, { title: 'Full body' })]);

    const snapshot = (await client.get(`${client.path}/snapshot?parts=badges`)).badges;
    expect(snapshot).toHaveLength(21);
    expect(snapshot).toContainEqual(
        expect.objectContaining({ kind: 'first_workout', detail: { title: 'Full body' } }),
    );

    const list = `${client.path}/badges?kind=personal_best&limit=500`;
    const first = await client.get(list);
    const second = await client.get(`${list}&cursor=${first.next}`);
    expect([...first.items, ...second.items]).toMatchObject(bests);
});
