import fc from 'fast-check';

import { addDays, dayIn, WEEKDAYS } from '../src/dates.js';
import { isDone, reviseSchedules } from '../src/habits.js';
import { countStreaks, settleThrough } from '../src/streaks.js';

const MONDAY = '2027-01-04';

const habitFrom = (day, settings, history = []) => ({
    schedules: reviseSchedules(history, { kind: 'check', days: WEEKDAYS, active: true, ...settings }, day),
});
const ticks = offsets => offsets.map(offset => ({ date: addDays(MONDAY, offset), value: 1 }));

test('Monday, Wednesday and Friday make a streak of 3 until the next Monday has passed', () => {
    const habit = habitFrom(MONDAY, { days: [1, 3, 5] });
    const streakAfter = days => countStreaks(habit, ticks([0, 2, 4]), addDays(MONDAY, days)).streak;

    expect([6, 7, 8].map(streakAfter)).toEqual([3, 3, 0]);
});

test('earlier days stay done when the target goes from 6 to 8', () => {
    const before = habitFrom(MONDAY, { kind: 'count', targetCount: 6 });
    const after = habitFrom('2027-01-06', { kind: 'count', targetCount: 8 }, before.schedules);

    expect(['2027-01-05', '2027-01-06'].map(date => isDone(after, { date, value: 6 }))).toEqual([
        true,
        false,
    ]);
});

test('streaks equal a plain day-by-day count, across clock changes, edits and settling', () => {
    const settings = fc.record({
        kind: fc.constant('count'),
        days: fc.subarray(WEEKDAYS, { minLength: 1 }),
        targetCount: fc.integer({ min: 1, max: 3 }),
        active: fc.constantFrom(true, true, true, false),
    });
    const livedDay = fc.record({
        edit: fc.oneof({ weight: 12, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: settings }),
        value: fc.constantFrom(3, 3, 3, 3, 3, 3, 2, 1, 0),
        settles: fc.boolean(),
    });
    // Each starts on a Monday, shortly before its zone's clocks change.
    const places = fc.constantFrom(
        ['America/New_York', '2027-11-01T16:00Z'],
        ['Europe/Berlin', '2027-03-22T11:00Z'],
        ['Pacific/Auckland', '2027-03-28T23:00Z'],
    );

    fc.assert(
        fc.property(
            places,
            settings,
            fc.array(livedDay, { maxLength: 70, size: 'max' }),
            ([zone, noon], first, lived) => {
                let habit = habitFrom(dayIn(zone, noon), first);
                let [current, streak, longestStreak, entries] = [first, 0, 0, []];

                lived.forEach(({ edit, value, settles }, index) => {
                    const date = dayIn(zone, Date.parse(noon) + index * 86_400_000);
                    current = edit ?? current;
                    habit = { ...habit, ...habitFrom(date, current, habit.schedules) };
                    entries.push({ date, value });
                    if (settles) {
                        habit = { ...habit, ...settleThrough(habit, entries, addDays(date, -5)) };
                        entries = entries.filter(entry => entry.date > habit.settledThrough);
                    }

                    const counts = current.active && current.days.includes((index % 7) + 1);
                    const wasDone = value >= current.targetCount;
                    streak += Number(counts && wasDone);
                    longestStreak = Math.max(longestStreak, streak);
                    expect(countStreaks(habit, entries, date)).toEqual({ streak, longestStreak });
                    streak = counts && !wasDone ? 0 : streak;
                });
            },
        ),
        { seed: 1, numRuns: 150 },
    );
});
