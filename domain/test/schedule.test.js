import fc from 'fast-check';

import { followPlan, lastDayOf, plansOn, resume, weeksOf } from '../src/assignments.js';
import { addDays, daysBetween, weekdayOf } from '../src/dates.js';
import {
    carryTailoring,
    estimateMinutes,
    nextMonday,
    placeWorkouts,
    reminderTimeOf,
    stateOn,
} from '../src/schedule.js';

const planWith = (weeks, slots) => ({
    weeks,
    workouts: slots.map(([week, dayOfWeek]) => ({
        id: `${week}/${dayOfWeek}`,
        week,
        dayOfWeek,
        title: 'Legs',
        items: [],
    })),
});

const anyDay = fc.nat(1500).map(offset => addDays('2026-01-01', offset));
const anyPlan = fc.integer({ min: 1, max: 52 }).chain(weeks =>
    fc
        .uniqueArray(fc.tuple(fc.integer({ min: 1, max: weeks }), fc.integer({ min: 1, max: 7 })), {
            minLength: 1,
            maxLength: 40,
            selector: String,
        })
        .map(slots => planWith(weeks, slots)),
);
const anyBreaks = fc.array(fc.record({ after: fc.nat(30), lasting: fc.nat(40) }), { maxLength: 4 });
const check = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });

const assigned = (plan, startDate) => {
    const assignment = { startDate, weeks: plan.weeks, pauses: [] };
    const workouts = placeWorkouts(plan, assignment).map(workout => ({
        ...workout,
        id: workout.planWorkoutId,
        state: 'scheduled',
    }));
    return { assignment, workouts, today: addDays(startDate, -3) };
};

const afterBreak = ({ assignment, workouts, today }, { after, lasting }) => {
    const pausedOn = addDays(today, after);
    const resumedOn = addDays(pausedOn, lasting);
    const { pauses, moved } = resume({ ...assignment, pausedOn }, workouts, resumedOn);
    return {
        assignment: { ...assignment, pauses },
        workouts: workouts.map(workout => moved.find(({ id }) => id === workout.id) ?? workout),
        today: resumedOn,
        pausedOn,
    };
};

test('every workout is placed once, in its own week and on its own day of that week', () => {
    check(anyPlan, anyDay, (plan, startDate) => {
        const { assignment, workouts } = assigned(plan, startDate);
        expect(workouts).toHaveLength(plan.workouts.length);
        for (const { date, week, dayOfWeek } of workouts) {
            const offset = daysBetween(startDate, date);
            expect([Math.floor(offset / 7) + 1, (offset % 7) + 1]).toEqual([week, dayOfWeek]);
            expect(date <= lastDayOf(assignment)).toBe(true);
        }
    });
});

test('resuming keeps weekdays and the past, misses nothing, and waits less than a week', () => {
    check(anyPlan, anyDay, anyBreaks, (plan, startDate, breaks) => {
        let before = assigned(plan, startDate);
        for (const pause of breaks) {
            const after = afterBreak(before, pause);
            const isHeld = (_, index) => before.workouts[index].date >= after.pausedOn;
            const held = after.workouts.filter(isHeld);

            const weekdays = ({ workouts }) => workouts.map(({ date }) => weekdayOf(date));
            const past = ({ workouts }) => workouts.filter((...each) => !isHeld(...each));
            expect(weekdays(after)).toEqual(weekdays(before));
            expect(past(after)).toEqual(past(before));
            expect(held.map(workout => stateOn(workout, after.today))).not.toContain('missed');
            if (after.assignment.pauses !== before.assignment.pauses) {
                expect(daysBetween(after.today, held[0].date)).toBeLessThan(7);
            }
            before = after;
        }
    });
});

test('after any pauses, placing the plan afresh gives the same days, and every week keeps a number', () => {
    check(anyPlan, anyDay, anyBreaks, (plan, startDate, breaks) => {
        const { assignment, workouts } = breaks.reduce(afterBreak, assigned(plan, startDate));
        expect(placeWorkouts(plan, assignment).map(({ date }) => date)).toEqual(
            workouts.map(({ date }) => date),
        );

        const weeks = weeksOf({ ...assignment, endDate: lastDayOf(assignment) }, workouts);
        for (const { date, week } of workouts) {
            expect(weeks.find(({ from, to }) => from <= date && date <= to).number).toBe(week);
        }
    });
});

test('a repeated week with new ids does not double a tailored workout', () => {
    const plan = planWith(2, [
        [1, 1],
        [2, 1],
    ]);
    const { assignment, workouts, today } = assigned(plan, '2027-01-11');
    workouts[1].tailored = true;
    const repeated = { ...plan, workouts: plan.workouts.map(each => ({ ...each, id: `new ${each.id}` })) };

    expect(followPlan(repeated, assignment, workouts, today)).toMatchObject({
        added: [],
        removed: [],
        changed: [{ id: '1/1', planWorkoutId: 'new 1/1' }],
    });
});

test('an edit adds and moves workouts only into days that are still ahead', () => {
    const plan = planWith(2, [
        [1, 5],
        [2, 1],
    ]);
    const { assignment, workouts } = assigned(plan, '2027-01-11');
    const edited = planWith(2, [
        [1, 5],
        [2, 1],
        [1, 2],
        [2, 6],
    ]);
    edited.workouts[0].dayOfWeek = 1;
    edited.workouts[1].dayOfWeek = 2;

    const { added, changed } = followPlan(edited, assignment, workouts, '2027-01-13');
    expect(added.map(({ date }) => date)).toEqual(['2027-01-23']);
    expect(changed.map(({ date }) => date)).toEqual(['2027-01-15', '2027-01-19']);
});

test('tailoring carries a swap and a cleared load forward, and leaves other progress alone', () => {
    const item = (exerciseId, reps, suggestedKg) => ({ exerciseId, sets: 3, reps, suggestedKg });
    const before = [item('squat', 8, 10), item('lunge', 8, 4)];
    const after = [item('bridge', 12, null), item('squat', 8, null)];

    expect(carryTailoring({ before, after }, [item('squat', 10, 12), item('lunge', 10, 6)])).toEqual([
        item('bridge', 12, null),
        item('squat', 10, null),
    ]);
});

test('she sees out a replaced plan before the next one shows', () => {
    const old = { status: 'done', startDate: '2027-01-04', endDate: '2027-01-17', totalCount: 4 };
    const next = { status: 'active', startDate: '2027-01-18', endDate: '2027-02-14', totalCount: 8 };

    expect(plansOn([old, next], '2027-01-17')).toEqual({ current: old, next });
    expect(plansOn([old, next], '2027-01-18')).toEqual({ current: next });
    expect(plansOn([old, next], '2027-06-01')).toEqual({ current: next });
});

test.each([
    [{}, '18:00'],
    [{ reminderTime: '07:00' }, '07:00'],
    [{ reminderTime: '07:00', reminderOff: true }, null],
    [{ state: 'skipped' }, null],
    [{ pausedOn: '2027-01-11' }, null],
])('a workout with %o reminds her at %s', (fields, time) => {
    expect(reminderTimeOf({ date: '2027-01-11', state: 'scheduled', ...fields }, '18:00')).toBe(time);
});

test('next Monday is always ahead', () => {
    expect(['2027-01-10', '2027-01-11'].map(nextMonday)).toEqual(['2027-01-11', '2027-01-18']);
});

test('an estimate counts work and rest, to the nearest five minutes', () => {
    expect(estimateMinutes(Array(5).fill({ sets: 3, reps: 10, restSec: 80 }))).toBe(35);
    expect(estimateMinutes([{ sets: 1, seconds: 20, restSec: 0 }])).toBe(5);
});
