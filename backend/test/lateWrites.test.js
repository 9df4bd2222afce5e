import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import net from 'node:net';

import { REQUEST_TIMEOUT_MS } from '@damson/domain/timeLimits';

import { features, household, sendAs } from './support/goodRequests.js';
import { locksOf, until } from './support/locks.js';
import { newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';
import { itemsOf } from './support/training.js';

const answered = [];
subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onSend', async request => {
        answered.push(request.method);
    }),
);

const server = testServer();

const WEIGHT = { site: 'weight', date: TODAY, value: 70 };

const { countStalled, whileHolding } = locksOf(server);

test('a deletion that the phone gave up on does not remove a record that she has since put back', async () => {
    const client = await server.newClient();
    const path = `${client.path}/measurements/${randomUUID()}`;
    await client.put(path, WEIGHT);
    const { hostname: host, port } = new URL(server.url);
    const headers = `host: ${host}\r\nauthorization: Bearer ${client.tokens.accessToken}`;

    // The lock holds the request at its sign-in check until the hang-up has arrived too.
    await whileHolding('lock table sign_ins', async () => {
        const late = net.connect({ host, port }).end(`DELETE ${path} HTTP/1.1\r\n${headers}\r\n\r\n`);
        await once(late.resume(), 'close');
    });
    await until(() => answered.includes('DELETE'));

    expect(await itemsOf(client, 'measurements')).toHaveLength(1);
});

test('her later edit waits for a write that has stalled halfway, and stands', async () => {
    const client = await server.newClient();
    const path = `${client.path}/measurements/${randomUUID()}`;
    await server.app.db.execute(`
        create function stall() returns trigger language plpgsql
            as 'begin perform pg_advisory_xact_lock(1); return new; end';
        create trigger stall before insert on measurements
            for each row when (new.value = 99) execute function stall()`);
    const writes = [];
    let isEditAnswered = false;

    await whileHolding('select pg_advisory_xact_lock(1)', async () => {
        writes.push(client.put(path, { ...WEIGHT, value: 99 }));
        await until(countStalled);
        writes.push(client.put(path, WEIGHT).then(() => (isEditAnswered = true)));
        await until(async () => isEditAnswered || (await countStalled()) === 2);
    });
    await Promise.all(writes);

    expect(await itemsOf(client, 'measurements')).toMatchObject([WEIGHT]);
});

test('no write of a record begins once the phone has timed out, even if its hang-up was lost', async () => {
    const statuses = {};
    for (const [, describeRequests] of features) {
        const { requests } = await household(server, describeRequests);
        const writes = requests.filter(({ route }) => /^(PUT|PATCH|(POST|DELETE) .*:)/.test(route));

        for (const write of writes) {
            let answer, clock;
            await whileHolding('lock table sign_ins', async () => {
                answer = sendAs(write.as, write);
                await until(countStalled);
                const afterTimeout = performance.now() + REQUEST_TIMEOUT_MS;
                clock = vi.spyOn(performance, 'now').mockReturnValue(afterTimeout);
            });
            statuses[write.route] = (await answer.finally(() => clock.mockRestore())).status;
        }
    }

    expect(statuses).toHaveProperty(['PUT /clients/:clientId/workout-logs/:id']);
    expect(Object.entries(statuses).filter(([, status]) => status !== 408)).toEqual([]);
});

test('a coach’s write that was under way when the link ended is refused', async () => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const body = { planId: (await newPlan(coach)).id, startDate: TODAY };
    let answer;

    await whileHolding(`update users set coach_id = null where id = '${client.id}'`, async () => {
        answer = coach.request('PUT', `${client.path}/assignments/${randomUUID()}`, body);
        await until(countStalled);
    });

    expect((await answer).status).toBe(404);
    expect(await workoutsOf(client)).toEqual([]);
});
