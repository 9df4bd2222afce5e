import { weekdayOf } from './dates.js';
import { derivedId } from './ids.js';
import { sortBy } from './lists.js';

// A habit's `schedules` are `{ from, days, target }`, oldest first. The first also covers the days before it,
// so that she can fill in a week she had already begun. A retired habit has a schedule with no days.

const ALWAYS = '1900-01-01';

const scheduleOn = ({ schedules }, day) => schedules.findLast(({ from }) => from <= day) ?? schedules[0];

export const isScheduledOn = (habit, day) => scheduleOn(habit, day).days.includes(weekdayOf(day));

export const isDueOn = (habit, day) => day >= habit.startDate && isScheduledOn(habit, day);

export const targetOn = (habit, day) => scheduleOn(habit, day).target;

export const isDone = (habit, { date, value }) => value >= targetOn(habit, date);

export const entryIdOf = (habitId, day) => derivedId('habit-entry', habitId, day);

/** The history with the habit's present days and target applying from today. On one day, the last entry wins. */
export const reviseSchedules = (history, { kind, targetCount, days, active }, today) => {
    const earlier = sortBy(
        new Map(history.map(entry => [entry.from, entry])).values(),
        entry => entry.from,
    ).filter(({ from }) => from < today);
    const present = {
        from: earlier.length > 0 ? today : ALWAYS,
        days: active ? days : [],
        target: kind === 'count' ? targetCount : 1,
    };
    const last = earlier.at(-1);
    const isUnchanged = last?.target === present.target && String(last.days) === String(present.days);
    return isUnchanged ? earlier : [...earlier, present];
};
