import { sortBy } from './lists.js';

// Each edit gives a new plan. `newId` makes the ids of copies.

const inOrder = workouts =>
    sortBy(
        workouts,
        workout => workout.week,
        workout => workout.dayOfWeek,
    );

export const workoutsInWeek = (plan, week) => inOrder(plan.workouts.filter(workout => workout.week === week));

export const withWorkout = (plan, workout) => ({
    ...plan,
    workouts: plan.workouts.some(other => other.id === workout.id)
        ? plan.workouts.map(other => (other.id === workout.id ? workout : other))
        : [...plan.workouts, workout],
});

export const withoutWorkout = (plan, id) => ({
    ...plan,
    workouts: plan.workouts.filter(workout => workout.id !== id),
});

export const copyWorkout = (plan, workout, { week, days }, newId) => ({
    ...plan,
    workouts: [...plan.workouts, ...days.map(dayOfWeek => ({ ...workout, id: newId(), week, dayOfWeek }))],
});

const LIKENESSES = [['dayOfWeek', 'title'], ['title'], ['dayOfWeek']];

// A copy takes over the id of the workout that it replaces, so that a client who has already done that
// one, or had it tailored, does not get it a second time.
const copyOver = (originals, replaced, week, newId) => {
    const unclaimed = new Set(replaced);
    const ids = new Map();

    for (const fields of LIKENESSES) {
        for (const original of originals.filter(workout => !ids.has(workout))) {
            const match = [...unclaimed].find(workout =>
                fields.every(field => workout[field] === original[field]),
            );
            if (match) {
                unclaimed.delete(match);
                ids.set(original, match.id);
            }
        }
    }
    return originals.map(original => ({ ...original, week, id: ids.get(original) ?? newId() }));
};

/** Makes every week after `week`, up to `until`, the same as it. The plan grows if it has to. */
export const repeatWeek = (plan, { week, until }, newId) => {
    const originals = workoutsInWeek(plan, week);
    const targets = Array.from({ length: until - week }, (_, index) => week + index + 1);

    return {
        ...plan,
        weeks: Math.max(plan.weeks, until),
        workouts: [
            ...plan.workouts.filter(workout => !targets.includes(workout.week)),
            ...targets.flatMap(target => copyOver(originals, workoutsInWeek(plan, target), target, newId)),
        ],
    };
};

/** What is saved of a draft, which keeps the weeks that she cut in case she lengthens it again. */
export const trimPlan = ({ title, weeks, workouts }) => ({
    title,
    weeks,
    workouts: inOrder(workouts.filter(workout => workout.week <= weeks)),
});

export const duplicatePlan = (plan, title, newId) => ({
    id: newId(),
    title,
    weeks: plan.weeks,
    workouts: trimPlan(plan).workouts.map(workout => ({ ...workout, id: newId() })),
});

export const FIRST_TARGET = { sets: 3, reps: 10, seconds: 30, restSec: 60 };

export const firstTargetFor = exercise => {
    const { reps, seconds, ...rest } = FIRST_TARGET;
    return { exerciseId: exercise.id, ...rest, ...(exercise.type === 'time' ? { seconds } : { reps }) };
};

/** The load and the note were meant for the old exercise, so only the amounts carry over. */
export const swapExercise = ({ sets, reps, seconds, restSec }, exercise) => {
    const isMeasuredAlike = (seconds != null) === (exercise.type === 'time');
    return { ...firstTargetFor(exercise), sets, restSec, ...(isMeasuredAlike && { reps, seconds }) };
};
