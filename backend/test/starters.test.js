import { addStarterLibrary } from '../src/starters/addStarterLibrary.js';
import { testServer } from './support/testServer.js';

const server = testServer();

const libraryOf = async coach => {
    const { items: exercises } = await coach.get('/coach/exercises');
    const { items: plans } = await coach.get('/coach/plans');
    return { exercises, plans, byId: new Map(exercises.map(exercise => [exercise.id, exercise])) };
};

test('a new coach has 24 exercises and three plans', async () => {
    const { exercises, plans } = await libraryOf(await server.newCoach());

    expect(exercises).toHaveLength(24);
    expect(plans.map(plan => [plan.title, plan.weeks, plan.workouts.length]).sort()).toEqual([
        ['Gentle start', 4, 8],
        ['Gym strength', 8, 24],
        ['Strong foundations', 12, 36],
    ]);
});

test('every starter is accepted, unchanged, as an edit of her own', async () => {
    const coach = await server.newCoach();
    const { exercises, plans } = await libraryOf(coach);

    for (const exercise of exercises) {
        expect(await coach.put(`/coach/exercises/${exercise.id}`, exercise)).toEqual(exercise);
    }
    for (const plan of plans) {
        expect(await coach.put(`/coach/plans/${plan.id}`, plan)).toEqual(plan);
    }
});

test('plans time the timed exercises, and suggest a load only where there is one', async () => {
    const { plans, byId } = await libraryOf(await server.newCoach());

    for (const item of plans.flatMap(plan => plan.workouts).flatMap(workout => workout.items)) {
        const { name, type, loadKind } = byId.get(item.exerciseId);
        expect(item.seconds > 0, name).toBe(type === 'time');
        expect(item.suggestedKg > 0, name).toBe(loadKind !== 'bodyweight');
    }
});

test('every exercise of a plan asks more in the last week than in the first', async () => {
    const { plans } = await libraryOf(await server.newCoach());
    const workIn = (plan, week) =>
        plan.workouts
            .filter(workout => workout.week === week)
            .flatMap(workout => workout.items)
            .map(item => item.sets * (item.reps ?? item.seconds) * (item.suggestedKg ?? 1));

    for (const plan of plans) {
        const last = workIn(plan, plan.weeks);
        workIn(plan, 1).forEach((first, index) => expect(last[index]).toBeGreaterThan(first));
    }
});

test('most exercises have an easier alternative in her own library', async () => {
    const { exercises, byId } = await libraryOf(await server.newCoach());
    const withEasier = exercises.filter(exercise => exercise.easierId);

    expect(withEasier.length).toBeGreaterThan(15);
    for (const { id, name, easierId } of withEasier) {
        expect(byId.has(easierId), name).toBe(true);
        expect(easierId, name).not.toBe(id);
    }
});

test('her edits reach no other coach, and outlast a second delivery of the starters', async () => {
    const [coach, other] = [await server.newCoach(), await server.newCoach()];
    const [exercise] = (await libraryOf(coach)).exercises;

    await coach.put(`/coach/exercises/${exercise.id}`, { ...exercise, name: 'My own way' });
    await addStarterLibrary(server.app, coach.id);

    const { byId } = await libraryOf(coach);
    expect([byId.size, byId.get(exercise.id).name]).toEqual([24, 'My own way']);
    expect((await libraryOf(other)).exercises.map(({ name }) => name)).toContain(exercise.name);
});
