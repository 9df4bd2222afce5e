import { z } from 'zod';

import { problem } from '../problems.js';
import { day, id, instant, oneOf, textUpTo, title } from './fields.js';
import { SITE_RANGES } from './measurements.js';
import { numberIn } from './numbers.js';

export const GOAL_RANGES = {
    weight: SITE_RANGES.weight,
    waist: SITE_RANGES.waist,
    workouts_per_week: { min: 0, max: 50, whole: true },
    steps: { min: 0, max: 100_000, whole: true },
    custom: { min: 0, max: 1_000_000 },
};

export const GOAL_METRICS = Object.keys(GOAL_RANGES);

const status = oneOf(['active', 'achieved', 'abandoned']);

export const goalUnit = textUpTo(24);

/** A refinement for the request and for the form. */
export const targetDiffers = z.refine(goal => goal.targetValue !== goal.startValue, {
    path: ['targetValue'],
    error: problem('sameAsStart', 'Choose a target that differs from the start.'),
});

const standing = z.object({
    status,
    currentValue: numberIn(GOAL_RANGES.custom).nullable(),
    celebratedOn: day.nullable(),
});

const details = standing.extend({
    title: title.nullable(),
    unit: goalUnit.nullable(),
    startDate: day,
    dueDate: day.nullable(),
});

export const goalChange = standing.partial();

export const goalInput = z
    .discriminatedUnion(
        'metric',
        GOAL_METRICS.map(metric => {
            const value = numberIn(GOAL_RANGES[metric]);
            return details
                .partial()
                .extend({ metric: z.literal(metric), startValue: value, targetValue: value });
        }),
    )
    .check(targetDiffers);

export const goalRecord = z.object({
    id,
    clientId: id,
    metric: oneOf(GOAL_METRICS),
    startValue: z.number(),
    targetValue: z.number(),
    ...details.shape,
    progress: z.int(),
    achievedOn: day.nullable(),
    createdAt: instant,
});
