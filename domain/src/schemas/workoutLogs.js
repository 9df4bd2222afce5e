import { z } from 'zod';

import { BEST_METRICS } from '../bests.js';
import { problem } from '../problems.js';
import { addSeconds } from '../workoutLogs.js';
import { day, id, instant, note, oneOf, origin, title } from './fields.js';
import { numberIn, typedNumberIn } from './numbers.js';
import { LOAD, MAX_ITEMS, REPS, repsOrSeconds, SECONDS, workoutItem } from './workoutItems.js';

const LOG_SOURCES = ['app', 'watch', 'import'];
export const MAX_LOGGED_SETS = 300;
export const EFFORT = { min: 1, max: 5, whole: true };

export const tooManySets = problem('setCount', 'A workout holds at most {{max}} sets.', {
    max: MAX_LOGGED_SETS,
});

const loggedSet = z
    .object({
        exerciseId: id,
        setNo: numberIn({ min: 1, max: MAX_LOGGED_SETS, whole: true }),
        // Its place in `planned`, from 1, since a workout may hold one exercise twice.
        itemNo: numberIn({ min: 1, max: MAX_ITEMS, whole: true }).nullish(),
        weightKg: numberIn(LOAD).nullish(),
        reps: numberIn(REPS).nullish(),
        seconds: numberIn(SECONDS).nullish(),
    })
    .refine(set => set.reps != null || set.seconds != null || set.weightKg != null, {
        path: ['reps'],
        error: repsOrSeconds,
    });

export const feedbackFields = {
    effort: numberIn(EFFORT).nullish(),
    pain: z.boolean().optional(),
    note: note.nullish(),
};

export const feedbackInput = z.object(feedbackFields);

const workoutLogFields = {
    scheduledWorkoutId: id.nullish(),
    date: day.optional(),
    title: title.nullish(),
    startedAt: instant,
    endedAt: instant,
    ...origin.partial().shape,
    source: oneOf(LOG_SOURCES).optional(),
    sets: z.array(loggedSet).max(MAX_LOGGED_SETS, { error: tooManySets }),
    // The workout as she saw it, which the coach may have changed since.
    planned: z
        .array(workoutItem.extend({ swappedForId: id.nullish() }))
        .max(MAX_ITEMS)
        .optional(),
    ...feedbackFields,
};

/** She may have travelled since she trained, and zones run from 12 hours behind UTC to 14 ahead. */
const wasThatDaySomewhere = ({ date, startedAt }) => {
    const [earliest, latest] = [-12, 14].map(hours => addSeconds(startedAt, hours * 3600).slice(0, 10));
    return date >= earliest && date <= latest;
};

export const workoutLogInput = z
    .object(workoutLogFields)
    .refine(log => log.endedAt >= log.startedAt, {
        path: ['endedAt'],
        error: problem('endBeforeStart', 'A workout cannot end before it starts.'),
    })
    .refine(log => !log.date || wasThatDaySomewhere(log), {
        path: ['date'],
        error: problem('dayOfStart', 'A workout belongs to the day it started.'),
    });

export const painSeenInput = z.object({ painSeen: z.literal(true) });

export const workoutLogRecord = z.object({
    id,
    clientId: id,
    ...workoutLogFields,
    painSeenAt: instant.nullable(),
});

export const personalBestRecord = z.object({
    id,
    clientId: id,
    exerciseId: id,
    logId: id,
    metric: oneOf(BEST_METRICS),
    value: z.number(),
    previousValue: z.number().nullable(),
    achievedAt: instant,
});

/** The text of a set's fields, in her units. It counts either seconds or reps. */
export const typedSet = ({ isTimed, isLoaded, units }) =>
    z.object({
        weightKg: typedNumberIn(LOAD, { units, optional: !isLoaded }),
        reps: typedNumberIn(REPS, { optional: isTimed }),
        seconds: typedNumberIn(SECONDS, { optional: !isTimed }),
    });
