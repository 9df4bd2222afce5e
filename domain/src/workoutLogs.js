import { groupBy, sortBy } from './lists.js';

/** A phone holds her logs of this many days, besides the last one of each exercise. */
const RECENT_LOG_DAYS = 22;

export const recentLogsStart = now => new Date(now - RECENT_LOG_DAYS * 86_400_000).toISOString();

export const newestFirst = logs =>
    sortBy(
        logs,
        log => log.startedAt,
        log => log.id,
    ).reverse();

export const minutesOf = ({ startedAt, endedAt }) =>
    Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000));

export const addSeconds = (instant, seconds) => new Date(Date.parse(instant) + seconds * 1000).toISOString();

export const exerciseIdsOf = ({ sets, planned = [] }) => [
    ...new Set(
        [...sets, ...planned].flatMap(entry => [entry.exerciseId, entry.swappedForId]).filter(Boolean),
    ),
];

/**
 * Planned against done: `{ item, itemNo, exerciseId, sets }` for each planned item, with no sets if she
 * skipped it, and then one with no `item` for each exercise that was not planned.
 */
export const plannedAgainstDone = ({ sets, planned = [] }) => {
    const itemNoOf = set => {
        const fits = item => [item.exerciseId, item.swappedForId].includes(set.exerciseId);
        return planned[set.itemNo - 1] ? set.itemNo : planned.findIndex(fits) + 1;
    };
    const byItem = groupBy(sets, itemNoOf);
    const unplanned = groupBy(byItem.get(0) ?? [], set => set.exerciseId);

    return [
        ...planned.map((item, index) => ({
            item,
            itemNo: index + 1,
            exerciseId: item.swappedForId ?? item.exerciseId,
            sets: byItem.get(index + 1) ?? [],
        })),
        ...[...unplanned].map(([exerciseId, own]) => ({ item: null, itemNo: null, exerciseId, sets: own })),
    ];
};

/** The sets of a log, numbered, from groups of `{ itemNo, sets }`. */
export const numberSets = groups =>
    groups.flatMap(({ itemNo, sets }) => sets.map((set, index) => ({ ...set, itemNo, setNo: index + 1 })));

/** The log with one place of `plannedAgainstDone` holding `set`, or with null emptied. */
export const withSet = (log, { groupIndex, setIndex }, set) => {
    const groups = plannedAgainstDone(log).map(({ itemNo, sets }, index) => ({
        itemNo,
        sets:
            index === groupIndex
                ? [...sets.slice(0, setIndex), set, ...sets.slice(setIndex + 1)].filter(Boolean)
                : sets,
    }));
    return { ...log, sets: numberSets(groups) };
};

/**
 * What she last did of an exercise: its `sets`, the `item` planned then, and whether she has reported pain
 * in that log or since. Null the first time. `logs` come newest first.
 */
export const lastTimeOf = (logs, exerciseId) => {
    const isOwn = set => set.exerciseId === exerciseId;
    const index = logs.findIndex(log => log.sets.some(isOwn));
    if (index < 0) {
        return null;
    }
    const { item, sets } = plannedAgainstDone(logs[index]).find(group => group.sets.some(isOwn));
    return { item, sets: sets.filter(isOwn), painSince: logs.slice(0, index + 1).some(log => log.pain) };
};
