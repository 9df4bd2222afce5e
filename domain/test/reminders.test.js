import fc from 'fast-check';

import { addDays, dayIn, eachDay, instantAt, timeIn, weekdayOf, WEEKDAYS } from '../src/dates.js';
import { DAYS_AHEAD, MAX_REMINDERS, planReminders, timerAlertOf } from '../src/reminders.js';
import { WORKOUT_STATES } from '../src/schedule.js';

const MONDAY = '2027-01-11';

const habit = ({ id = 'walk', days = WEEKDAYS, target = 1, values = {}, reminderTime = '18:00' } = {}) => ({
    id,
    reminderTime,
    startDate: '2027-01-01',
    schedules: [{ from: '2027-01-01', days, target }],
    valueByDay: new Map(Object.entries(values)),
});
const workout = fields => ({ id: 'legs', date: MONDAY, state: 'scheduled', ...fields });

const timesOf = (agenda, now = `${MONDAY}T15:00:00.000Z`, timeZone = 'UTC') =>
    planReminders({ workouts: [], habits: [], defaultTime: '18:00', ...agenda }, { now, timeZone }).map(
        ({ at }) => at.slice(0, 16),
    );

test('a habit done at 15:00 has no reminder at 18:00, and one tomorrow', () => {
    expect(timesOf({ habits: [habit({ values: { [MONDAY]: 1 } })] })[0]).toBe('2027-01-12T18:00');
});

test('today’s reminder stays when she ticks yesterday, or has done only part of her count', () => {
    expect(timesOf({ habits: [habit({ values: { '2027-01-10': 1 } })] })[0]).toBe(`${MONDAY}T18:00`);
    expect(timesOf({ habits: [habit({ target: 8, values: { [MONDAY]: 7 } })] })[0]).toBe(`${MONDAY}T18:00`);
});

test('of 192 reminders the soonest 60 are set, and topped up as they pass', () => {
    const workouts = eachDay(MONDAY, addDays(MONDAY, 63)).flatMap(date =>
        ['16:00', '17:00', '18:00'].map(reminderTime =>
            workout({ id: date + reminderTime, date, reminderTime }),
        ),
    );
    const all = workouts.map(({ date, reminderTime }) => `${date}T${reminderTime}`);

    expect(all).toHaveLength(192);
    expect(timesOf({ workouts })).toEqual(all.slice(0, 60));
    expect(timesOf({ workouts }, '2027-01-13T08:00:00.000Z')).toEqual(all.slice(6, 66));
});

test('with her usual time cleared, only a workout with a time of its own reminds her', () => {
    const workouts = [workout(), workout({ id: 'arms', reminderTime: '19:30' })];
    expect(timesOf({ workouts, defaultTime: null })).toEqual([`${MONDAY}T19:30`]);
});

test('18:00 stays 18:00 in New York when the clocks change', () => {
    expect(
        timesOf({ habits: [habit()] }, '2027-11-06T15:00:00.000Z', 'America/New_York').slice(0, 2),
    ).toEqual(['2027-11-06T22:00', '2027-11-07T23:00']);
});

test('an open workout alerts her at the end of a rest or a timed set, and otherwise not', () => {
    const at = `${MONDAY}T15:01:30.000Z`;
    expect(timerAlertOf({ scheduledWorkoutId: 'legs', restEndsAt: at })).toMatchObject({
        kind: 'rest',
        refId: 'legs',
        at,
    });
    expect(timerAlertOf({ hold: { endsAt: at } })).toMatchObject({ kind: 'hold', at });
    expect([null, { restEndsAt: null, hold: null }].map(timerAlertOf)).toEqual([null, null]);
});

test('any agenda gives the soonest of what is still to do, once each, at her own times', () => {
    const start = '2027-03-01';
    const days = eachDay(start, addDays(start, 130));
    const anyDay = fc.constantFrom(...days.slice(0, 30));
    const anyTime = fc.constantFrom(null, '00:00', '07:30', '18:00', '23:59');
    const workouts = fc.array(
        fc.record({
            date: anyDay,
            state: fc.constantFrom('scheduled', ...WORKOUT_STATES),
            reminderTime: anyTime,
            reminderOff: fc.boolean(),
            pausedOn: fc.option(anyDay),
        }),
        { maxLength: 40, size: 'max' },
    );
    const habits = fc.array(
        fc.record({
            days: fc.subarray(WEEKDAYS),
            target: fc.integer({ min: 1, max: 3 }),
            values: fc.dictionary(anyDay, fc.nat(3)),
            reminderTime: anyTime,
        }),
        { maxLength: 5 },
    );
    const timeZone = fc.constantFrom('UTC', 'Europe/London', 'Pacific/Auckland', 'America/Los_Angeles');
    const situation = fc.record({
        workouts,
        habits,
        defaultTime: anyTime,
        timeZone,
        halfHours: fc.nat(1200),
    });

    const holds = her => {
        const now = new Date(Date.parse(days[1]) + her.halfHours * 1_800_000).toISOString();
        const lastDay = addDays(dayIn(her.timeZone, now), DAYS_AHEAD);
        const owed = [
            ...her.workouts
                .filter(
                    one =>
                        one.state === 'scheduled' &&
                        !one.reminderOff &&
                        !(one.pausedOn && one.pausedOn <= one.date),
                )
                .map(one => [one.date, one.reminderTime ?? her.defaultTime]),
            ...her.habits.flatMap(one =>
                days
                    .filter(
                        day =>
                            day <= lastDay &&
                            one.days.includes(weekdayOf(day)) &&
                            (one.values[day] ?? 0) < one.target,
                    )
                    .map(day => [day, one.reminderTime]),
            ),
        ].flatMap(([day, time]) => (time ? instantAt(her.timeZone, day, time) : []));

        const plan = planReminders(
            {
                workouts: her.workouts.map((one, id) => workout({ ...one, id })),
                habits: her.habits.map((one, id) => habit({ ...one, id })),
                defaultTime: her.defaultTime,
            },
            { now, timeZone: her.timeZone },
        );

        const isAhead = at => at > now;
        expect(plan.map(({ at }) => at).filter(isAhead)).toEqual(
            owed.filter(isAhead).sort().slice(0, MAX_REMINDERS),
        );
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        expect(plan.map(({ at }) => timeIn(her.timeZone, at))).toEqual(plan.map(({ time }) => time));
    };
    fc.assert(fc.property(situation, holds), { seed: 1800, numRuns: 150 });
});
