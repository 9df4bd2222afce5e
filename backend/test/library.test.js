import { randomUUID } from 'node:crypto';

import { assign, complete, newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

let coach;
let client;

beforeEach(async () => {
    coach = await server.newCoach();
    client = await server.newClient({ coach });
});

const newExercise = fields =>
    coach.put(`/coach/exercises/${randomUUID()}`, { name: 'Sofa squat', type: 'reps', ...fields });

const find = async (caller, path, id) => (await caller.get(path)).items.find(record => record.id === id);

describe('exercises', () => {
    test('a name and a type are enough, and a later save keeps what it leaves out', async () => {
        const exercise = await newExercise({ cues: ' Sit back. ' });
        expect(exercise).toMatchObject({
            videoPath: null,
            loadKind: 'single',
            easierId: null,
            archived: false,
        });

        await coach.put(`/coach/exercises/${exercise.id}`, { name: 'Chair squat', type: 'reps' });

        const { exercises } = await client.get(`${client.path}/snapshot?parts=exercises`);
        expect(exercises).toContainEqual({ ...exercise, name: 'Chair squat', cues: 'Sit back.' });
    });

    test('an exercise cannot be its own easier alternative', async () => {
        const exercise = await newExercise();
        const { status, body } = await coach.request('PUT', `/coach/exercises/${exercise.id}`, {
            ...exercise,
            easierId: exercise.id,
        });
        expect([status, Object.keys(body.fields)]).toEqual([400, ['easierId']]);
    });

    test('an unused exercise is deleted, and deleting it again changes nothing', async () => {
        const { id } = await newExercise();
        await coach.delete(`/coach/exercises/${id}`);
        await coach.delete(`/coach/exercises/${id}`);
        expect(await find(coach, '/coach/exercises', id)).toBeUndefined();
    });

    test.each(
        Object.entries({
            'was once in a plan': async exerciseId => {
                const plan = await newPlan(coach);
                plan.workouts[0].items[0].exerciseId = exerciseId;
                await coach.put(`/coach/plans/${plan.id}`, plan);
                await coach.delete(`/coach/plans/${plan.id}`);
            },
            'is an easier alternative': easierId => newExercise({ easierId }),
            'a client has logged': exerciseId => complete(client, { date: TODAY, items: [{ exerciseId }] }),
        }),
    )('deleting an exercise that %s archives it', async (how, use) => {
        const { id } = await newExercise();
        await use(id);

        await coach.delete(`/coach/exercises/${id}`);

        expect(await find(client, `${client.path}/exercises`, id)).toMatchObject({ archived: true });
    });

    test('with a new coach she keeps the exercises of her history, and no others of the old library', async () => {
        await assign(coach, client, await newPlan(coach), TODAY);
        const [{ items }] = await workoutsOf(client);
        const easier = await newExercise();
        await coach.put(`/coach/exercises/${items[0].exerciseId}`, {
            name: 'Box squat',
            type: 'reps',
            easierId: easier.id,
        });

        await client.delete('/me/coach');
        const nextCoach = await server.newCoach();
        await client.post('/me/coach', await nextCoach.get('/coach/invite'));

        const known = (await nextCoach.get(`${client.path}/exercises`)).items;
        const kept = known.filter(exercise => exercise.coachId === coach.id);
        expect(kept.map(exercise => exercise.name).sort()).toEqual(['Box squat', 'Sofa squat']);
    });
});

describe('plans', () => {
    test.each([
        ['weeks', plan => (plan.weeks = 53)],
        ['title', plan => (plan.title = '  ')],
        ['workouts.3.week', plan => (plan.weeks = 3)],
        ['workouts.1.id', plan => (plan.workouts[1].id = plan.workouts[0].id.toUpperCase())],
        ['workouts.0.dayOfWeek', plan => (plan.workouts[0].dayOfWeek = 0)],
        ['workouts.0.items', plan => (plan.workouts[0].items = [])],
        ['workouts.0.items.0.reps', plan => (plan.workouts[0].items[0].reps = null)],
        ['workouts.0', plan => (plan.workouts[0] = null)],
    ])('a bad %s is refused by name, and the stored plan stays', async (field, spoil) => {
        const plan = await newPlan(coach);
        const spoilt = structuredClone(plan);
        spoil(spoilt);

        const { status, body } = await coach.request('PUT', `/coach/plans/${plan.id}`, spoilt);

        expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
        expect(await find(coach, '/coach/plans', plan.id)).toEqual(plan);
    });

    test('a year of six workouts a week, each of twelve exercises with loads and notes, fits one request', async () => {
        const plan = await newPlan(coach, { weeks: 52, days: [1, 2, 3, 4, 5, 6] });
        const item = {
            ...plan.workouts[0].items[0],
            suggestedKg: 25 / 2.20462,
            note: 'Lower for three seconds, pause at the bottom, and stop two reps short.',
        };
        const workouts = plan.workouts.map(workout => ({ ...workout, items: Array(12).fill(item) }));

        await coach.put(`/coach/plans/${plan.id}`, { ...plan, workouts });

        expect((await find(coach, '/coach/plans', plan.id)).workouts).toEqual(workouts);
    });

    test('a plan counts its clients until their last day', async () => {
        const plan = await newPlan(coach, { weeks: 1 });
        await assign(coach, client, plan, TODAY);
        await assign(coach, await server.newClient({ coach }), plan, '2027-01-18');
        expect((await find(coach, '/coach/plans', plan.id)).clientCount).toBe(2);

        server.setClock('2027-01-18T12:00:00Z');
        expect((await find(coach, '/coach/plans', plan.id)).clientCount).toBe(1);
    });

    test('her workouts change only when the coach asks, and outlast the plan', async () => {
        const plan = await newPlan(coach, { weeks: 2 });
        await assign(coach, client, plan, TODAY);
        const titles = async () => (await workoutsOf(client)).map(workout => workout.title);
        plan.workouts[1].title = 'Heavier legs';

        await coach.put(`/coach/plans/${plan.id}`, plan);
        expect(await titles()).toEqual(['Legs', 'Legs']);

        await coach.put(`/coach/plans/${plan.id}`, { ...plan, updateUpcoming: true });
        await coach.delete(`/coach/plans/${plan.id}`);
        expect(await titles()).toEqual(['Legs', 'Heavier legs']);
    });
});
