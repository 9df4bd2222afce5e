import { groupBy, sortBy } from './lists.js';

/** One stat a day, oldest first. Two sources count the same steps, so the higher stands and none are added. */
export const dailySteps = stats => {
    const counted = sortBy(
        stats.filter(stat => stat.steps != null),
        stat => stat.date,
        stat => stat.steps,
    );
    return [...groupBy(counted, stat => stat.date).values()].map(sameDay => sameDay.at(-1));
};

const overlap = (one, other) => one.startedAt < other.endedAt && other.startedAt < one.endedAt;

/** The logs without any import that overlaps a workout she logged, or an earlier import. */
export const distinctWorkouts = logs => {
    const kept = logs.filter(log => log.source !== 'import');
    const imports = logs.filter(log => log.source === 'import');

    for (const imported of sortBy(imports, log => log.startedAt)) {
        if (!kept.some(log => overlap(log, imported))) {
            kept.push(imported);
        }
    }
    const counted = new Set(kept);
    return logs.filter(log => counted.has(log));
};
