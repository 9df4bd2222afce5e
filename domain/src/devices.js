import { addDays } from './dates.js';
import { sortBy } from './lists.js';

const FIRST_SYNC_DAYS = 30;
/** A wearable may hand its records to the phone days late. */
const OVERLAP_DAYS = 7;

export const firstDayToSync = (syncedOn, today) =>
    syncedOn && syncedOn <= today ? addDays(syncedOn, -OVERLAP_DAYS) : addDays(today, -FIRST_SYNC_DAYS);

/** Two sources measure the same night, so the longer stands. */
export const sleepOn = (stats, day) =>
    sortBy(
        stats.filter(stat => stat.date === day && stat.sleepMin > 0),
        stat => stat.sleepMin,
    ).at(-1);
