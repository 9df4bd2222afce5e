import { z } from 'zod';

import { ASSIGNMENT_STATUSES } from '../assignments.js';
import { WORKOUT_STATES } from '../schedule.js';
import { day, id, instant, oneOf, timeOfDay, title } from './fields.js';
import { workoutItem, workoutItems } from './workoutItems.js';

const status = oneOf(ASSIGNMENT_STATUSES);

export const assignmentInput = z.object({ planId: id, startDate: day, status: status.optional() });

export const assignmentChange = z.object({ status });

export const assignmentRecord = z.object({
    id,
    clientId: id,
    planId: id.nullable(),
    title,
    weeks: z.int(),
    startDate: day,
    endDate: day,
    status,
    pausedOn: day.nullable(),
    pauses: z.array(z.object({ from: day, weeks: z.int() })),
    completedCount: z.int(),
    totalCount: z.int(),
});

/** `fromNowOn` gives the same items to the workout's later repeats. */
export const tailoringInput = z.object({ items: workoutItems, fromNowOn: z.boolean() });

export const scheduledWorkoutChange = tailoringInput
    .extend({
        state: oneOf(['scheduled', 'in_progress', 'skipped']),
        date: day,
        reminderTime: timeOfDay.nullable(),
        reminderOff: z.boolean(),
    })
    .partial();

export const scheduledWorkoutRecord = z.object({
    id,
    clientId: id,
    assignmentId: id,
    planWorkoutId: id,
    week: z.int(),
    date: day,
    title,
    items: z.array(workoutItem),
    tailored: z.boolean(),
    reminderTime: timeOfDay.nullable(),
    reminderOff: z.boolean(),
    state: oneOf(WORKOUT_STATES),
    pausedOn: day.nullable(),
    log: z.object({ id, date: day, startedAt: instant, endedAt: instant }).nullable(),
});
