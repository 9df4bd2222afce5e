import { STREAK_LEVELS } from '@damson/domain/streaks';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showDone } from '../../../src/banners';

/** Says so, once, when a habit's longest streak reaches the level of a badge. */
const useBadgeCheer = ({ items, isLoading }) => {
    const { t } = useTranslation();
    const bestSeen = useRef(new Map());

    useEffect(() => {
        for (const { id, longestStreak } of isLoading ? [] : items) {
            const before = bestSeen.current.get(id) ?? longestStreak;
            const reached = STREAK_LEVELS.findLast(level => before < level && level <= longestStreak);
            bestSeen.current.set(id, Math.max(before, longestStreak));
            if (reached) {
                showDone(t('habits.badgeEarned', { count: reached }));
            }
        }
    }, [items, isLoading, t]);
};

export default useBadgeCheer;
