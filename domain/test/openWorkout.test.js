import fc from 'fast-check';

import * as open from '../src/openWorkout.js';
import { workoutLogInput } from '../src/schemas/workoutLogs.js';
import { addSeconds, plannedAgainstDone } from '../src/workoutLogs.js';

const [SQUAT, BOX_SQUAT, PLANK, WORKOUT] = [1, 2, 3, 4].map(
    number => `00000000-0000-4000-8000-00000000000${number}`,
);
const at = seconds => addSeconds('2027-01-11T23:50:00Z', seconds);
const items = [
    { exerciseId: SQUAT, sets: 2, reps: 10, restSec: 90, suggestedKg: 8 },
    { exerciseId: PLANK, sets: 1, seconds: 30, restSec: 45 },
    { exerciseId: SQUAT, sets: 1, reps: 15, restSec: 60 },
];
const fresh = open.startWorkout(
    { id: WORKOUT, title: 'Legs', items },
    { id: 'log', today: '2027-01-11', now: at(0) },
);
const lift = (workout, seconds = 60) => open.logSet(workout, { weightKg: 12, reps: 9 }, at(seconds));
const propose = (workout, context) =>
    open.proposeSet(open.currentStep(workout), { units: 'metric', ...context });

test('a set has the plan’s reps, and her previous weight, else last time’s, else the suggested one', () => {
    const lastTime = { sets: [{ weightKg: 10, reps: 12 }] };

    expect(propose(lift(fresh), { lastTime })).toEqual({ weightKg: 12, reps: 10, seconds: null });
    expect(propose(fresh, { lastTime }).weightKg).toBe(10);
    expect(propose(fresh).weightKg).toBe(8);
    expect(propose(fresh, { exercise: { loadKind: 'bodyweight' } }).weightKg).toBeNull();
    expect(propose(open.aimFor(fresh, { weightKg: 11, reps: 13 }), { lastTime })).toMatchObject({
        weightKg: 11,
        reps: 13,
    });
});

test('an easier alternative does not inherit the weight, and is counted in its own way', () => {
    const swapped = open.swapExercise(lift(fresh), BOX_SQUAT);
    expect(propose(swapped, { exercise: { type: 'time' } })).toEqual({
        weightKg: null,
        reps: null,
        seconds: 30,
    });
});

test('a rest is an end time that she can extend, and none follows the last set', () => {
    expect(lift(fresh).restEndsAt).toBe(at(150));
    expect(open.extendRest(lift(fresh))).toMatchObject({ restEndsAt: at(165), restSec: 105 });
    expect(lift(lift(lift(lift(fresh)))).restEndsAt).toBeNull();
});

test('finishing an exercise moves on, and comes back to one that she jumped over', () => {
    expect(lift(lift(fresh)).current).toBe(1);
    expect(lift(open.goToStep(fresh, 2)).current).toBe(0);
});

test('a timed set is logged for as long as she held it, and no longer than she set', () => {
    const holding = open.startHold(open.goToStep(fresh, 1), { seconds: 30 }, at(0));
    const heldUntil = seconds => open.endHold(holding, at(seconds)).steps[1].sets.map(set => set.seconds);

    expect([heldUntil(0), heldUntil(18), heldUntil(500)]).toEqual([[], [18], [30]]);
});

test('a workout saved next day belongs to the day it started, and the night is not training time', () => {
    expect(open.finishWorkout(lift(fresh, 900), at(40_000))).toMatchObject({
        date: '2027-01-11',
        endedAt: at(900),
    });
    expect(open.finishWorkout(lift(lift(fresh, 900), 40_000), at(40_060)).endedAt).toBe(at(960));
});

test('whatever she does, the log is valid and shows each set under the item it was done for', () => {
    const action = fc.constantFrom(
        lift,
        lift,
        open.addSet,
        open.dropSet,
        open.skipStep,
        open.unskipStep,
        workout => open.removeSet(workout, 0),
        workout => open.editSet(workout, 0, { reps: 5 }),
        workout => open.goToStep(workout, (workout.current + 1) % items.length),
        ...[SQUAT, BOX_SQUAT, PLANK].map(id => workout => open.swapExercise(workout, id)),
    );

    fc.assert(
        fc.property(fc.array(action, { maxLength: 40, size: 'max' }), actions => {
            const workout = actions.reduce((state, act) => act(state), fresh);
            const log = workoutLogInput.parse(open.finishWorkout(workout, at(600)));

            expect(plannedAgainstDone(log)).toMatchObject(workout.steps.map(({ sets }) => ({ sets })));
            expect(workout.steps.every(step => step.sets.length <= step.setCount)).toBe(true);
        }),
        { seed: 3 },
    );
});
