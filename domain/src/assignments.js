import { addDays, daysBetween } from './dates.js';
import { sortBy, sumBy } from './lists.js';
import { clamp } from './numbers.js';
import { dateOfSlot, isOnHold, isStarted, placeWorkouts, workoutsBetween } from './schedule.js';

// An assignment remembers its `pauses`, each `{ from, weeks }`: what lay on or after that day moved so far.

export const ASSIGNMENT_STATUSES = ['active', 'paused', 'done'];

const earliest = days => days.reduce((a, b) => (a < b ? a : b));
const latest = days => days.reduce((a, b) => (a > b ? a : b));
const datesOf = workouts => workouts.map(workout => workout.date);

export const statusOn = ({ status, endDate }, today) =>
    status === 'active' && endDate < today ? 'done' : status;

/** The end of its last week, or the day of a workout that was moved beyond it. */
export const lastDayOf = (assignment, workouts = []) =>
    latest([dateOfSlot(assignment, { week: assignment.weeks, dayOfWeek: 7 }), ...datesOf(workouts)]);

/** Whether her coach ended or replaced it before its last week was over. */
export const wasCutShort = assignment => assignment.endDate < lastDayOf(assignment);

/** Moves what was on hold by the fewest whole weeks that leave nothing to do in the past. */
export const resume = ({ pausedOn, pauses }, workouts, today) => {
    const held = workouts.filter(workout => isOnHold({ ...workout, pausedOn }));
    const firstDue = earliest([today, ...datesOf(held.filter(workout => workout.state !== 'skipped'))]);
    const weeks = Math.ceil(daysBetween(firstDue, today) / 7);
    if (weeks === 0) {
        return { pauses, moved: [] };
    }
    // A pause can begin inside the gap that the one before it left.
    const from = latest([pausedOn, ...pauses.map(pause => addDays(pause.from, pause.weeks * 7))]);
    return {
        pauses: [...pauses, { from, weeks }],
        moved: held.map(workout => ({ ...workout, date: addDays(workout.date, weeks * 7) })),
    };
};

const isSameSlot = (a, b) => a.week === b.week && a.dayOfWeek === b.dayOfWeek;

/** Pairs by id, and then by day, since repeating a week in the builder gives its workouts new ids. */
const pairUp = (placed, copies) => {
    const unpaired = new Set(copies);
    const copyOf = new Map();
    for (const matches of [(a, b) => a.planWorkoutId === b.planWorkoutId, isSameSlot]) {
        for (const workout of placed.filter(each => !copyOf.has(each))) {
            const copy = copies.find(each => unpaired.has(each) && matches(each, workout));
            if (copy) {
                copyOf.set(workout, copy);
                unpaired.delete(copy);
            }
        }
    }
    return { copyOf, unpaired: [...unpaired] };
};

/** What an edited plan changes among her workouts. Those past, started or tailored are left alone. */
export const followPlan = (plan, assignment, workouts, today) => {
    const from = assignment.pausedOn ?? today;
    const isOpen = workout => workout.date >= from && !isStarted(workout) && !workout.tailored;
    const placed = placeWorkouts(plan, assignment);
    const { copyOf, unpaired } = pairUp(placed, workouts);

    // A day that she chose stands, unless the coach has given the workout a new one that is still ahead.
    const updated = ([workout, copy]) => ({
        ...copy,
        ...workout,
        date: isSameSlot(workout, copy) || workout.date < from ? copy.date : workout.date,
    });

    return {
        added: placed.filter(workout => !copyOf.has(workout) && workout.date >= from),
        changed: [...copyOf].filter(([, copy]) => isOpen(copy)).map(updated),
        removed: unpaired.filter(isOpen),
    };
};

/**
 * Her plan as runs of seven days, `{ from, to, number, workouts }`, counted from its start date. `number`
 * is the week of the plan, and null for a run that a pause emptied or that a workout was moved out to.
 */
export const weeksOf = (assignment, workouts) => {
    const { startDate, endDate, pauses = [] } = assignment;
    const indexOf = day => Math.floor(daysBetween(startDate, day) / 7);
    const daysTrainedBy = day =>
        daysBetween(startDate, day) -
        sumBy(pauses, pause => clamp(daysBetween(pause.from, day), 0, pause.weeks * 7));

    const planned = Array.from({ length: indexOf(earliest([endDate, lastDayOf(assignment)])) + 1 }).keys();
    const indexes = new Set([...planned, ...datesOf(workouts).map(indexOf)]);

    return sortBy(indexes, index => index).map(index => {
        const from = addDays(startDate, index * 7);
        const [before, after] = [from, addDays(from, 7)].map(daysTrainedBy);
        const number = Math.ceil(after / 7);
        const isInPlan = after > before && number >= 1 && number <= assignment.weeks;
        const to = addDays(from, 6);
        return { from, to, number: isInPlan ? number : null, workouts: workoutsBetween(workouts, from, to) };
    });
};

/**
 * `current` is the plan to show: the one she is in, else the one to come, else her last. `next` is set
 * while she sees out a plan that has been replaced from a later day.
 */
export const plansOn = (assignments, today) => {
    const live = assignments.find(assignment => statusOn(assignment, today) !== 'done');
    const last = sortBy(
        assignments.filter(assignment => assignment !== live && assignment.totalCount > 0),
        assignment => assignment.endDate,
    ).at(-1);
    const isHandingOver = live?.startDate > today && last?.endDate >= today;
    return isHandingOver ? { current: last, next: live } : { current: live ?? last };
};
