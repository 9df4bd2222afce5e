import { z } from 'zod';

import { UNIT_SYSTEMS } from '../units.js';
import { dailyStatRecord } from './devices.js';
import { day, id, instant, oneOf, title } from './fields.js';
import { HABIT_VALUE } from './habits.js';
import { numberIn } from './numbers.js';
import { REPS, SECONDS, SETS, workoutItems } from './workoutItems.js';

export const WATCH_VERSION = 1;

const fromJson = z.string().transform((text, context) => {
    try {
        return JSON.parse(text);
    } catch {
        context.addIssue('Not JSON.');
        return z.NEVER;
    }
});

// Milliseconds since 1970, which neither watch needs a date format for.
const time = z
    .int()
    .transform(milliseconds => new Date(milliseconds).toJSON())
    .pipe(instant);

const set = z
    .object({
        at: time,
        itemNo: z.int(),
        setNo: numberIn(SETS),
        exerciseId: id,
        units: oneOf(UNIT_SYSTEMS),
        weight: z.number().min(0).nullish(),
        reps: numberIn(REPS).nullish(),
        seconds: numberIn(SECONDS).nullish(),
    })
    .refine(({ reps, seconds }) => reps != null || seconds != null);

const envelope = z.object({ version: z.literal(WATCH_VERSION), id, userId: id, at: time, date: day });

/** The text of one event from the watch. */
export const watchEvent = fromJson.pipe(
    z.discriminatedUnion('type', [
        envelope
            .extend({
                type: z.enum(['start', 'set', 'finish']),
                sessionId: id,
                startedAt: time,
                plan: fromJson.pipe(z.object({ id, title, items: workoutItems })),
                sets: z.array(set),
            })
            .refine(({ plan, sets }) => sets.every(({ itemNo }) => plan.items?.[itemNo - 1])),
        envelope.extend({
            type: z.literal('habit'),
            habitId: id,
            was: numberIn(HABIT_VALUE),
            value: numberIn(HABIT_VALUE),
        }),
        envelope.extend({ type: z.literal('steps'), steps: z.int().pipe(dailyStatRecord.shape.steps) }),
    ]),
);

/** From a watch app that was updated before the phone's. */
export const newerWatchEvent = fromJson.pipe(
    z.object({ version: z.int().gt(WATCH_VERSION), userId: id.optional().catch(undefined) }),
);
