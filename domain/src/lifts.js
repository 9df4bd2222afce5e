import { beats, marksOf, resultsOf } from './bests.js';
import { groupBy, sortBy } from './lists.js';

/** The lift whose top weight rose by the largest share between its first and last log in those days. */
export const mostImprovedLift = (logs, from, to) => {
    const within = logs.filter(({ date }) => date >= from && date <= to);
    const lifted = sortBy(within, log => log.startedAt)
        .flatMap(resultsOf)
        .filter(({ marks }) => marks.max_weight > 0);

    const gains = [...groupBy(lifted, result => result.exerciseId)]
        .map(([exerciseId, results]) => ({
            exerciseId,
            fromKg: results[0].marks.max_weight,
            toKg: results.at(-1).marks.max_weight,
        }))
        .filter(({ fromKg, toKg }) => beats(toKg, fromKg));

    return sortBy(gains, ({ fromKg, toKg }) => toKg / fromKg).at(-1) ?? null;
};

/** For a chart: each measure that she has in an exercise, with its highest value of each day, oldest first. */
export const progressIn = (logs, exerciseId) => {
    const measuresOf = log => {
        const sets = log.sets.filter(set => set.exerciseId === exerciseId);
        return { ...marksOf(sets), max_seconds: Math.max(0, ...sets.map(set => set.seconds ?? 0)) };
    };
    const readings = logs
        .flatMap(log =>
            Object.entries(measuresOf(log)).map(([metric, value]) => ({ metric, value, date: log.date })),
        )
        .filter(({ value }) => value > 0);

    return new Map(
        [...groupBy(readings, reading => reading.metric)].map(([metric, own]) => {
            const rising = sortBy(
                own,
                reading => reading.date,
                reading => reading.value,
            );
            return [metric, [...new Map(rising.map(({ date, value }) => [date, { date, value }])).values()]];
        }),
    );
};
