import { addDays } from './dates.js';
import { isDone, isScheduledOn } from './habits.js';
import { derivedId } from './ids.js';

export const STREAK_LEVELS = [7, 30, 100];

/** A habit carries its counts up to a settled day, so that only the entries after it are ever needed. */
export const UNSETTLED = { settledThrough: null, settledStreak: 0, settledLongest: 0 };

const hasScheduledDayBetween = (habit, after, before) => {
    for (let day = addDays(after, 1); day < before; day = addDays(day, 1)) {
        if (isScheduledOn(habit, day)) {
            return true;
        }
    }
    return false;
};

/** The current and the longest streak, from one habit's entries. An unticked today breaks nothing. */
export const countStreaks = (habit, entries, today) => {
    const { settledThrough, settledStreak, settledLongest } = { ...UNSETTLED, ...habit };
    const doneDays = entries
        .filter(entry => entry.date > (settledThrough ?? '') && entry.date <= today)
        .filter(entry => isScheduledOn(habit, entry.date) && isDone(habit, entry))
        .map(entry => entry.date)
        .sort();

    let [streak, longestStreak, lastDay] = [settledStreak, settledLongest, settledThrough];
    const streakOnMorningOf = day => (streak > 0 && hasScheduledDayBetween(habit, lastDay, day) ? 0 : streak);

    for (const day of doneDays) {
        streak = streakOnMorningOf(day) + 1;
        longestStreak = Math.max(longestStreak, streak);
        lastDay = day;
    }
    return { streak: streakOnMorningOf(today), longestStreak };
};

export const settleThrough = (habit, entries, day) => {
    const { streak, longestStreak } = countStreaks(
        habit,
        entries.filter(entry => entry.date <= day),
        addDays(day, 1),
    );
    return { settledThrough: day, settledStreak: streak, settledLongest: longestStreak };
};

export const streakBadges = (habit, earnedAt) =>
    STREAK_LEVELS.filter(level => habit.longestStreak >= level).map(level => ({
        id: derivedId('badge', habit.id, level),
        clientId: habit.clientId,
        kind: `streak_${level}`,
        refId: habit.id,
        detail: { habitTitle: habit.title },
        earnedAt,
    }));
