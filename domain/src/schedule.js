import { addDays, mondayOf } from './dates.js';
import { sortBy, sumBy } from './lists.js';

export const WORKOUT_STATES = ['scheduled', 'in_progress', 'completed', 'skipped', 'missed'];

const SECONDS_PER_REP = 4;
const SETTING_UP_SECONDS = 60;

export const nextMonday = today => addDays(mondayOf(today), 7);

/** Where a plan's workout falls for one client, after any pauses that came before it. */
export const dateOfSlot = ({ startDate, pauses = [] }, { week, dayOfWeek }) =>
    pauses.reduce(
        (date, pause) => (date >= pause.from ? addDays(date, pause.weeks * 7) : date),
        addDays(startDate, (week - 1) * 7 + (dayOfWeek - 1)),
    );

/** Her own dated copy of each of the plan's workouts, in order. */
export const placeWorkouts = (plan, assignment) =>
    sortBy(
        plan.workouts.map(({ id, week, dayOfWeek, title, items }) => ({
            planWorkoutId: id,
            week,
            dayOfWeek,
            date: dateOfSlot(assignment, { week, dayOfWeek }),
            title,
            items,
        })),
        workout => workout.date,
    );

export const exerciseIdsIn = workouts => [
    ...new Set(workouts.flatMap(({ items }) => items.map(item => item.exerciseId))),
];

export const isStarted = ({ state }) => state === 'in_progress' || state === 'completed';

/** Whether it waits for her plan to be resumed. A workout carries its assignment's `pausedOn`. */
export const isOnHold = workout =>
    Boolean(workout.pausedOn) && workout.date >= workout.pausedOn && !isStarted(workout);

/** 'missed' follows from the date, so it needs no job at midnight and is right on a phone without signal. */
export const stateOn = (workout, today) => {
    if (workout.state !== 'scheduled' && workout.state !== 'missed') {
        return workout.state;
    }
    return workout.date < today && !isOnHold(workout) ? 'missed' : 'scheduled';
};

/** Still to come, and not held by a pause. Takes a workout with its state as of today. */
export const isAhead = workout => workout.state === 'scheduled' && !isOnHold(workout);

/** When to remind her of a workout, given her default time. Null when she is not to be reminded. */
export const reminderTimeOf = (workout, defaultTime) =>
    isAhead(workout) && !workout.reminderOff ? (workout.reminderTime ?? defaultTime) : null;

export const workoutsBetween = (workouts, from, to) =>
    workouts.filter(({ date }) => date >= from && date <= to);

/** What tailoring "from now on" also changes: the plan's later, unstarted workouts of the same name. */
export const repeatsOf = (workout, workouts, today) =>
    workouts.filter(
        other =>
            other.assignmentId === workout.assignmentId &&
            other.title === workout.title &&
            other.date > workout.date &&
            (other.date >= today || isOnHold(other)) &&
            !isStarted(other),
    );

/**
 * A later repeat's items, once the coach has changed `before` into `after`. It takes the exercises of
 * `after`, and keeps its own value wherever she changed nothing, so that the plan still progresses.
 */
export const carryTailoring = ({ before, after }, later) =>
    after.map(item => {
        const sameExercise = items => items.filter(other => other.exerciseId === item.exerciseId);
        const occurrence = sameExercise(after).indexOf(item);
        const [original, own] = [before, later].map(items => sameExercise(items)[occurrence]);
        if (!original || !own) {
            return item;
        }
        const changed = Object.keys({ ...original, ...item }).filter(
            field => (item[field] ?? '') !== (original[field] ?? ''),
        );
        return { ...own, ...Object.fromEntries(changed.map(field => [field, item[field] ?? null])) };
    });

/** To the nearest five minutes. */
export const estimateMinutes = items => {
    const seconds = sumBy(
        items,
        item =>
            SETTING_UP_SECONDS + item.sets * ((item.seconds ?? item.reps * SECONDS_PER_REP) + item.restSec),
    );
    return Math.max(5, Math.round(seconds / 300) * 5);
};
