import { randomUUID } from 'node:crypto';

import { weekdayOf } from '@damson/domain/dates';

import { assign, complete, newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';
import { itemsOf } from './support/training.js';

const server = testServer();

const onPlan = async ({ startDate = TODAY, timeZone, ...shape } = {}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach, timeZone });
    const plan = await newPlan(coach, shape);
    const assignment = await assign(coach, client, plan, startDate);
    const path = `${client.path}/assignments/${assignment.id}`;
    return { coach, client, plan, assignment, path, workouts: await workoutsOf(client) };
};

const calendarOf = async client =>
    (await workoutsOf(client)).map(({ date, state }) => `${date.slice(5)} ${state}`);
const assignmentsOf = client => itemsOf(client, 'assignments');

describe('assigning', () => {
    test('places a copy of each workout, and a replay adds nothing', async () => {
        const { coach, client, plan, assignment, path, workouts } = await onPlan();

        expect(assignment).toMatchObject({ status: 'active', endDate: '2027-02-07', totalCount: 4 });
        expect(workouts.map(({ date }) => date.slice(5))).toEqual(['01-11', '01-18', '01-25', '02-01']);
        expect(await coach.put(path, { planId: plan.id, startDate: TODAY })).toEqual(assignment);
        expect(await workoutsOf(client)).toEqual(workouts);
    });

    test('keeps a New York plan on Mondays across the change of the clocks', async () => {
        const { workouts } = await onPlan({ startDate: '2027-11-01', timeZone: 'America/New_York' });
        expect(workouts.map(({ date }) => weekdayOf(date))).toEqual([1, 1, 1, 1]);
    });

    test('is for her coach alone', async () => {
        const { client, plan, path } = await onPlan();
        const body = { planId: plan.id, startDate: TODAY, status: 'paused' };
        for (const method of ['PUT', 'PATCH', 'DELETE']) {
            expect((await client.request(method, path, body)).status).toBe(403);
        }
    });

    test("refuses another coach's plan, and a new start date for an existing assignment", async () => {
        const { coach, client, plan, path } = await onPlan();
        const theirs = { planId: (await newPlan(await server.newCoach())).id, startDate: TODAY };

        expect(
            (await coach.request('PUT', `${client.path}/assignments/${randomUUID()}`, theirs)).status,
        ).toBe(404);
        const { body } = await coach.request('PUT', path, { planId: plan.id, startDate: '2027-02-01' });
        expect(body.fields).toHaveProperty('startDate');
    });

    test('several plans at the same moment leave one of them active', async () => {
        const { coach, client, plan } = await onPlan();
        await Promise.all(Array.from({ length: 12 }, () => assign(coach, client, plan, TODAY)));

        expect((await assignmentsOf(client)).filter(({ status }) => status === 'active')).toHaveLength(1);
        expect(await workoutsOf(client)).toHaveLength(4);
    });

    test('is done after its last day, with its counts', async () => {
        const { client, workouts } = await onPlan();
        await complete(client, workouts[0]);

        server.setClock('2027-02-07T23:59:00Z');
        expect(await assignmentsOf(client)).toMatchObject([{ status: 'active' }]);
        server.setClock('2027-02-08T00:00:00Z');
        expect(await assignmentsOf(client)).toMatchObject([
            { status: 'done', completedCount: 1, totalCount: 4 },
        ]);
    });
});

describe('replacing', () => {
    test('keeps what is past or started, and a replay does not bring the old plan back', async () => {
        const { coach, client, plan, path, workouts } = await onPlan({ startDate: '2027-01-04' });
        await client.patch(`${client.path}/scheduled-workouts/${workouts[1].id}`, { state: 'in_progress' });

        await assign(coach, client, await newPlan(coach, { weeks: 1, days: [3] }), TODAY);
        await coach.put(path, { planId: plan.id, startDate: '2027-01-04', status: 'active' });

        expect(await calendarOf(client)).toEqual(['01-04 missed', '01-11 in_progress', '01-13 scheduled']);
        expect((await assignmentsOf(client)).map(({ status }) => status)).toEqual(['active', 'done']);
    });

    test('from a later day lets her see out the days before it', async () => {
        const { coach, client } = await onPlan({ days: [1, 4] });
        await assign(coach, client, await newPlan(coach, { weeks: 1, days: [2] }), '2027-01-18');
        expect(await calendarOf(client)).toEqual(['01-11 scheduled', '01-14 scheduled', '01-19 scheduled']);
    });

    test('from a later day, and then ended, still lets her see out the days before it', async () => {
        const { coach, client, plan } = await onPlan();
        const next = await assign(coach, client, plan, '2027-01-25');
        await coach.patch(`${client.path}/assignments/${next.id}`, { status: 'done' });

        expect(await calendarOf(client)).toEqual(['01-11 scheduled', '01-18 scheduled']);
    });

    test('leaves nothing of the old plan to be missed once the new one is paused', async () => {
        const { coach, client, workouts } = await onPlan();
        const next = await assign(coach, client, await newPlan(coach, { weeks: 1 }), '2027-01-18');
        await client.patch(`${client.path}/scheduled-workouts/${workouts[0].id}`, { date: '2027-01-21' });

        server.setClock('2027-01-18T12:00:00Z');
        await coach.patch(`${client.path}/assignments/${next.id}`, { status: 'paused' });
        expect(await calendarOf(client)).toEqual(['01-18 scheduled']);
    });

    test('a paused plan turns none of its held workouts into missed ones', async () => {
        const { coach, client, path } = await onPlan();
        await coach.patch(path, { status: 'paused' });
        server.setClock('2027-01-27T12:00:00Z');

        await assign(coach, client, await newPlan(coach, { weeks: 1 }), '2027-02-01');
        expect(await calendarOf(client)).toEqual(['02-01 scheduled']);
    });
});

test('nothing is missed in a pause, and resuming moves what remains by whole weeks, once', async () => {
    const { coach, client, path } = await onPlan({ startDate: '2027-01-04' });
    await coach.patch(path, { status: 'paused' });

    server.setClock('2027-02-10T12:00:00Z');
    expect(await coach.patch(path, { status: 'paused' })).toMatchObject({
        status: 'paused',
        pausedOn: TODAY,
    });
    expect(await calendarOf(client)).toEqual([
        '01-04 missed',
        '01-11 scheduled',
        '01-18 scheduled',
        '01-25 scheduled',
    ]);

    await coach.patch(path, { status: 'active' });
    expect(await coach.patch(path, { status: 'active' })).toMatchObject({
        status: 'active',
        endDate: '2027-03-07',
    });
    expect(await calendarOf(client)).toEqual([
        '01-04 missed',
        '02-15 scheduled',
        '02-22 scheduled',
        '03-01 scheduled',
    ]);
});

test('ending a plan keeps its past, and deleting it keeps her logs', async () => {
    const { coach, client, path, workouts } = await onPlan({ startDate: '2027-01-04' });
    await complete(client, workouts[0]);

    await coach.patch(path, { status: 'done' });
    expect(await calendarOf(client)).toEqual(['01-04 completed']);

    await coach.delete(path);
    await coach.delete(path);
    expect(await calendarOf(client)).toEqual([]);
    expect((await client.get(`${client.path}/workout-logs`)).items).toHaveLength(1);
});

test('an edited plan reaches only upcoming, unstarted, untailored workouts, and only on request', async () => {
    const { coach, client, plan, workouts } = await onPlan({ startDate: '2027-01-04', weeks: 5 });
    const [, started, tailored, moved] = workouts.map(({ id }) => `${client.path}/scheduled-workouts/${id}`);
    await client.patch(started, { state: 'in_progress' });
    await coach.patch(tailored, { items: workouts[0].items });
    await client.patch(moved, { date: '2027-01-27', reminderTime: '07:00' });
    const edited = {
        title: 'Shorter',
        weeks: 4,
        workouts: plan.workouts.slice(0, 4).map(workout => ({ ...workout, title: 'New' })),
    };

    await coach.put(`/coach/plans/${plan.id}`, edited);
    expect((await workoutsOf(client)).map(({ title }) => title)).toEqual(Array(5).fill('Legs'));

    await coach.put(`/coach/plans/${plan.id}`, { ...edited, updateUpcoming: true });
    const updated = await workoutsOf(client);
    expect(updated.map(({ title }) => title)).toEqual(['Legs', 'Legs', 'Legs', 'New']);
    expect(updated[3]).toMatchObject({ id: workouts[3].id, date: '2027-01-27', reminderTime: '07:00' });
    expect(await assignmentsOf(client)).toMatchObject([{ title: 'Shorter', endDate: '2027-01-31' }]);
});

test('one edit of a plan reaches each of its clients on her own dates', async () => {
    const coach = await server.newCoach();
    const [early, late] = [await server.newClient({ coach }), await server.newClient({ coach })];
    const plan = await newPlan(coach, { weeks: 2 });
    await assign(coach, early, plan, '2027-01-04');
    await assign(coach, late, plan, '2027-01-18');
    const [, last] = await workoutsOf(late);
    await late.patch(`${late.path}/scheduled-workouts/${last.id}`, { date: '2027-02-20' });
    const { workouts } = await newPlan(coach, { weeks: 3 });
    const { exerciseId } = workouts[0].items[0];

    await coach.put(`/coach/plans/${plan.id}`, { title: 'Longer', weeks: 3, workouts, updateUpcoming: true });

    const daysOfNewExercise = async client =>
        (await workoutsOf(client))
            .filter(({ items }) => items[0].exerciseId === exerciseId)
            .map(({ date }) => date);
    expect(await daysOfNewExercise(early)).toEqual(['2027-01-11', '2027-01-18']);
    expect(await daysOfNewExercise(late)).toEqual(['2027-01-18', '2027-02-01', '2027-02-20']);
    expect(await assignmentsOf(early)).toMatchObject([{ title: 'Longer', endDate: '2027-01-24' }]);
    expect(await assignmentsOf(late)).toMatchObject([{ title: 'Longer', endDate: '2027-02-20' }]);
    for (const client of [early, late]) {
        await client.delete('/me/coach');
        expect((await client.get(`${client.path}/exercises`)).items.map(({ id }) => id)).toContain(
            exerciseId,
        );
    }
});

test('the snapshot holds all of her latest plan however old it is, and none long before it', async () => {
    server.setClock('2026-01-05T12:00:00Z');
    const { coach, client, plan } = await onPlan({ startDate: '2026-01-05' });
    server.setClock('2026-06-01T12:00:00Z');
    const latest = await assign(coach, client, plan, '2026-06-01');

    server.setClock('2026-06-30T12:00:00Z');
    await client.get('/me');
    server.setClock('2026-09-01T12:00:00Z');
    const snapshot = await client.get(`${client.path}/snapshot?parts=assignments,scheduled-workouts`);

    expect(snapshot.assignments).toMatchObject([{ id: latest.id, status: 'done' }]);
    expect(snapshot['scheduled-workouts'].map(({ assignmentId }) => assignmentId)).toEqual(
        Array(4).fill(latest.id),
    );
});
