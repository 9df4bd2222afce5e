import { addDays, dayIn, eachDay, instantAt } from './dates.js';
import { isDone, isDueOn } from './habits.js';
import { sortBy } from './lists.js';
import { reminderTimeOf } from './schedule.js';

// Her `agenda` is `{ workouts, habits, defaultTime }`: workouts with their state as of today, and habits
// with `valueByDay`, a Map of what she has entered.

/** iOS keeps 64, and the timers of an open workout need room too. */
export const MAX_REMINDERS = 60;
export const DAYS_AHEAD = 90;

/** What is still to do on a day and has a reminder, earliest first. An id does not change with the time. */
export const remindersOn = ({ workouts, habits, defaultTime }, date) => {
    const about = (kind, { id, title }, time) => ({
        id: `${kind}:${id}:${date}`,
        kind,
        refId: id,
        title,
        date,
        time,
    });
    const isOpen = habit =>
        isDueOn(habit, date) && !isDone(habit, { date, value: habit.valueByDay.get(date) ?? 0 });
    const all = [
        ...workouts
            .filter(workout => workout.date === date)
            .map(workout => about('workout', workout, reminderTimeOf(workout, defaultTime))),
        ...habits.filter(isOpen).map(habit => about('habit', habit, habit.reminderTime)),
    ];
    return sortBy(
        all.filter(reminder => reminder.time),
        reminder => reminder.time,
    );
};

/**
 * What her phone should hold at the instant `now`, each with its instant `at`: the soonest reminders to come,
 * after those of today that have already rung and are still to do.
 */
export const planReminders = (agenda, { now, timeZone }) => {
    const today = dayIn(timeZone, now);
    const rung = [];
    const ahead = [];
    for (const date of eachDay(today, addDays(today, DAYS_AHEAD))) {
        for (const reminder of remindersOn(agenda, date)) {
            const at = instantAt(timeZone, date, reminder.time);
            (at > now ? ahead : rung).push({ ...reminder, at });
        }
        if (ahead.length >= MAX_REMINDERS) {
            break;
        }
    }
    return [...rung, ...sortBy(ahead, reminder => reminder.at).slice(0, MAX_REMINDERS)];
};

/** The end of the rest or timed set that is running in her open workout, if one is. */
export const timerAlertOf = open => {
    const [kind, at] = open?.hold ? ['hold', open.hold.endsAt] : ['rest', open?.restEndsAt];
    return at ? { id: kind, kind, refId: open.scheduledWorkoutId, title: open.title, at } : null;
};
