import { beats, BEST_METRICS, marksOf, resultsOf } from './bests.js';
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
    const days = sortBy(logs, log => log.date).map(({ date, sets }) => {
        const own = sets.filter(set => set.exerciseId === exerciseId);
        return { date, ...marksOf(own), max_seconds: Math.max(0, ...own.map(set => set.seconds ?? 0)) };
    });
    const pointsOf = metric =>
        [...groupBy(days, day => day.date)]
            .map(([date, same]) => ({ date, value: Math.max(...same.map(day => day[metric])) }))
            .filter(({ value }) => value > 0);

    return new Map(
        [...BEST_METRICS, 'max_seconds']
            .map(metric => [metric, pointsOf(metric)])
            .filter(([, points]) => points.length > 0),
    );
};
