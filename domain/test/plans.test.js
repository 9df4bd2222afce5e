import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import {
    copyWorkout,
    duplicatePlan,
    firstTargetFor,
    repeatWeek,
    swapExercise,
    trimPlan,
    workoutsInWeek,
} from '../src/plans.js';
import { planInput } from '../src/schemas/plans.js';
import { typedWorkoutItem } from '../src/schemas/workoutItems.js';

const SQUAT = { id: randomUUID(), type: 'reps' };

const workoutOn = (week, dayOfWeek, title) => ({
    id: randomUUID(),
    week,
    dayOfWeek,
    title,
    items: [firstTargetFor(SQUAT)],
});

const planOf = workouts => ({ title: 'Spring', weeks: 6, workouts });

const from1To = max => fc.integer({ min: 1, max });

const anyPlan = fc
    .array(fc.tuple(from1To(6), from1To(7), fc.constantFrom('Legs', 'Core', 'Walk')), {
        maxLength: 40,
        size: 'max',
    })
    .map(places => planOf(places.map(place => workoutOn(...place))));

const contentOf = (plan, number) => workoutsInWeek(plan, number).map(({ id, week, ...content }) => content);

test('repeating a week fills just the weeks asked for, gives a valid plan, and changes nothing the second time', () => {
    fc.assert(
        fc.property(anyPlan, from1To(6), from1To(12), (plan, week, count) => {
            const span = { week, until: week + count };
            const repeated = repeatWeek(plan, span, randomUUID);

            for (let number = 1; number <= repeated.weeks; number++) {
                const isFilled = number > week && number <= span.until;
                expect(contentOf(repeated, number)).toEqual(contentOf(plan, isFilled ? week : number));
            }
            expect(planInput.safeParse(repeated).error).toBeUndefined();
            expect(repeatWeek(repeated, span, randomUUID)).toEqual(repeated);
        }),
        { seed: 12 },
    );
});

test('a repeated workout keeps the id of the one it replaces, also when moved or renamed', () => {
    const [legs, core] = [workoutOn(2, 1, 'Legs'), workoutOn(2, 5, 'Core')];
    const plan = planOf([
        workoutOn(1, 1, 'Walk'),
        workoutOn(1, 2, 'Legs'),
        workoutOn(1, 5, 'Balance'),
        legs,
        core,
    ]);

    const second = workoutsInWeek(
        repeatWeek(plan, { week: 1, until: 2 }, () => 'new'),
        2,
    );

    expect(second.map(workout => workout.id)).toEqual(['new', legs.id, core.id]);
});

test('copies and duplicates share no id with their originals', () => {
    const legs = workoutOn(1, 1, 'Legs');
    const plan = copyWorkout(planOf([legs]), legs, { week: 2, days: [5, 3] }, randomUUID);
    const duplicate = duplicatePlan(plan, 'Summer', randomUUID);

    expect(duplicate.workouts.map(({ week, dayOfWeek }) => `${week}/${dayOfWeek}`)).toEqual([
        '1/1',
        '2/3',
        '2/5',
    ]);
    expect(new Set([...plan.workouts, ...duplicate.workouts].map(workout => workout.id)).size).toBe(6);
});

test('a shortened plan is saved without the weeks that were cut', () => {
    const plan = { ...planOf([workoutOn(3, 1, 'Core'), workoutOn(2, 1, 'Legs')]), weeks: 2 };
    expect(trimPlan(plan).workouts).toEqual([plan.workouts[1]]);
});

test('a swap keeps the amounts that still apply, and never the load', () => {
    const item = {
        exerciseId: 'deadlift',
        sets: 4,
        reps: 6,
        restSec: 90,
        suggestedKg: 40,
        note: 'Flat back',
    };

    expect(swapExercise(item, SQUAT)).toEqual({ exerciseId: SQUAT.id, sets: 4, reps: 6, restSec: 90 });
    expect(swapExercise(item, { id: 'plank', type: 'time' })).toEqual({
        exerciseId: 'plank',
        sets: 4,
        seconds: 30,
        restSec: 90,
    });
});

test('a timed target ignores whatever was left in the reps field', () => {
    const typed = {
        type: 'time',
        sets: ' 2',
        reps: '12abc',
        seconds: '1,200',
        restSec: '0',
        suggestedKg: '',
        note: '',
    };
    expect(typedWorkoutItem('metric').parse(typed)).toEqual({
        type: 'time',
        sets: 2,
        seconds: 1200,
        restSec: 0,
        suggestedKg: null,
        note: '',
    });
});
