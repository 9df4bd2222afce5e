import { z } from 'zod';

import { formatNumber } from '../numbers.js';
import { problem } from '../problems.js';
import { day, externalId, id, instant, oneOf, required, title } from './fields.js';
import { measurementInput } from './measurements.js';
import { numberIn } from './numbers.js';
import { mealInput } from './nutrition.js';
import { workoutLogInput } from './workoutLogs.js';

export const MAX_IMPORT = 1000;

export const deviceLinkInput = z.object({
    provider: title,
    status: oneOf(['connected', 'expired', 'revoked']).optional(),
});

export const deviceLinkRecord = deviceLinkInput
    .required()
    .extend({ id, clientId: id, lastSyncAt: instant.nullable() });

const dailyStat = z.object({
    date: day,
    steps: numberIn({ min: 0, max: 200_000, whole: true }).nullish(),
    sleepMin: numberIn({ min: 0, max: 1440, whole: true }).nullish(),
    source: title.optional(),
});

export const dailyStatRecord = dailyStat.required().extend({ id, clientId: id });

/** By kind. An import is held to the same rules as what she enters herself. */
export const importedFields = {
    daily_stat: dailyStat.refine(stat => stat.steps != null || stat.sleepMin != null, {
        path: ['steps'],
        error: problem('stepsOrSleep', 'Give steps or sleep.'),
    }),
    measurement: measurementInput,
    meal: mealInput,
    // Another app knows nothing of her coach's exercises, so its workouts make no sets and no bests.
    workout: z.preprocess(workout => ({ ...workout, sets: [] }), workoutLogInput),
};

export const importedIdentity = z.object({
    kind: oneOf(Object.keys(importedFields)),
    externalId: z.preprocess(
        value => (Number.isSafeInteger(value) ? String(value) : value),
        externalId.min(1, { error: required }),
    ),
});

export const importInput = z.object({
    provider: title,
    // Each is checked on its own, so that a bad one does not cost her the rest.
    records: z.array(z.unknown()).max(MAX_IMPORT, {
        error: problem('importSize', 'An import holds at most {{max}} records.', {
            max: formatNumber(MAX_IMPORT),
        }),
    }),
});

export const importReport = z.object({
    added: z.int(),
    updated: z.int(),
    skipped: z.int(),
    rejected: z.array(
        z.object({
            index: z.int(),
            externalId: z.string().nullable(),
            message: z.string(),
            fields: z.record(z.string(), z.string()),
        }),
    ),
    link: deviceLinkRecord.nullable(),
});
