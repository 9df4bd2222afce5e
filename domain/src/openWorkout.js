import { sumBy } from './lists.js';
import { nearestLoad } from './loads.js';
import { SETS } from './schemas/workoutItems.js';
import { MAX_LOGGED_SETS } from './schemas/workoutLogs.js';
import { addSeconds, numberSets } from './workoutLogs.js';

// The workout that she is doing, as plain data. Each of its `steps` is a planned `item` with what she has
// made of it. Every change is a function from one workout to the next, and `now` is an instant.

export const EXTRA_REST_SEC = 15;

/** After this long without a set she has stopped training, whenever she comes back to finish. */
const IDLE_SEC = 3600;

/** For an easier alternative that is counted differently from the exercise that it replaces. */
const USUAL = { reps: 10, seconds: 30 };

const NO_TIMERS = { restEndsAt: null, restSec: null, hold: null };

export const startWorkout = (scheduled, { id, today, now }) => ({
    id,
    scheduledWorkoutId: scheduled.id,
    title: scheduled.title,
    date: today,
    startedAt: now,
    activeUntil: now,
    lastSetAt: now,
    current: 0,
    steps: scheduled.items.map(item => ({
        item,
        exerciseId: item.exerciseId,
        setCount: item.sets,
        sets: [],
        aim: null,
        skipped: false,
    })),
    feedback: { effort: null, pain: false, note: '' },
    ...NO_TIMERS,
});

export const currentStep = workout => workout.steps[workout.current];

export const hasSetsLeft = step => !step.skipped && step.sets.length < step.setCount;

export const countSets = ({ steps }) => ({
    done: sumBy(steps, step => step.sets.length),
    total: sumBy(steps, step => (step.skipped ? step.sets.length : step.setCount)),
});

export const isFull = workout => countSets(workout).done >= MAX_LOGGED_SETS;

const isLeftOpen = (workout, now) => now > addSeconds(workout.lastSetAt, IDLE_SEC);

/** The index of the next step with sets left, going round to any that she jumped over. -1 if none. */
export const nextStepIndex = ({ steps, current }) => {
    const later = steps.findIndex((step, index) => index > current && hasSetsLeft(step));
    return later >= 0 ? later : steps.findIndex(hasSetsLeft);
};

/** The `{ reps, seconds }` of a step, of which one is null. */
export const targetOf = ({ item, exerciseId }, exercise) => {
    const isSettled = exerciseId === item.exerciseId && (item.reps == null || item.seconds == null);
    const isTimed = isSettled ? item.reps == null : exercise?.type === 'time';
    return isTimed
        ? { reps: null, seconds: item.seconds ?? USUAL.seconds }
        : { reps: item.reps ?? USUAL.reps, seconds: null };
};

/** Her previous weight in a step, else the one that she began with last time. */
export const lastLoadOf = (step, lastTime) =>
    (step.sets.findLast(set => set.exerciseId === step.exerciseId) ?? lastTime?.sets[0])?.weightKg ?? null;

/** The set that one tap logs. */
export const proposeSet = (step, { exercise, lastTime, units }) => {
    const { item, exerciseId, aim, sets } = step;
    const suggestedKg =
        exerciseId === item.exerciseId && item.suggestedKg ? nearestLoad(item.suggestedKg, units) : null;
    const opening = aim?.weightKg ?? lastTime?.sets[0].weightKg ?? suggestedKg ?? null;
    const weightKg = sets.some(set => set.exerciseId === exerciseId) ? lastLoadOf(step) : opening;

    return {
        ...targetOf(step, exercise),
        ...(aim && { reps: aim.reps }),
        weightKg: exercise?.loadKind === 'bodyweight' ? null : weightKg,
    };
};

const changeStep = (workout, change) => ({
    ...workout,
    steps: workout.steps.map((step, index) =>
        index === workout.current ? { ...step, ...change(step) } : step,
    ),
});

export const goToStep = (workout, index) => ({ ...workout, current: index, hold: null });

const moveOn = workout =>
    hasSetsLeft(currentStep(workout)) || nextStepIndex(workout) < 0
        ? workout
        : goToStep(workout, nextStepIndex(workout));

/** The time that she has trained grows, except across a long break. */
const activeUntil = (workout, now) => {
    const seconds = (Date.parse(now) - Date.parse(workout.lastSetAt)) / 1000;
    return addSeconds(workout.activeUntil, isLeftOpen(workout, now) ? 0 : Math.max(0, seconds));
};

export const logSet = (workout, { weightKg = null, reps = null, seconds = null }, now) => {
    if (isFull(workout) || !hasSetsLeft(currentStep(workout))) {
        return workout;
    }
    const logged = changeStep(workout, ({ exerciseId, sets }) => ({
        sets: [...sets, { exerciseId, weightKg, reps, seconds }],
    }));
    const { restSec } = currentStep(workout).item;
    const rests = restSec > 0 && nextStepIndex(logged) >= 0;

    return moveOn({
        ...logged,
        ...NO_TIMERS,
        ...(rests && { restSec, restEndsAt: addSeconds(now, restSec) }),
        activeUntil: activeUntil(workout, now),
        lastSetAt: now,
    });
};

export const editSet = (workout, setIndex, values) =>
    changeStep(workout, ({ sets }) => ({
        sets: sets.map((set, index) => (index === setIndex ? { ...set, ...values } : set)),
    }));

/** Takes back a logged set, which is then to do again. */
export const removeSet = (workout, setIndex) =>
    changeStep(workout, ({ sets }) => ({ sets: sets.filter((set, index) => index !== setIndex) }));

export const canAddSet = step => step.setCount < SETS.max;

export const addSet = workout =>
    changeStep(workout, step => ({ setCount: step.setCount + Number(canAddSet(step)), skipped: false }));

export const canDropSet = step => hasSetsLeft(step) && step.setCount > 1;

/** One set fewer to do. */
export const dropSet = workout =>
    moveOn(changeStep(workout, step => ({ setCount: step.setCount - Number(canDropSet(step)) })));

export const skipStep = workout => moveOn(changeStep({ ...workout, hold: null }, () => ({ skipped: true })));

export const unskipStep = workout => changeStep(workout, () => ({ skipped: false }));

/** Her remaining sets are of another exercise. Those already logged keep theirs. */
export const swapExercise = (workout, exerciseId) =>
    changeStep({ ...workout, hold: null }, () => ({ exerciseId, aim: null, skipped: false }));

/** Takes the gentle next step, `{ weightKg, reps }`. */
export const aimFor = (workout, aim) => changeStep(workout, () => ({ aim }));

export const extendRest = workout =>
    workout.restEndsAt
        ? {
              ...workout,
              restSec: workout.restSec + EXTRA_REST_SEC,
              restEndsAt: addSeconds(workout.restEndsAt, EXTRA_REST_SEC),
          }
        : workout;

export const stopTimers = workout => ({ ...workout, ...NO_TIMERS });

/** Starts the clock on a timed set. */
export const startHold = (workout, set, now) => ({
    ...stopTimers(workout),
    hold: { set, endsAt: addSeconds(now, set.seconds) },
});

/** Logs the timed set for as long as she held it. */
export const endHold = (workout, now) => {
    if (!workout.hold) {
        return workout;
    }
    const { set, endsAt } = workout.hold;
    const endedAt = now < endsAt ? now : endsAt;
    const seconds = set.seconds - Math.round((Date.parse(endsAt) - Date.parse(endedAt)) / 1000);
    return seconds > 0 ? logSet(stopTimers(workout), { ...set, seconds }, endedAt) : stopTimers(workout);
};

export const giveFeedback = (workout, feedback) => ({
    ...workout,
    feedback: { ...workout.feedback, ...feedback },
});

export const finishWorkout = (workout, now) => {
    const { id, scheduledWorkoutId, title, date, startedAt, steps, feedback } = workout;
    return {
        id,
        scheduledWorkoutId,
        title,
        date,
        startedAt,
        endedAt: activeUntil(workout, now),
        sets: numberSets(steps.map(({ sets }, index) => ({ itemNo: index + 1, sets }))),
        planned: steps.map(({ item, sets }) => ({
            ...item,
            swappedForId: sets.findLast(set => set.exerciseId !== item.exerciseId)?.exerciseId ?? null,
        })),
        ...feedback,
        note: feedback.note.trim() || null,
    };
};
