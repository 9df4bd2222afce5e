import { randomUUID } from 'node:crypto';

/** A plan with the same one-exercise workout on each of `days` in every week. */
export const newPlan = async (coach, { title = 'Mondays', weeks = 4, days = [1] } = {}) => {
    const exercise = await coach.put(`/coach/exercises/${randomUUID()}`, { name: 'Box squat', type: 'reps' });
    const workouts = Array.from({ length: weeks }, (_, index) =>
        days.map(dayOfWeek => ({
            id: randomUUID(),
            week: index + 1,
            dayOfWeek,
            title: dayOfWeek === days[0] ? 'Legs' : 'Full body',
            items: [{ exerciseId: exercise.id, sets: 3, reps: 8 + index, restSec: 60 }],
        })),
    ).flat();
    return coach.put(`/coach/plans/${randomUUID()}`, { title, weeks, workouts });
};

export const assign = (coach, client, plan, startDate) =>
    coach.put(`${client.path}/assignments/${randomUUID()}`, { planId: plan.id, startDate });

/** Oldest first. */
export const workoutsOf = async client =>
    (await client.get(`${client.path}/scheduled-workouts`)).items.reverse();

/** Logs a workout early on its own day. */
export const complete = (client, { id, date, items }, { weightKg = 10, ...fields } = {}) =>
    client.put(`${client.path}/workout-logs/${randomUUID()}`, {
        scheduledWorkoutId: id,
        startedAt: `${date}T07:00:00Z`,
        endedAt: `${date}T07:38:00Z`,
        sets: [{ exerciseId: items[0].exerciseId, setNo: 1, weightKg, reps: 8 }],
        ...fields,
    });
