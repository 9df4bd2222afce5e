import { countSets, finishWorkout, logSet, startWorkout } from './openWorkout.js';
import { LOAD, MAX_ITEMS } from './schemas/workoutItems.js';
import { MAX_LOGGED_SETS } from './schemas/workoutLogs.js';
import { toMetric } from './units.js';
import { numberSets, plannedAgainstDone } from './workoutLogs.js';

// A set is known by its exercise and number. Logged on both devices it counts once, as the phone has it.

const valuesOf = ({ weight, units, reps = null, seconds = null }) => ({
    weightKg: weight == null ? null : Math.min(toMetric(weight, 'mass', units), LOAD.max),
    reps,
    seconds,
});

/**
 * The `index` of a set's item among the phone's `items`, once the `missing` ones are added at the end. The
 * coach may have changed the workout between the watch's copy and the phone's, and an exercise may come twice.
 */
const placeOf = (items, plan, { itemNo }) => {
    const isSame = item => item.exerciseId === plan.items[itemNo - 1].exerciseId;
    const soFar = plan.items.slice(0, itemNo).filter(isSame);
    const missing = soFar.slice(items.filter(isSame).length).slice(0, MAX_ITEMS - items.length);
    const places = [...items, ...missing].flatMap((item, index) => (isSame(item) ? [index] : []));
    return { index: places[soFar.length - 1] ?? MAX_ITEMS - 1, missing };
};

const replaceAt = (list, index, entry) => [...list.slice(0, index), entry, ...list.slice(index + 1)];

const addToWorkout = plan => (workout, set) => {
    const { index, missing } = placeOf(
        workout.steps.map(({ item }) => item),
        plan,
        set,
    );
    const steps = [...workout.steps, ...startWorkout({ items: missing }, {}).steps];
    const step = steps[index];
    if (set.setNo <= step.sets.length) {
        return workout;
    }
    const withRoom = {
        ...step,
        exerciseId: set.exerciseId,
        setCount: Math.max(step.setCount, step.sets.length + 1),
        skipped: false,
    };
    return logSet(
        { ...workout, current: index, steps: replaceAt(steps, index, withRoom) },
        valuesOf(set),
        set.at > workout.lastSetAt ? set.at : workout.lastSetAt,
    );
};

const addToLog = plan => (log, set) => {
    const { index, missing } = placeOf(log.planned, plan, set);
    const planned = [...log.planned, ...missing];
    const groups = plannedAgainstDone({ ...log, planned });
    const { itemNo, sets } = groups[index];
    if (set.setNo <= sets.length || log.sets.length >= MAX_LOGGED_SETS) {
        return log;
    }
    const group = { itemNo, sets: [...sets, { exerciseId: set.exerciseId, ...valuesOf(set) }] };
    return { ...log, planned, sets: numberSets(replaceAt(groups, index, group)) };
};

/** The watch is not sent her coach's notes. */
const withNotes = (plan, scheduled) => ({
    ...plan,
    items: plan.items.map((item, index) => {
        const { exerciseId, note } = scheduled?.items[index] ?? {};
        return note && exerciseId === item.exerciseId ? { ...item, note } : item;
    }),
});

/** What a start, set or finish changes, given how many of its sets were `taken` from earlier events. */
export const workoutChanges = (event, taken, { open, logs, scheduled }) => {
    const { plan, sessionId, date, startedAt, at } = event;
    const fresh = event.sets.slice(taken);
    const isOpen = open?.scheduledWorkoutId === plan.id;

    const saved = logs.find(log => log.scheduledWorkoutId === plan.id);
    if (saved && !isOpen) {
        const log = fresh.reduce(addToLog(plan), saved);
        return log === saved ? {} : { log };
    }
    // She has discarded or deleted it on the phone, which stands unless she went on training.
    if (!isOpen && taken > 0 && fresh.length === 0) {
        return {};
    }

    const asScheduled = scheduled.find(({ id }) => id === plan.id);
    const begun = startWorkout(withNotes(plan, asScheduled), { id: sessionId, today: date, now: startedAt });
    const workout = (isOpen ? fresh : event.sets).reduce(addToWorkout(plan), isOpen ? open : begun);

    const wentOnByPhone = isOpen && open.lastSetAt > at;
    if (event.type === 'finish' && !wentOnByPhone) {
        if (countSets(workout).done === 0) {
            return isOpen ? { unstarted: plan, open: null } : {};
        }
        return { log: { ...finishWorkout(workout, at), source: 'watch' }, ...(isOpen && { open: null }) };
    }
    if (isOpen) {
        return { open: workout };
    }
    return open ? { mustWait: true } : { open: workout, started: plan };
};
