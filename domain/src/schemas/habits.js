import { z } from 'zod';

import { problem } from '../problems.js';
import { day, id, instant, oneOf, textUpTo, timeOfDay, title } from './fields.js';
import { numberIn } from './numbers.js';

export const HABIT_KINDS = ['check', 'count'];
export const HABIT_TARGET = { min: 1, max: 100_000, whole: true };
export const HABIT_VALUE = { ...HABIT_TARGET, min: 0 };

const weekdays = z
    .array(numberIn({ min: 1, max: 7, whole: true }))
    .max(14)
    .overwrite(days => [...new Set(days)].sort());

const schedule = z.object({ from: day, days: weekdays, target: numberIn(HABIT_TARGET) });

export const habitInput = z.object({
    title,
    kind: oneOf(HABIT_KINDS),
    targetCount: numberIn(HABIT_TARGET).nullish(),
    unit: textUpTo(30).nullish(),
    days: weekdays.min(1, { error: problem('habitDays', 'Choose at least one day.') }),
    reminderTime: timeOfDay.nullish(),
    active: z.boolean().optional(),
    startDate: day.optional(),
    // Sent by the phone, so that a change made without signal applies from the day she made it.
    schedules: z.array(schedule).max(2000).optional(),
});

export const habitRecord = habitInput.extend({
    id,
    clientId: id,
    createdAt: instant,
    settledThrough: day.nullable(),
    settledStreak: z.int(),
    settledLongest: z.int(),
    streak: z.int(),
    longestStreak: z.int(),
});

export const habitEntryInput = z.object({ value: numberIn(HABIT_VALUE) });

export const habitEntryRecord = habitEntryInput.extend({ id, habitId: id, date: day, done: z.boolean() });
