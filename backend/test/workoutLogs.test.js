import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';

import { eraseDeletedAccounts } from '../src/jobs/eraseDeletedAccounts.js';
import { assign, complete, newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';
import { itemsOf, logOn, newExercise, saveLog, setsOf } from './support/training.js';

const server = testServer();
let coach, client, press;

beforeAll(async () => {
    coach = await server.newCoach();
    press = await newExercise(coach, 'Press');
});

beforeEach(async () => {
    client = await server.newClient({ coach });
});

const attempt = (log, as = client) => as.request('PUT', `${client.path}/workout-logs/${randomUUID()}`, log);

const firstWorkout = async (startDate = TODAY) => {
    await assign(coach, client, await newPlan(coach), startDate);
    return (await workoutsOf(client))[0];
};

test('a log completes its workout and takes its plan, and deleting it reopens the workout', async () => {
    const workout = await firstWorkout();
    const log = await complete(client, workout);

    expect(log).toMatchObject({ title: 'Legs', date: TODAY, source: 'app', planned: workout.items });
    expect((await workoutsOf(client))[0].state).toBe('completed');

    await client.delete(`${client.path}/workout-logs/${log.id}`);
    await client.delete(`${client.path}/workout-logs/${log.id}`);
    expect((await workoutsOf(client))[0].state).toBe('scheduled');
    expect(await itemsOf(client, 'badges')).toEqual([]);
});

test('a workout with two logs stays completed until both are gone', async () => {
    const workout = await firstWorkout();
    const [first] = [await complete(client, workout), await complete(client, workout, { source: 'watch' })];

    await client.delete(`${client.path}/workout-logs/${first.id}`);
    expect((await workoutsOf(client))[0].state).toBe('completed');
});

test('a workout finished at 19:00 and sent next day is completed on its own day', async () => {
    const workout = await firstWorkout();
    server.setClock(`${addDays(TODAY, 1)}T08:00:00Z`);
    expect((await workoutsOf(client))[0].state).toBe('missed');

    const log = await complete(client, workout, {
        startedAt: `${TODAY}T18:20:00Z`,
        endedAt: `${TODAY}T19:00:00Z`,
    });
    expect(log.date).toBe(TODAY);
    expect((await workoutsOf(client))[0]).toMatchObject({ state: 'completed', date: TODAY });
});

test('a morning in Auckland is saved on her day, and stays there when she corrects it abroad', async () => {
    server.setClock('2027-01-11T20:00:00Z');
    await client.patch('/me', { timeZone: 'Pacific/Auckland' });
    const body = { startedAt: '2027-01-12T08:00:00+13:00', endedAt: '2027-01-12T08:40:00+13:00', sets: [] };
    const { id, date } = await saveLog(client, body);
    expect(date).toBe('2027-01-12');

    await client.patch('/me', { timeZone: 'America/Los_Angeles' });
    expect((await saveLog(client, { ...body, note: 'Jet lag' }, id)).date).toBe(date);
    expect((await saveLog(client, { ...body, date }, id)).date).toBe(date);
});

test('a log is kept when its workout was removed and its coach replaced while she was offline', async () => {
    const workout = await firstWorkout();
    await client.delete('/me/coach');
    await client.post('/me/coach', await (await server.newCoach()).get('/coach/invite'));

    const log = await complete(client, workout);
    expect(log.sets).toHaveLength(1);
    expect((await itemsOf(client, 'exercises')).map(({ id }) => id)).toContain(log.sets[0].exerciseId);
    expect((await attempt(logOn(TODAY, setsOf(press, 10, 8)))).status).toBe(404);
});

test.each([
    ['she was removed from the roster', former => former.delete(`/coach/clients/${client.id}`)],
    [
        'her coach’s account was erased',
        former => former.delete('/me').then(() => eraseDeletedAccounts(server.app)),
    ],
])('an unsent log keeps its exercises’ names after they left her plan and %s', async (name, endLink) => {
    const former = await server.newCoach();
    await client.post('/me/coach', await former.get('/coach/invite'));
    await assign(former, client, await newPlan(former), TODAY);
    const [{ id: scheduledWorkoutId, items }] = await workoutsOf(client);
    const easiest = await newExercise(former, 'Sit to stand');
    const easier = await newExercise(former, 'Sofa squat', { easierId: easiest.id });
    const offerInstead = easierId =>
        former.put(`/coach/exercises/${items[0].exerciseId}`, { name: 'Box squat', type: 'reps', easierId });
    const planned = await offerInstead(easier.id);

    await offerInstead(null);
    await assign(former, client, await newPlan(former), TODAY);
    await former.delete(`/coach/exercises/${planned.id}`);
    await endLink(former);

    const done = [planned, easier, easiest];
    const sets = done.flatMap(exercise => setsOf(exercise, 10, 8));
    expect(await saveLog(client, logOn(TODAY, sets, { scheduledWorkoutId }))).toMatchObject({ sets });
    expect(await itemsOf(client, 'exercises')).toEqual(
        expect.arrayContaining(done.map(({ id, name }) => expect.objectContaining({ id, name }))),
    );
});

test('a replay changes nothing, and a correction keeps what it leaves out', async () => {
    const log = await saveLog(client, logOn(TODAY, setsOf(press, 10, 8), { source: 'watch', effort: 2 }));
    const before = await client.get(`${client.path}/snapshot?parts=workout-logs,personal-bests,badges`);

    expect(await saveLog(client, logOn(TODAY, setsOf(press, 10, 8)), log.id)).toEqual(log);
    expect(await client.get(`${client.path}/snapshot?parts=workout-logs,personal-bests,badges`)).toEqual(
        before,
    );
});

test.each([
    ['sets.0.weightKg', () => logOn(TODAY, setsOf(press, 500.1, 8))],
    ['sets.0.reps', () => logOn(TODAY, setsOf(press, 10, 8.5))],
    ['sets.0.reps', () => logOn(TODAY, setsOf(press, null, null))],
    ['sets', () => logOn(TODAY, Array(301).fill(setsOf(press, 10, 8)[0]))],
    ['startedAt', () => logOn(addDays(TODAY, 1), [])],
    ['endedAt', () => logOn(TODAY, [], { endedAt: `${TODAY}T06:00:00Z` })],
    ['date', () => logOn(TODAY, [], { date: '2026-01-01' })],
    ['date', () => logOn(TODAY, [], { date: addDays(TODAY, 1) })],
])('a bad %s is refused by name', async (field, log) => {
    const { status, body } = await attempt(log());
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('only she writes a log, and only her coach marks its pain as seen, until she says more', async () => {
    const report = logOn(TODAY, [], { pain: true, note: 'Left knee' });
    const { id } = await saveLog(client, report);
    const path = `${client.path}/workout-logs/${id}`;

    expect((await attempt(report, coach)).status).toBe(403);
    expect((await coach.request('DELETE', path)).status).toBe(403);
    expect((await client.request('PATCH', path, { painSeen: true })).status).toBe(403);

    const { painSeenAt } = await coach.patch(path, { painSeen: true });
    expect(painSeenAt).toBe(server.app.now().toISOString());
    expect((await saveLog(client, report, id)).painSeenAt).toBe(painSeenAt);
    expect((await saveLog(client, { ...report, note: 'Now swollen' }, id)).painSeenAt).toBeNull();
});

test('logs are listed by page and by exercise, and the snapshot keeps the last of each exercise', async () => {
    const row = await newExercise(coach, 'Row');
    const logs = [];
    for (const [daysAgo, exercise] of [
        [1, press],
        [60, press],
        [90, row],
        [120, row],
    ]) {
        logs.push(await saveLog(client, logOn(addDays(TODAY, -daysAgo), setsOf(exercise, 10, 8))));
    }

    const { items, next } = await coach.get(`${client.path}/workout-logs?limit=3`);
    expect([...items, ...(await itemsOf(client, `workout-logs?cursor=${next}`))]).toEqual(logs);
    expect(await itemsOf(client, `workout-logs?exerciseId=${row.id}`)).toEqual(logs.slice(2));
    expect(await itemsOf(client, `workout-logs?exerciseId=${row.id}&from=${logs[2].date}`)).toEqual([
        logs[2],
    ]);

    const snapshot = await client.get(`${client.path}/snapshot`);
    expect(new Set(snapshot['workout-logs'])).toEqual(new Set([logs[0], logs[2]]));
});

test('the logs of an exercise can be cut down to its own sets', async () => {
    const row = await newExercise(coach, 'Row');
    const log = await saveLog(client, logOn(TODAY, [...setsOf(press, 10, 8), ...setsOf(row, 12, 8, 7)]));

    expect(await itemsOf(client, `workout-logs?exerciseId=${row.id}`)).toEqual([log]);
    expect(await itemsOf(client, `workout-logs?exerciseId=${row.id}&detail=exercise`)).toEqual([
        { ...log, sets: log.sets.slice(1) },
    ]);
});

test.each([12, 32])('%i workouts saved at the same moment are all stored, with their bests', async count => {
    const days = Array.from({ length: count }, (_, index) => addDays(TODAY, index - count));
    await Promise.all(days.map((day, index) => saveLog(client, logOn(day, setsOf(press, 10 + index, 8)))));

    expect(await itemsOf(client, 'workout-logs')).toHaveLength(count);
    expect(await itemsOf(client, 'badges')).toHaveLength(count);
    expect(await itemsOf(client, 'personal-bests')).toContainEqual(
        expect.objectContaining({ metric: 'max_weight', value: 9 + count, previousValue: 8 + count }),
    );
});
