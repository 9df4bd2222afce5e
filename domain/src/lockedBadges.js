import { sortBy } from './lists.js';
import { STREAK_LEVELS } from './streaks.js';

/**
 * What she has still to earn, as `{ kind, level?, habit? }`. Each habit can earn each streak badge, so one
 * stays here while a habit lacks it, and `habit` is the nearest to it.
 */
export const lockedBadges = (earned, habits) => {
    const has = (kind, habit) =>
        earned.some(badge => badge.kind === kind && (!habit || badge.refId === habit.id));
    const nearestFirst = sortBy(
        habits.filter(habit => habit.active),
        habit => -habit.streak,
    );

    const streaks = STREAK_LEVELS.map(level => {
        const kind = `streak_${level}`;
        return { kind, level, habit: nearestFirst.find(habit => !has(kind, habit)) };
    });
    return [{ kind: 'first_workout' }, { kind: 'personal_best' }, ...streaks].filter(
        ({ kind, habit }) => habit || !has(kind),
    );
};
