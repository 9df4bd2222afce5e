import { sortBy } from '@damson/domain/lists';
import { useMemo } from 'react';

import { useWithStreakBadges } from './habits';
import { usePagedList, useSnapshot } from './records';
import { useWithWorkoutBadges } from './workoutBadges';

const resource = 'badges';

const newestFirst = badges =>
    sortBy(
        badges,
        badge => badge.earnedAt,
        badge => badge.id,
    ).reverse();

/** Her milestones and her latest bests, newest first, with what her unsent records have earned. */
export const useBadges = clientId => {
    const stored = useSnapshot({ clientId, resource });
    const badges = useWithStreakBadges(clientId, useWithWorkoutBadges(clientId, stored.items));
    return { ...stored, items: useMemo(() => newestFirst(badges), [badges]) };
};

/** Every badge for a personal best, newest first: those of the snapshot at once, then a page at a time. */
export const useBestBadges = clientId => {
    const recent = useSnapshot({ clientId, resource }).items;
    const paged = usePagedList({ clientId, resource, params: { kind: 'personal_best' } });
    const stored = useMemo(
        () => [...new Map([...paged.items, ...recent].map(badge => [badge.id, badge])).values()],
        [paged.items, recent],
    );
    const badges = useWithWorkoutBadges(clientId, stored);

    return {
        ...paged,
        items: useMemo(() => newestFirst(badges.filter(badge => badge.kind === 'personal_best')), [badges]),
    };
};
