import { z } from 'zod';

import { problem } from '../problems.js';
import { id, title } from './fields.js';
import { numberIn, typedNumberIn } from './numbers.js';
import { workoutItems } from './workoutItems.js';

export const WEEKS = { min: 1, max: 52, whole: true };

const DAY_OF_WEEK = { min: 1, max: 7, whole: true };

const MAX_WORKOUTS = 750;

const tooManyWorkouts = problem('workoutCount', 'A plan holds at most {{max}} workouts.', {
    max: MAX_WORKOUTS,
});
const pastTheEnd = problem('pastLastWeek', 'This workout lies after the plan’s last week.');
const repeatedId = problem('repeatedId', 'Each workout needs an id of its own.');

export const planWorkout = z.object({
    id,
    week: numberIn(WEEKS),
    dayOfWeek: numberIn(DAY_OF_WEEK),
    title,
    items: workoutItems,
});

const plan = z.object({
    title,
    weeks: numberIn(WEEKS),
    workouts: z.array(planWorkout).max(MAX_WORKOUTS, { error: tooManyWorkouts }),
});

export const planInput = plan
    .extend({ updateUpcoming: z.boolean().optional() })
    .superRefine(({ weeks, workouts }, context) => {
        const ids = new Set();
        workouts.forEach((workout, index) => {
            const refuse = (field, reason) =>
                context.addIssue({ code: 'custom', path: ['workouts', index, field], message: reason() });
            if (workout.week > weeks) {
                refuse('week', pastTheEnd);
            }
            if (ids.has(workout.id)) {
                refuse('id', repeatedId);
            }
            ids.add(workout.id);
        });
    });

export const planRecord = plan.extend({ id, coachId: id, clientCount: z.int() });

/** Where a workout is copied or moved to, within the range `weeks`. */
export const typedPlacement = weeks =>
    z.object({
        week: typedNumberIn(weeks),
        days: z.array(numberIn(DAY_OF_WEEK)).min(1, { error: problem('chooseDay', 'Choose a day.') }),
    });
