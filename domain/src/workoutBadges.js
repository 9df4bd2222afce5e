import { derivedId } from './ids.js';
import { groupBy, sortBy } from './lists.js';

export const bestBadgeId = ({ logId, exerciseId }) => derivedId('personal_best', logId, exerciseId);

export const firstWorkoutBadgeId = clientId => derivedId('first_workout', clientId);

/** One badge for each log and exercise with a best in it. A baseline earns none. */
export const bestBadges = (clientId, bests, nameOf) => {
    const improvements = bests.filter(best => best.previousValue !== null);

    return [...groupBy(improvements, best => `${best.logId}/${best.exerciseId}`).values()].map(group => {
        const [{ logId, exerciseId, achievedAt }] = group;
        return {
            id: bestBadgeId({ logId, exerciseId }),
            clientId,
            kind: 'personal_best',
            refId: exerciseId,
            earnedAt: achievedAt,
            detail: {
                logId,
                exerciseName: nameOf(exerciseId),
                bests: group.map(({ metric, value, previousValue }) => ({ metric, value, previousValue })),
            },
        };
    });
};

export const firstWorkoutBadge = (clientId, log) => ({
    id: firstWorkoutBadgeId(clientId),
    clientId,
    kind: 'first_workout',
    refId: log.id,
    earnedAt: log.startedAt,
    detail: { logId: log.id, title: log.title ?? null },
});

/** The `stored` badges, with those of the logs at hand worked out again. `bests` come from `reviseBests`. */
export const reviseBadges = (stored, { clientId, logs, deletedIds, since, bests, nameOf }) => {
    const revised = logs.filter(log => log.startedAt >= since);
    const revisedIds = new Set([...revised.map(log => log.id), ...deletedIds]);
    const kept = stored.filter(badge => !revisedIds.has(badge.detail?.logId));
    const isFirst = badge => badge.kind === 'first_workout';

    const firsts = logs.filter(log => log.sets.length > 0).map(log => firstWorkoutBadge(clientId, log));
    const earliest = sortBy(
        [...kept.filter(isFirst), ...firsts],
        badge => badge.earnedAt,
        badge => badge.detail.logId,
    ).slice(0, 1);
    const revisedBests = bests.filter(best => revisedIds.has(best.logId));

    return [
        ...kept.filter(badge => !isFirst(badge)),
        ...earliest,
        ...bestBadges(clientId, revisedBests, nameOf),
    ];
};
