import { randomUUID } from 'node:crypto';

import { addDays, WEEKDAYS } from '@damson/domain/dates';

import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const DAILY = { title: 'Protein at breakfast', kind: 'check', days: WEEKDAYS };
const WATER = { title: 'Water', kind: 'count', targetCount: 6, days: WEEKDAYS };

const withHabit = async body => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const id = randomUUID();
    const path = `${client.path}/habits/${id}`;
    await client.put(path, body);
    return {
        coach,
        client,
        id,
        path,
        set: (daysAgo, value = 1) => client.put(`${path}/entries/${addDays(TODAY, -daysAgo)}`, { value }),
        snapshot: () => client.get(`${client.path}/snapshot?parts=habits,habit-entries,badges`),
    };
};

test('day 7 ticked, unticked and ticked earns one badge, which outlasts a lapse', async () => {
    const { set, snapshot } = await withHabit(DAILY);
    await Promise.all([6, 5, 4, 3, 2, 1].map(daysAgo => set(daysAgo)));
    expect(await snapshot()).toMatchObject({ habits: [{ streak: 6 }], badges: [] });

    for (const value of [1, 0, 1]) {
        await set(0, value);
    }
    expect(await snapshot()).toMatchObject({ habits: [{ streak: 7 }], badges: [{ kind: 'streak_7' }] });

    server.setClock(`${addDays(TODAY, 3)}T12:00Z`);
    expect(await snapshot()).toMatchObject({
        habits: [{ streak: 0, longestStreak: 7 }],
        badges: [{ kind: 'streak_7' }],
    });
});

test('a long streak needs only recent entries, and follows a correction far back', async () => {
    const { set, snapshot } = await withHabit(DAILY);
    for (let daysAgo = 0; daysAgo < 101; daysAgo++) {
        await set(daysAgo);
    }
    const whole = await snapshot();
    expect(whole.habits[0].streak).toBe(101);
    expect(whole['habit-entries']).toHaveLength(35);
    expect(whole.badges).toHaveLength(3);

    await set(60, 0);
    expect((await snapshot()).habits[0]).toMatchObject({ streak: 60, longestStreak: 60 });
});

test('a new target applies from today', async () => {
    const { coach, path, set, snapshot } = await withHabit(WATER);
    await set(0, 6);
    server.setClock(`${addDays(TODAY, 1)}T12:00Z`);
    await set(-1, 6);

    expect(await coach.put(path, { ...WATER, targetCount: 8 })).toMatchObject({
        streak: 1,
        startDate: TODAY,
    });
    expect((await snapshot())['habit-entries'].map(entry => entry.done)).toEqual([true, false]);
});

test('days filled in before a habit was added stay done when its target changes that same day', async () => {
    const { client, path, set } = await withHabit(WATER);
    await Promise.all([set(2, 6), set(1, 6)]);

    expect((await client.put(path, { ...WATER, targetCount: 8 })).streak).toBe(2);
});

test('a retired habit keeps its history, and stays retired through an edit', async () => {
    const { client, path, set } = await withHabit(DAILY);
    await Promise.all([set(2), set(1)]);
    await client.put(path, { ...DAILY, active: false });

    expect(await client.put(path, { ...DAILY, title: 'Eggs' })).toMatchObject({
        active: false,
        longestStreak: 2,
    });
});

test('bad entries and habits are refused by name', async () => {
    const { coach, client, path } = await withHabit(DAILY);
    const refusedFields = async (...call) => Object.keys((await client.request('PUT', ...call)).body.fields);

    expect(await refusedFields(`${path}/entries/${addDays(TODAY, 1)}`, { value: 1 })).toEqual(['date']);
    expect(await refusedFields(`${path}/entries/${TODAY}`, { value: -1 })).toEqual(['value']);
    expect(await refusedFields(path, { ...DAILY, days: [] })).toEqual(['days']);
    expect(await refusedFields(path, { ...DAILY, kind: 'count' })).toEqual(['targetCount']);
    expect((await coach.request('PUT', `${path}/entries/${TODAY}`, { value: 1 })).status).toBe(403);
});
