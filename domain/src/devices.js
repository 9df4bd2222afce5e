import { addDays } from './dates.js';
import { sortBy } from './lists.js';

const FIRST_SYNC_DAYS = 30;
/** A wearable may hand its records to the phone days late. */
const OVERLAP_DAYS = 7;

/** `syncedOn` is the day this phone last synced. A new phone goes by the link's `lastSyncAt`, if that is long ago. */
export const firstDayToSync = ({ syncedOn, lastSyncAt }, today) => {
    if (syncedOn && syncedOn <= today) {
        return addDays(syncedOn, -OVERLAP_DAYS);
    }
    const lastDay = lastSyncAt?.slice(0, 10) ?? today;
    return [addDays(today, -FIRST_SYNC_DAYS), addDays(lastDay, -OVERLAP_DAYS)].sort()[0];
};

/** Two sources measure the same night, so the longer stands. */
export const sleepOn = (stats, day) =>
    sortBy(
        stats.filter(stat => stat.date === day && stat.sleepMin > 0),
        stat => stat.sleepMin,
    ).at(-1);
