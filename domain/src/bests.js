import { groupBy, sortBy, sumBy } from './lists.js';

// A result is what one log holds of one exercise: `{ logId, exerciseId, startedAt, marks }`, with a mark
// for each metric. A best is a mark that beat those before it, or the baseline that the first one set.

export const BEST_METRICS = ['max_weight', 'max_reps', 'max_volume'];

/** So that converting between units never makes a best. */
const MARGIN = 0.01 + 1e-9;

export const beats = (value, best) => value - best > MARGIN;

/** A mark of 0 is no mark: bodyweight sets have no weight or volume, and timed sets no reps. */
export const marksOf = sets => ({
    max_weight: Math.max(0, ...sets.map(set => set.weightKg ?? 0)),
    max_reps: Math.max(0, ...sets.map(set => set.reps ?? 0)),
    max_volume: sumBy(sets, set => (set.weightKg ?? 0) * (set.reps ?? 0)),
});

export const resultsOf = ({ id: logId, startedAt, sets }) =>
    [...groupBy(sets, set => set.exerciseId)].map(([exerciseId, own]) => ({
        logId,
        exerciseId,
        startedAt,
        marks: marksOf(own),
    }));

const keyOf = ({ exerciseId, metric }) => `${exerciseId}/${metric}`;

/** The highest of each exercise and metric. */
export const standingBests = bests => [
    ...new Map(sortBy(bests, best => best.value).map(best => [keyOf(best), best])).values(),
];

/** The standing bests of one exercise, in the order of the metrics. */
export const bestsIn = (bests, exerciseId) =>
    sortBy(standingBests(bests.filter(best => best.exerciseId === exerciseId)), best =>
        BEST_METRICS.indexOf(best.metric),
    );

/** The bests that `results` set, in the order she trained, on top of the `earlier` ones. */
export const bestsFrom = (results, earlier = []) => {
    const toBeat = new Map(standingBests(earlier).map(best => [keyOf(best), best.value]));
    const inOrder = sortBy(
        results,
        result => result.startedAt,
        result => result.logId,
    );

    return inOrder.flatMap(({ logId, exerciseId, startedAt: achievedAt, marks }) =>
        BEST_METRICS.flatMap(metric => {
            const key = keyOf({ exerciseId, metric });
            const [value, previousValue] = [marks[metric] ?? 0, toBeat.get(key) ?? null];
            if (!beats(value, previousValue ?? 0)) {
                return [];
            }
            toBeat.set(key, value);
            return { logId, exerciseId, metric, value, previousValue, achievedAt };
        }),
    );
};

/**
 * For a phone, which holds only some of her logs: the `stored` bests, worked out again from `since`.
 * A stored best stands in for a log that is not at hand, unless that log was deleted.
 */
export const reviseBests = (stored, { logs, deletedIds, since }) => {
    const known = new Set([...logs.map(log => log.id), ...deletedIds]);
    const earlier = stored.filter(best => best.achievedAt < since && !deletedIds.includes(best.logId));
    const standIns = stored
        .filter(best => best.achievedAt >= since && !known.has(best.logId))
        .map(best => ({ ...best, startedAt: best.achievedAt, marks: { [best.metric]: best.value } }));
    const results = logs.filter(log => log.startedAt >= since).flatMap(resultsOf);

    return [...earlier, ...bestsFrom([...standIns, ...results], earlier)];
};

/** Whether a set of an open workout is heavier or longer than her `bests` and the sets `before` it. */
export const isBestSet = (set, before, bests) => {
    const own = marksOf([set]);
    const today = marksOf(before.filter(other => other.exerciseId === set.exerciseId));
    return bestsIn(bests, set.exerciseId).some(
        ({ metric, value }) => metric !== 'max_volume' && beats(own[metric], Math.max(value, today[metric])),
    );
};

/** The sets of a finished log that first reached the weights and reps on its `badges`. */
export const bestSetsOf = (log, badges) =>
    badges.flatMap(({ refId, detail }) =>
        (detail.bests ?? [])
            .filter(({ metric }) => metric !== 'max_volume')
            .map(({ metric, value }) =>
                log.sets.find(set => set.exerciseId === refId && marksOf([set])[metric] === value),
            ),
    );
