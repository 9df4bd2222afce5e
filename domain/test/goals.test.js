import fc from 'fast-check';

import { dailySteps, distinctWorkouts } from '../src/activity.js';
import { addDays } from '../src/dates.js';
import { awaitsCelebration, isTowardGoal, progressOf, reviewGoal } from '../src/goals.js';
import { currentValueOf } from '../src/goalValues.js';
import { lockedBadges } from '../src/lockedBadges.js';

const WEDNESDAY = '2027-01-13';
const ago = days => addDays(WEDNESDAY, -days);

const LOSE_TEN = { metric: 'weight', startValue: 80, targetValue: 70, startDate: ago(30), status: 'active' };

const weights = (...pairs) => ({
    readings: pairs.map(([days, value]) => ({ site: 'weight', date: ago(days), value })),
});

const review = (goal, records, period) =>
    reviewGoal(goal, records, { today: WEDNESDAY, since: ago(60), ...period });

const workout = (date, from, to, source = 'app') => ({
    date,
    source,
    startedAt: `${date}T${from}:00.000Z`,
    endedAt: `${date}T${to}:00.000Z`,
});

test.each([
    [75, 50],
    [82, 0],
    [null, 0],
    [70.01, 99],
    [70, 100],
    [65, 100],
])('from 80 to 70, a weight of %s is %i%%', (value, progress) => {
    expect(progressOf(LOSE_TEN, value)).toBe(progress);
});

test('progress follows the formula in either direction, and is 100 only at the target', () => {
    const tenths = fc.integer({ min: 400, max: 1200 }).map(value => value / 10);
    fc.assert(
        fc.property(tenths, tenths, tenths, (startValue, targetValue, value) => {
            fc.pre(startValue !== targetValue);
            const exact = Math.min(
                100,
                Math.max(0, (100 * (value - startValue)) / (targetValue - startValue)),
            );
            const progress = progressOf({ startValue, targetValue }, value);

            expect(Math.abs(progress - exact)).toBeLessThan(1);
            expect(progress === 100).toBe(
                targetValue > startValue ? value >= targetValue : value <= targetValue,
            );
        }),
        { seed: 1, numRuns: 500 },
    );
});

test('through any additions, corrections and deletions, a goal is achieved just while a reading reaches it', () => {
    const edit = fc.tuple(fc.nat(8), fc.option(fc.integer({ min: 68, max: 78 })));
    fc.assert(
        fc.property(fc.array(edit, { maxLength: 25 }), edits => {
            const byDay = new Map();
            let goal = LOSE_TEN;
            for (const [days, value] of edits) {
                const kept = [...byDay.set(days, value)].filter(([, weight]) => weight !== null);
                goal = review(goal, weights(...kept));
                expect(goal.status).toBe(kept.some(([, weight]) => weight <= 70) ? 'achieved' : 'active');
            }
        }),
        { seed: 1 },
    );
});

test('a weight from before the goal was set does not achieve it', () => {
    expect(review(LOSE_TEN, weights([40, 69], [1, 75]))).toMatchObject({ status: 'active', progress: 50 });
});

test('an old achievement stands on a phone that no longer holds its reading', () => {
    const achieved = { ...LOSE_TEN, status: 'achieved', achievedOn: ago(20) };
    expect(review(achieved, weights([0, 74]), { trustsBefore: ago(7) })).toMatchObject({
        status: 'achieved',
        progress: 100,
    });
});

test('an abandoned goal is not achieved', () => {
    expect(review({ ...LOSE_TEN, status: 'abandoned' }, weights([0, 69])).status).toBe('abandoned');
});

test('workouts count from Monday, and a full week stays achieved in the next', () => {
    const logs = [9, 7, 3, 2].map(days => workout(ago(days), '18:00', '18:40'));
    const goal = { metric: 'workouts_per_week', startValue: 0, targetValue: 3, startDate: ago(30) };
    expect(review(goal, { logs })).toMatchObject({ currentValue: 1, status: 'achieved', achievedOn: ago(3) });
});

test('an import that overlaps a logged workout, or another import, counts once', () => {
    const logged = workout(WEDNESDAY, '18:00', '18:40');
    const walk = workout(WEDNESDAY, '18:40', '19:10', 'import');
    const echoes = [
        workout(WEDNESDAY, '18:01', '18:39', 'import'),
        workout(WEDNESDAY, '18:45', '19:12', 'import'),
    ];
    expect(distinctWorkouts([...echoes, logged, walk])).toEqual([logged, walk]);
});

test('steps from two sources are never added', () => {
    const watch = { date: WEDNESDAY, steps: 6500, source: 'Watch' };
    const others = [
        { date: WEDNESDAY, steps: 6000, source: 'Phone' },
        { date: ago(1), steps: null, source: 'Ring' },
    ];
    expect(dailySteps([watch, ...others])).toEqual([watch]);
});

test('steps are the mean of the last seven full days that have data', () => {
    const counted = [1, 2, 4, 5, 6, 7, 8].map(days => ({
        date: ago(days),
        steps: days === 1 ? 15_000 : 8000,
    }));
    const stats = [...counted, { date: WEDNESDAY, steps: 100 }, { date: ago(9), steps: 100 }];
    expect(currentValueOf('steps', { stats }, WEDNESDAY)).toBe(9000);
    expect(currentValueOf('steps', { stats: [] }, WEDNESDAY)).toBeNull();
});

test('a celebration is owed once, and again only for an achievement after it', () => {
    const owed = celebratedOn => awaitsCelebration({ status: 'achieved', achievedOn: ago(1), celebratedOn });
    expect([null, ago(1), WEDNESDAY, ago(20)].map(owed)).toEqual([true, false, false, true]);
});

test('a goal for a site outranks her main goal in judging a change', () => {
    const gain = { ...LOSE_TEN, startValue: 60, targetValue: 64 };
    expect(isTowardGoal({ goals: [], mainGoal: 'fat_loss' }, 'weight', -1)).toBe(true);
    expect(isTowardGoal({ goals: [gain], mainGoal: 'fat_loss' }, 'weight', -1)).toBe(false);
    expect(isTowardGoal({ goals: [], mainGoal: 'tone' }, 'weight', -1)).toBe(false);
});

test('a locked streak badge names the nearest habit that can still earn it', () => {
    const habits = [
        { id: 'water', active: true, streak: 4 },
        { id: 'protein', active: true, streak: 12 },
        { id: 'retired', active: false, streak: 25 },
    ];
    const earned = [{ kind: 'first_workout' }, { kind: 'streak_7', refId: 'protein' }];

    expect(lockedBadges(earned, habits).map(({ kind, habit }) => [kind, habit?.id])).toEqual([
        ['personal_best', undefined],
        ['streak_7', 'water'],
        ['streak_30', 'protein'],
        ['streak_100', 'protein'],
    ]);
});
