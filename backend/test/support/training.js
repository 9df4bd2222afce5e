import { randomUUID } from 'node:crypto';

export const newExercise = (coach, name, fields) =>
    coach.put(`/coach/exercises/${randomUUID()}`, { name, type: 'reps', ...fields });

/** One set of the exercise for each of `reps`. */
export const setsOf = ({ id: exerciseId }, weightKg, ...reps) =>
    reps.map((count, index) => ({ exerciseId, setNo: index + 1, weightKg, reps: count }));

export const logOn = (day, sets, fields) => ({
    startedAt: `${day}T07:00:00Z`,
    endedAt: `${day}T07:40:00Z`,
    sets,
    ...fields,
});

export const saveLog = (client, log, id = randomUUID()) =>
    client.put(`${client.path}/workout-logs/${id}`, log);

export const itemsOf = async (client, resource, reader = client) =>
    (await reader.get(`${client.path}/${resource}`)).items;
