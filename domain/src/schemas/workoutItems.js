import { z } from 'zod';

import { problem } from '../problems.js';
import { id, note } from './fields.js';
import { numberIn, typedNumberIn } from './numbers.js';

export const SETS = { min: 1, max: 20, whole: true };
export const REPS = { min: 1, max: 200, whole: true };
export const SECONDS = { min: 1, max: 3600, whole: true };
export const REST = { min: 0, max: 600, whole: true };
export const LOAD = { min: 0, max: 500, quantity: 'mass' };
export const MAX_ITEMS = 30;

export const workoutItem = z.object({
    exerciseId: id,
    sets: numberIn(SETS),
    reps: numberIn(REPS).nullish(),
    seconds: numberIn(SECONDS).nullish(),
    restSec: numberIn(REST),
    suggestedKg: numberIn(LOAD).nullish(),
    note: note.nullish(),
});

export const repsOrSeconds = problem('repsOrSeconds', 'Give reps or seconds.');

const itemCount = {
    error: problem('itemCount', 'A workout has 1 to {{max}} exercises.', { max: MAX_ITEMS }),
};

export const workoutItems = z
    .array(
        workoutItem.refine(item => item.reps != null || item.seconds != null, {
            path: ['reps'],
            error: repsOrSeconds,
        }),
    )
    .min(1, itemCount)
    .max(MAX_ITEMS, itemCount);

/** An item's form. Its `type` decides whether the reps or the seconds count. */
export const typedWorkoutItem = units => {
    const shared = z.object({
        sets: typedNumberIn(SETS),
        restSec: typedNumberIn(REST),
        suggestedKg: typedNumberIn(LOAD, { units, optional: true }),
        note,
    });
    return z.discriminatedUnion('type', [
        shared.extend({ type: z.literal('reps'), reps: typedNumberIn(REPS) }),
        shared.extend({ type: z.literal('time'), seconds: typedNumberIn(SECONDS) }),
    ]);
};
