import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';
import { toMetric } from '@damson/domain/units';

import { assign } from '../../backend/test/support/schedule.js';
import { logOn, newExercise, saveLog, setsOf } from '../../backend/test/support/training.js';
import { TODAY } from './journey.js';

export const lb = pounds => toMetric(pounds, 'mass', 'imperial');

/** A client with a workout due today and on Wednesday, who benched `lastKg` for 8 and 8 last week. */
export const trainee = async (server, { lastKg = 30, ...profile } = {}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach, ...profile });
    const easier = await newExercise(coach, 'Wall push-up', { loadKind: 'bodyweight' });
    const bench = await newExercise(coach, 'Bench press', {
        easierId: easier.id,
        cues: 'Feet flat, wrists straight.',
    });
    const plank = await newExercise(coach, 'Long plank', { type: 'time', loadKind: 'bodyweight' });
    const items = [
        { exerciseId: bench.id, sets: 2, reps: 8, restSec: 90 },
        { exerciseId: plank.id, sets: 1, seconds: 30, restSec: 30 },
    ];
    const workouts = [1, 3].map(dayOfWeek => ({
        id: randomUUID(),
        week: 1,
        dayOfWeek,
        title: 'Push',
        items,
    }));
    const plan = await coach.put(`/coach/plans/${randomUUID()}`, { title: 'One week', weeks: 1, workouts });
    await assign(coach, client, plan, TODAY);
    await saveLog(client, logOn(addDays(TODAY, -7), setsOf(bench, lastKg, 8, 8)));
    return { coach, client, plan };
};
