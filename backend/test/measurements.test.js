import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';

import { caller } from '../../dev/server/people.js';
import { measurements } from '../src/db/schema/measurements.js';
import { startNode } from './support/chat.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const WEIGHT = { site: 'weight', date: TODAY, value: 70 };

const send = (caller, client, fields, id = randomUUID()) =>
    caller.request('PUT', `${client.path}/measurements/${id}`, { ...WEIGHT, ...fields });

test('a reading is stored unrounded and once, however often it is sent', async () => {
    const client = await server.newClient();
    const first = await send(client, client, { value: 154 / 2.20462 });
    server.setClock(`${TODAY}T12:05:00Z`);
    await send(client, client, { value: 154 / 2.20462 }, first.body.id);

    expect(first.body).toMatchObject({ value: 154 / 2.20462, source: 'app', provider: null });
    expect((await client.get(`${client.path}/measurements`)).items).toEqual([first.body]);
});

test.each([
    [{ value: 0 }, { value: 'Enter a number above 0, up to 500 kg.' }],
    [{ value: 500.1 }, { value: 'Enter a number above 0, up to 500 kg.' }],
    [{ value: null }, { value: 'Enter a number above 0, up to 500 kg.' }],
    [{ site: 'waist', value: -5 }, { value: 'Enter a number above 0, up to 500 cm.' }],
    [{ site: 'body_fat', value: 2.9 }, { value: 'Enter a number from 3 to 70%.' }],
    [{ site: 'body_fat', value: 70.1 }, { value: 'Enter a number from 3 to 70%.' }],
    [{ date: addDays(TODAY, 1) }, { date: 'Choose today or an earlier day.' }],
    [{ site: 'neck' }, { site: expect.any(String) }],
])('%j is refused by its field', async (fields, problems) => {
    const client = await server.newClient();
    expect(await send(client, client, fields)).toMatchObject({ status: 400, body: { fields: problems } });
});

test('the future is judged in her zone, not the server’s', async () => {
    server.setClock('2027-01-11T19:00:00Z');
    const inAuckland = await server.newClient({ timeZone: 'Pacific/Auckland' });
    const inBerlin = await server.newClient({ timeZone: 'Europe/Berlin' });

    expect((await send(inAuckland, inAuckland, { date: '2027-01-12' })).body.date).toBe('2027-01-12');
    expect((await send(inBerlin, inBerlin, { date: '2027-01-12' })).body.code).toBe('in_future');
});

test('days and instants come back as sent from a database that is set up for Berlin', async () => {
    const address = new URL(server.app.settings.DATABASE_URL);
    address.searchParams.set('options', '-c TimeZone=Europe/Berlin -c DateStyle=German');
    const node = await startNode(server, { DATABASE_URL: address.href });
    const client = await server.newClient();
    const api = caller(node.url, client.tokens.accessToken);
    const id = randomUUID();

    for (const seconds of ['00.000', '00.500', '59.120', '59.007']) {
        const sent = { date: '2027-01-02', recordedAt: `2027-01-02T23:30:${seconds}Z` };
        expect((await send(api, client, sent, id)).body).toMatchObject(sent);
        expect(await api.get(`${client.path}/snapshot`)).toMatchObject({ measurements: [sent] });
    }
});

test('her coach reads her readings, and can neither write nor delete them', async () => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const { body: reading } = await send(client, client);

    expect((await send(coach, client)).status).toBe(403);
    expect((await coach.request('DELETE', `${client.path}/measurements/${reading.id}`)).status).toBe(403);
    expect((await coach.get(`${client.path}/measurements`)).items).toEqual([reading]);
});

test('with five years of weights, a year fits one page and the snapshot stays small', async () => {
    const client = await server.newClient();
    const weights = Array.from({ length: 1826 }, (_, days) => ({
        ...WEIGHT,
        clientId: client.id,
        date: addDays(TODAY, -days),
    }));
    await server.app.db.insert(measurements).values(weights);
    await send(client, client, { site: 'waist', date: '2026-03-01' });

    const year = await client.get(`${client.path}/measurements?site=weight&from=2026-01-01&to=2026-12-31`);
    const snapshot = (await client.get(`${client.path}/snapshot?parts=measurements`)).measurements;

    expect([year.items.length, year.items[0].date, year.next]).toEqual([365, '2026-12-31', null]);
    expect(snapshot).toHaveLength(101);
    expect(snapshot).toContainEqual(expect.objectContaining({ site: 'waist', date: '2026-03-01' }));
});
