import { readdir } from 'node:fs/promises';

import { addDays, dayIn, instantAt } from '@damson/domain/dates';
import { eq } from 'drizzle-orm';

import { users } from '../../backend/src/db/schema/accounts.js';
import { LOGINS } from '../logins.js';

const STEPS = new URL('steps/', import.meta.url);

/**
 * Runs the files of steps/ in the order of their names, through the real API. Each gets the stack, `today`,
 * `daysAgo(count)`, `travelTo(day, time)` and whatever the steps before it returned.
 */
export const addSampleData = async (stack, timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone) => {
    const clockOffset = stack.app.now() - Date.now();
    const present = () => Date.now() + clockOffset;
    const today = dayIn(timeZone, present());
    const world = {
        ...stack,
        timeZone,
        today,
        daysAgo: count => addDays(today, -count),
        travelTo: (day, time = '09:00') =>
            stack.setClock(Math.min(Date.parse(instantAt(timeZone, day, time)), present())),
    };

    for (const file of (await readdir(STEPS)).sort()) {
        const { default: step } = await import(new URL(file, STEPS));
        Object.assign(world, await step(world));
        stack.setClock(present());
    }
    return world;
};

export const addSampleDataOnce = async stack => {
    if ((await stack.app.db.$count(users, eq(users.email, LOGINS.coach.email))) === 0) {
        console.log('Adding sample data…');
        await addSampleData(stack);
    }
};
