import { randomUUID } from 'node:crypto';

import { dailySteps } from '@damson/domain/activity';
import { addDays } from '@damson/domain/dates';

import { testServer, TODAY } from './support/testServer.js';
import { itemsOf, newExercise, setsOf } from './support/training.js';

const server = testServer();

const stat = (externalId, fields) => ({ kind: 'daily_stat', externalId, date: TODAY, ...fields });
const WEIGHT = { kind: 'measurement', externalId: 'w', date: TODAY, site: 'weight', value: 70.15 };
const LUNCH = {
    kind: 'meal',
    externalId: 'm',
    date: TODAY,
    time: '11:30',
    slot: 'lunch',
    name: 'Soup',
    kcal: 320,
};
const WALK = {
    kind: 'workout',
    externalId: 'x',
    title: 'Walk',
    startedAt: `${TODAY}T08:00:00+01:00`,
    endedAt: `${TODAY}T07:40:00Z`,
};

const send = (client, records, provider = 'Phone') =>
    client.post(`${client.path}/imports`, { provider, records });

describe.each([
    ['measurements', WEIGHT, { value: 70.4 }, { value: 69 }],
    ['meals', LUNCH, { kcal: 350 }, { name: 'Leek soup' }],
    ['workout-logs', WALK, { title: 'Hike' }, { title: 'With the dog' }],
])('an import among her %s', (resource, record, revision, correction) => {
    const imported = async () => {
        const client = await server.newClient();
        await send(client, [record]);
        const [row] = await itemsOf(client, resource);
        return { client, row, path: `${client.path}/${resource}/${row.id}` };
    };

    test('is stored once, however often and however simultaneously it is sent', async () => {
        const client = await server.newClient();
        const reports = await Promise.all([1, 2, 3].map(() => send(client, [record, record])));

        expect(reports.map(report => report.added).sort()).toEqual([0, 0, 1]);
        expect(await itemsOf(client, resource)).toMatchObject([
            { source: 'import', provider: 'Phone', externalId: record.externalId, date: TODAY },
        ]);
    });

    test('follows its provider’s revision', async () => {
        const { client, row } = await imported();

        expect(await send(client, [{ ...record, ...revision }])).toMatchObject({ added: 0, updated: 1 });
        expect(await itemsOf(client, resource)).toMatchObject([{ id: row.id, ...revision }]);
    });

    test('keeps her correction', async () => {
        const { client, row, path } = await imported();
        const corrected = await client.put(path, { ...row, ...correction });

        await send(client, [record]);
        await send(client, [{ ...record, ...revision }]);

        expect(await itemsOf(client, resource)).toEqual([corrected]);
    });

    test('stays deleted', async () => {
        const { client, path } = await imported();
        await client.delete(path);

        await send(client, [record]);
        expect(await send(client, [{ ...record, ...revision }])).toMatchObject({ skipped: 1 });
        expect(await itemsOf(client, resource)).toEqual([]);
    });

    test('comes back as it was when she undoes its deletion', async () => {
        const { client, row, path } = await imported();
        await client.delete(path);

        expect(await client.put(path, row)).toEqual(row);
    });

    test('is apart from the same id at another provider or of another client', async () => {
        const [{ client }, other] = [await imported(), await imported()];
        await send(client, [record], 'Wristband');

        expect(await itemsOf(client, resource)).toHaveLength(2);
        expect(await itemsOf(other.client, resource)).toEqual([other.row]);
    });
});

test('a weigh-in brings weight and body fat under one id, beside the weight she typed', async () => {
    const client = await server.newClient();
    await client.put(`${client.path}/measurements/${randomUUID()}`, {
        date: TODAY,
        site: 'weight',
        value: 71,
    });
    await send(client, [WEIGHT, { ...WEIGHT, site: 'body_fat', value: 31 }]);

    expect((await itemsOf(client, 'measurements')).map(({ value }) => value).sort()).toEqual([31, 70.15, 71]);
});

test('4,000 and then 6,000 steps from the phone and 6,500 from the watch make 6,500, named for the watch', async () => {
    const client = await server.newClient();
    await send(client, [stat('day', { steps: 4000 })]);
    await send(client, [stat('day', { steps: 6000 })]);
    await send(client, [stat('day', { steps: 6500 })], 'Watch');

    const stats = (await client.get(`${client.path}/snapshot?parts=daily-stats`))['daily-stats'];
    expect(stats.map(({ steps }) => steps).sort()).toEqual([6000, 6500]);
    expect(dailySteps(stats)).toMatchObject([{ steps: 6500, source: 'Watch' }]);
});

test('a day keeps its newest steps and its sleep, even when an older report is sent again', async () => {
    const client = await server.newClient();
    await send(client, [stat(1, { sleepMin: 430 }), stat(2, { steps: 900 }), stat(3, { steps: 4000 })]);
    await send(client, [stat(4, { steps: 6000 })]);
    await send(client, [stat(3, { steps: 4000 })]);

    expect(await itemsOf(client, 'daily-stats')).toMatchObject([
        { steps: 6000, sleepMin: 430, source: 'Phone' },
    ]);
});

test('an import within a logged workout counts once toward her goal, and her sets are kept', async () => {
    server.setClock(`${TODAY}T19:00:00Z`);
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const between = (from, to) => ({ startedAt: `${TODAY}T${from}:00Z`, endedAt: `${TODAY}T${to}:00Z` });
    const sets = setsOf(await newExercise(coach, 'Bench press'), 30, 8, 8);
    await client.put(`${client.path}/goals/${randomUUID()}`, {
        metric: 'workouts_per_week',
        startValue: 0,
        targetValue: 4,
    });
    const log = await client.put(`${client.path}/workout-logs/${randomUUID()}`, {
        ...between('18:00', '18:40'),
        sets,
    });

    expect(await send(client, [{ ...WALK, ...between('18:01', '18:39') }])).toMatchObject({ added: 1 });
    expect(await itemsOf(client, 'goals')).toMatchObject([{ progress: 25 }]);
    expect(await itemsOf(client, 'workout-logs')).toContainEqual(log);
});

test('each bad record is reported with its cause, and the rest are kept', async () => {
    const client = await server.newClient();
    const bad = [
        [null, 'body'],
        [{ ...WEIGHT, kind: 'constructor' }, 'kind'],
        [{ ...WEIGHT, externalId: ' ' }, 'externalId'],
        [{ ...WEIGHT, site: 'body_fat', value: 90 }, 'value'],
        [{ ...LUNCH, kcal: 6000 }, 'kcal'],
        [{ ...LUNCH, name: 'So\0up' }, 'name'],
        [{ ...WALK, endedAt: `${TODAY}T06:00:00Z` }, 'endedAt'],
        [{ ...WALK, endedAt: `${addDays(TODAY, 1)}T06:00:00Z` }, 'endedAt'],
        [{ ...WALK, date: TODAY, startedAt: 'noon' }, 'startedAt'],
        [stat('a', { steps: 10, date: addDays(TODAY, 1) }), 'date'],
        [stat('b'), 'steps'],
    ];
    const { added, rejected } = await send(client, [...bad.map(([record]) => record), WEIGHT, LUNCH]);

    expect(rejected.map(({ index, fields }) => [index, ...Object.keys(fields)])).toEqual(
        bad.map(([, field], index) => [index, field]),
    );
    expect(rejected[3]).toMatchObject({ externalId: 'w', message: 'Enter a number from 3 to 70%.' });
    expect(added).toBe(2);
    expect(await itemsOf(client, 'meals')).toMatchObject([{ kcal: 320, proteinG: null }]);
});

test('1,000 records go in at once, and one more is refused by naming the limit', async () => {
    const client = await server.newClient();
    const records = Array.from({ length: 1000 }, (_, index) => ({
        ...[WEIGHT, LUNCH, WALK, stat('', { steps: index, date: addDays(TODAY, -index) })][index % 4],
        externalId: `record-${index}`,
    }));

    await expect(send(client, [...records, WEIGHT])).rejects.toThrow(/400.*at most 1,000 records/);
    expect(await send(client, records)).toEqual({
        added: 1000,
        updated: 0,
        skipped: 0,
        rejected: [],
        link: null,
    });
    expect(await itemsOf(client, 'daily-stats')).toHaveLength(250);
});

test('she has one link to a provider, which remembers its last sync', async () => {
    const client = await server.newClient();
    const link = fields =>
        client.put(`${client.path}/device-links/${randomUUID()}`, { provider: 'Phone', ...fields });
    expect(await link()).toMatchObject({ status: 'connected', lastSyncAt: null });

    expect((await send(client, [])).link).toMatchObject({ lastSyncAt: `${TODAY}T12:00:00.000Z` });
    const { id } = await link({ status: 'expired' });

    expect(await itemsOf(client, 'device-links')).toMatchObject([
        { id, status: 'expired', lastSyncAt: `${TODAY}T12:00:00.000Z` },
    ]);
});

test('her coach can neither import nor link a device', async () => {
    const coach = await server.newCoach();
    const { path } = await server.newClient({ coach });
    const body = { provider: 'Phone', records: [] };

    expect((await coach.request('POST', `${path}/imports`, body)).status).toBe(403);
    expect((await coach.request('PUT', `${path}/device-links/${randomUUID()}`, body)).status).toBe(403);
});
