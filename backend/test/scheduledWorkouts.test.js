import { assign, complete, newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const onPlan = async ({ timeZone, ...shape } = {}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach, timeZone });
    const plan = await newPlan(coach, shape);
    await assign(coach, client, plan, TODAY);
    const workouts = await workoutsOf(client);
    const pathOf = ({ id }) => `${client.path}/scheduled-workouts/${id}`;
    return { coach, client, plan, workouts, pathOf, first: workouts[0], path: pathOf(workouts[0]) };
};

test.each([
    ['Pacific/Auckland', '2027-01-11T10:59:00Z', 'scheduled'],
    ['Pacific/Auckland', '2027-01-11T11:00:00Z', 'missed'],
    ['Europe/Berlin', '2027-01-11T23:00:00Z', 'missed'],
    ['America/Los_Angeles', '2027-01-12T07:59:00Z', 'scheduled'],
])('in %s at %s, her coach sees the workout of 11 January as %s', async (timeZone, now, state) => {
    const { coach, client } = await onPlan({ timeZone });
    server.setClock(now);

    const { items } = await coach.get(`${client.path}/scheduled-workouts?from=${TODAY}&to=${TODAY}`);
    expect(items).toMatchObject([{ date: '2027-01-11', state }]);
});

test('the list comes a page at a time', async () => {
    const { client, workouts } = await onPlan();
    const first = await client.get(`${client.path}/scheduled-workouts?limit=3`);
    const second = await client.get(`${client.path}/scheduled-workouts?limit=3&cursor=${first.next}`);
    expect([...first.items, ...second.items].reverse()).toEqual(workouts);
});

test('a late change never undoes a completed workout', async () => {
    const { client, first, path } = await onPlan();
    const log = await complete(client, first);

    for (const state of ['in_progress', 'scheduled', 'skipped']) {
        expect(await client.patch(path, { state, date: '2027-01-13' })).toMatchObject({
            state: 'completed',
            date: TODAY,
            log: { id: log.id, date: TODAY, startedAt: log.startedAt, endedAt: log.endedAt },
        });
    }
});

test('each field is written only by its owner', async () => {
    const { coach, client, first, path } = await onPlan();
    const statusOf = async (caller, body) => (await caller.request('PATCH', path, body)).status;

    expect(await statusOf(client, { items: first.items })).toBe(403);
    expect(await statusOf(coach, { state: 'skipped' })).toBe(403);
    expect(await statusOf(coach, { date: '2027-01-12', reminderTime: '07:00' })).toBe(403);
    expect(await statusOf(client, { state: 'completed' })).toBe(400);
    expect(await client.patch(path, {})).toEqual(first);
});

test('moving a skipped or missed workout puts it back on', async () => {
    const { coach, client, path } = await onPlan();
    await client.patch(path, { state: 'skipped' });
    expect(await coach.patch(path, { date: '2027-01-12' })).toMatchObject({ state: 'scheduled' });

    server.setClock('2027-01-14T12:00:00Z');
    expect(await client.patch(path, {})).toMatchObject({ state: 'missed' });
    expect(await client.patch(path, { date: '2027-01-15' })).toMatchObject({ state: 'scheduled' });
});

test('a plan lasts until a workout that was moved beyond its end', async () => {
    const { client, path } = await onPlan({ weeks: 1 });
    const endDate = async () => (await client.get(`${client.path}/assignments`)).items[0].endDate;

    await client.patch(path, { date: '2027-01-20' });
    expect(await endDate()).toBe('2027-01-20');
    await client.patch(path, { date: '2027-01-12' });
    expect(await endDate()).toBe('2027-01-17');
});

test('a time of its own turns a reminder back on', async () => {
    const { client, path } = await onPlan();
    await client.patch(path, { reminderOff: true });
    expect(await client.patch(path, { reminderTime: '07:30' })).toMatchObject({
        reminderTime: '07:30',
        reminderOff: false,
    });
});

test('her change to a workout that has since been replaced is let go', async () => {
    const { coach, client, plan, path } = await onPlan();
    await assign(coach, client, plan, TODAY);

    expect((await client.request('PATCH', path, { state: 'in_progress' })).status).toBe(204);
    expect((await coach.request('PATCH', path, { date: TODAY })).status).toBe(404);
});

describe('tailoring', () => {
    const targetsOf = async client =>
        (await workoutsOf(client)).map(({ items: [item] }) => `${item.sets}×${item.reps}`);

    test('this once changes one workout', async () => {
        const { coach, client, first, path } = await onPlan({ weeks: 2 });
        const tailored = await coach.patch(path, { items: [{ ...first.items[0], sets: 2 }] });

        expect(tailored.tailored).toBe(true);
        expect(await targetsOf(client)).toEqual(['2×8', '3×9']);
    });

    test('from now on reaches its unstarted repeats, and keeps their progression', async () => {
        const { coach, client, workouts, pathOf } = await onPlan({ days: [1, 4] });
        await client.patch(pathOf(workouts[4]), { state: 'in_progress' });

        await coach.patch(pathOf(workouts[2]), {
            items: [{ ...workouts[2].items[0], sets: 2 }],
            fromNowOn: true,
        });
        expect(await targetsOf(client)).toEqual(['3×8', '3×8', '2×9', '3×9', '3×10', '3×10', '2×11', '3×11']);
    });

    test('is refused once she has started', async () => {
        const { coach, client, first, path } = await onPlan();
        await client.patch(path, { state: 'in_progress' });
        expect((await coach.request('PATCH', path, { items: first.items })).body.code).toBe(
            'already_started',
        );
    });
});
