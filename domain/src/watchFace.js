import { countStepFor } from './countStep.js';
import { addDays } from './dates.js';
import { isDueOn, targetOn } from './habits.js';
import { stepLoad } from './loads.js';
import { roundTo } from './numbers.js';
import { proposeSet, startWorkout } from './openWorkout.js';
import { isOnHold } from './schedule.js';
import { WATCH_VERSION } from './schemas/watch.js';
import { fromMetric, unitOf } from './units.js';
import { lastTimeOf } from './workoutLogs.js';

// The face is all that the phone tells the watch. These keep it within one message on either platform.
const MAX_WORKOUTS = 3;
const MAX_HABITS_A_DAY = 20;
const MAX_SEEN = 100;

export const BLANK_FACE = {
    version: WATCH_VERSION,
    userId: null,
    units: 'metric',
    unit: 'kg',
    rack: [],
    workouts: [],
    habits: [],
    seen: [],
};

const inHerUnits = (weightKg, units) => roundTo(fromMetric(weightKg, 'mass', units), 2);

const rackOf = units => {
    const loads = [0];
    for (let next = stepLoad(0, 1, units); next > loads.at(-1); next = stepLoad(next, 1, units)) {
        loads.push(next);
    }
    return loads.map(load => inHerUnits(load, units));
};

const stepOnFace = (step, index, { exercises, logs, units }) => {
    const { exerciseId, item, sets } = step;
    const exercise = exercises.get(exerciseId);
    const lastTime = lastTimeOf(logs, exerciseId);
    const { weightKg, reps, seconds } = proposeSet(step, { exercise, lastTime, units });
    return {
        itemNo: index + 1,
        exerciseId,
        name: exercise?.name ?? '',
        done: sets.length,
        setCount: step.skipped ? sets.length : step.setCount,
        restSec: item.restSec,
        weight: exercise?.loadKind === 'bodyweight' ? null : inHerUnits(weightKg ?? 0, units),
        reps,
        seconds,
    };
};

// Named one by one, so that the same plan is always the same text.
const plannedPart = ({ exerciseId, sets, reps, seconds, restSec, suggestedKg }) => ({
    exerciseId,
    sets,
    reps,
    seconds,
    restSec,
    suggestedKg,
});

const workoutOnFace = (workout, state, context) => {
    const { scheduledWorkoutId: id, date, title, current, restEndsAt } = workout;
    const steps = state === 'done' ? [] : workout.steps;
    return {
        id,
        date,
        title,
        state,
        // The watch hands this back, so that her sets outlive any change to the plan.
        plan: JSON.stringify({ id, title, items: steps.map(step => plannedPart(step.item)) }),
        itemNo: current + 1,
        restEndsAt: restEndsAt && Date.parse(restEndsAt),
        steps: steps.map((step, index) => stepOnFace(step, index, context)),
    };
};

const habitsOn = (date, habits) =>
    habits
        .filter(habit => isDueOn(habit, date))
        .slice(0, MAX_HABITS_A_DAY)
        .map(habit => ({
            id: habit.id,
            date,
            title: habit.title,
            kind: habit.kind,
            target: targetOn(habit, date),
            step: countStepFor(targetOn(habit, date)),
            value: habit.valueByDay.get(date) ?? 0,
        }));

/** It holds tomorrow too, since she may train before she next opens the phone. `logs` come newest first. */
export const watchFace = ({ userId, units, today, open, scheduled, exercises, logs, habits, ledger }) => {
    const days = [today, addDays(today, 1)];
    const context = { exercises, logs, units };
    const planned = scheduled
        .filter(({ id, date }) => days.includes(date) && id !== open?.scheduledWorkoutId)
        .filter(workout => workout.state !== 'skipped' && !isOnHold(workout))
        .map(workout =>
            workoutOnFace(
                startWorkout(workout, { today: workout.date }),
                workout.state === 'completed' ? 'done' : 'due',
                context,
            ),
        );

    return {
        version: WATCH_VERSION,
        userId,
        units,
        unit: unitOf('mass', units),
        rack: rackOf(units),
        workouts: [...(open ? [workoutOnFace(open, 'open', context)] : []), ...planned].slice(
            0,
            MAX_WORKOUTS,
        ),
        habits: days.flatMap(date => habitsOn(date, habits)),
        seen: ledger.slice(-MAX_SEEN).map(entry => entry.eventId),
    };
};
