import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';

import { dailyStats } from '../src/db/schema/devices.js';
import { workoutLogs } from '../src/db/schema/training.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const LOSE_TEN = { metric: 'weight', startValue: 80, targetValue: 70 };

const withGoal = async (fields = LOSE_TEN) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const path = `${client.path}/goals/${randomUUID()}`;
    return {
        client,
        path,
        created: await coach.put(path, fields),
        goal: async () => (await client.get(`${client.path}/goals`)).items[0],
        weigh: (value, date = TODAY, id = randomUUID()) =>
            client.put(`${client.path}/measurements/${id}`, { site: 'weight', date, value }),
    };
};

const moveOn = days => {
    server.setClock(`${addDays(TODAY, days)}T12:00:00Z`);
    return addDays(TODAY, days);
};

test('a weight goal starts at nothing, and follows her latest reading however old', async () => {
    const { created, goal, weigh } = await withGoal();
    expect(created).toMatchObject({ status: 'active', progress: 0, currentValue: null, dueDate: null });

    await weigh(75, '2026-01-05');
    await weigh(79, '2025-06-01');
    expect(await goal()).toMatchObject({ status: 'active', progress: 50, currentValue: 75 });
});

test('an achieved goal outlasts a later gain, until the reading that achieved it is corrected', async () => {
    const { goal, weigh } = await withGoal();
    const { id } = await weigh(69.5);

    for (const days of [1, 45, 90]) {
        await weigh(73, moveOn(days));
        expect(await goal()).toMatchObject({ status: 'achieved', progress: 100, achievedOn: TODAY });
    }
    await weigh(79.5, TODAY, id);
    expect(await goal()).toMatchObject({ status: 'active', progress: 70, achievedOn: null });
});

test('deleting the reading that achieved a goal takes it back', async () => {
    const { client, goal, weigh } = await withGoal();
    const { id } = await weigh(70, addDays(TODAY, -1));
    await weigh(72);
    expect((await goal()).status).toBe('achieved');

    await client.delete(`${client.path}/measurements/${id}`);
    expect(await goal()).toMatchObject({ status: 'active', progress: 80 });
});

test('an import does not achieve a goal on a day that has her own reading', async () => {
    const { client, goal, weigh } = await withGoal();
    await weigh(71);
    await client.put(`${client.path}/measurements/${randomUUID()}`, {
        site: 'weight',
        date: TODAY,
        value: 69,
        source: 'import',
    });
    expect(await goal()).toMatchObject({ status: 'active', progress: 90 });
});

test('a replay keeps the celebration, and a new target starts the goal afresh', async () => {
    const { client, path, weigh } = await withGoal();
    await weigh(70);
    const celebrated = await client.patch(path, { celebratedOn: TODAY });

    expect(await client.put(path, LOSE_TEN)).toEqual(celebrated);
    expect(await client.put(path, { ...LOSE_TEN, targetValue: 60 })).toMatchObject({
        status: 'active',
        progress: 50,
        celebratedOn: null,
    });
});

test('an abandoned goal stays so through an edit and a reading at its target', async () => {
    const { client, path, weigh } = await withGoal();
    await client.patch(path, { status: 'abandoned' });
    await weigh(70);
    expect(await client.put(path, { ...LOSE_TEN, dueDate: '2027-06-01' })).toMatchObject({
        status: 'abandoned',
        dueDate: '2027-06-01',
    });
});

test('a logged workout and the import of it are one workout of her week', async () => {
    const { client, goal } = await withGoal({ metric: 'workouts_per_week', startValue: 0, targetValue: 4 });
    const log = (date, from, to, source) => ({
        clientId: client.id,
        date,
        source,
        sets: [],
        startedAt: `${date}T${from}:00Z`,
        endedAt: `${date}T${to}:00Z`,
    });
    await server.app.db
        .insert(workoutLogs)
        .values([
            log(addDays(TODAY, -1), '08:00', '08:40', 'app'),
            log(TODAY, '08:00', '08:40', 'app'),
            log(TODAY, '08:01', '08:39', 'import'),
        ]);
    expect(await goal()).toMatchObject({ currentValue: 1, progress: 25 });
});

test('a steps goal averages full days, each by its higher source', async () => {
    const { client, goal } = await withGoal({ metric: 'steps', startValue: 4000, targetValue: 10_000 });
    const stat = (daysAgo, steps, source) => ({
        clientId: client.id,
        date: addDays(TODAY, -daysAgo),
        steps,
        source,
    });
    await server.app.db
        .insert(dailyStats)
        .values([
            stat(0, 300, 'Watch'),
            stat(1, 6500, 'Watch'),
            stat(1, 6000, 'Phone'),
            stat(3, 7500, 'Phone'),
        ]);
    expect(await goal()).toMatchObject({ currentValue: 7000, progress: 50 });
});

test('a custom goal follows the number typed, and keeps the day it was reached', async () => {
    const { client, path, goal } = await withGoal({ metric: 'custom', startValue: 0, targetValue: 10 });
    expect((await client.patch(path, { currentValue: 4 })).progress).toBe(40);

    await client.patch(path, { currentValue: 10 });
    moveOn(3);
    expect(await goal()).toMatchObject({ status: 'achieved', achievedOn: TODAY });
});

test.each([
    [{ targetValue: 80 }, 'Choose a target that differs from the start.'],
    [{ targetValue: 0 }, 'Enter a number above 0, up to 500 kg.'],
    [{ metric: 'steps', targetValue: 8000.5 }, 'Enter a whole number from 0 to 100,000.'],
])('a goal with %j is refused', async (fields, targetValue) => {
    const { client, path } = await withGoal();
    expect(await client.request('PUT', path, { ...LOSE_TEN, ...fields })).toMatchObject({
        status: 400,
        body: { fields: { targetValue } },
    });
});
