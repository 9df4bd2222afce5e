import fc from 'fast-check';

import { bestsFrom, isBestSet, resultsOf } from '../src/bests.js';
import { mostImprovedLift, progressIn } from '../src/lifts.js';
import { gentleNextStep, isUnlikelyLoad, nearestLoad, stepLoad } from '../src/loads.js';
import { typedLogDetails } from '../src/schemas/logDetails.js';
import { toMetric } from '../src/units.js';
import { lastTimeOf, plannedAgainstDone, withSet } from '../src/workoutLogs.js';

const lb = pounds => toMetric(pounds, 'mass', 'imperial');
const setsOf = (weightKg, reps, exerciseId = 'press') =>
    reps.map(count => ({ exerciseId, weightKg, reps: count }));
const logOn = (day, sets, fields) => {
    const date = `2027-01-0${day}`;
    return { id: `log-${day}`, date, startedAt: `${date}T09:00:00.000Z`, sets, ...fields };
};
const improvedBy = (...logs) =>
    bestsFrom(logs.flatMap(resultsOf))
        .filter(best => best.previousValue !== null)
        .map(best => best.metric);

describe('bests', () => {
    test('the same total in other sets is no volume best', () => {
        expect(
            improvedBy(logOn(1, setsOf(lb(15), [12, 10, 8])), logOn(2, setsOf(lb(15), [10, 10, 10]))),
        ).toEqual([]);
    });

    test('a best needs more than a hundredth', () => {
        expect(improvedBy(logOn(1, setsOf(30, [1])), logOn(2, setsOf(30.01, [1])))).toEqual([]);
        expect(improvedBy(logOn(1, setsOf(30, [8])), logOn(2, setsOf(30.02, [5])))).toEqual(['max_weight']);
    });

    test('bodyweight sets make a best of reps alone, in the order she trained', () => {
        expect(improvedBy(logOn(2, setsOf(null, [12])), logOn(1, setsOf(0, [10])))).toEqual(['max_reps']);
    });

    test('in an open workout only the first set at a new weight is marked, and none the first time', () => {
        const bests = bestsFrom(resultsOf(logOn(1, setsOf(20, [10]))));
        const [first, second] = setsOf(25, [10, 10]);
        expect([
            isBestSet(first, [], bests),
            isBestSet(second, [first], bests),
            isBestSet(first, [], []),
        ]).toEqual([true, false, false]);
    });
});

describe('the gentle next step', () => {
    const planned = [{ exerciseId: 'press', sets: 2, reps: 10 }];
    const after = (...logs) => gentleNextStep({ reps: 10 }, lastTimeOf(logs, 'press'), 'metric');

    test.each([
        [30, [11, 12], { weightKg: 32.5, reps: 10 }],
        [25, [11, 11], { weightKg: 27.5, reps: 10 }],
        [5, [11, 12], { weightKg: 5, reps: 12 }],
        [5, [14, 15], { weightKg: 5, reps: 15 }],
        [5, [15, 15], { weightKg: 6, reps: 10 }],
        [null, [12, 12], { weightKg: null, reps: 13 }],
        [null, [15, 15], null],
        [30, [12, 10], null],
        [30, [12], null],
    ])('after %s kg for %j is %j', (weightKg, reps, expected) => {
        expect(after(logOn(1, setsOf(weightKg, reps), { planned }))).toEqual(expected);
    });

    test('is not offered after pain, then or since', () => {
        const strong = logOn(1, setsOf(30, [12, 12]), { planned });
        expect(after({ ...strong, pain: true })).toBeNull();
        expect(after(logOn(2, [], { pain: true }), strong)).toBeNull();
    });
});

test('a step up the rack and a step down come back to the same weight', () => {
    fc.assert(
        fc.property(
            fc.double({ min: 0, max: 490, noNaN: true }),
            fc.constantFrom('metric', 'imperial'),
            (weightKg, units) => {
                const onRack = stepLoad(weightKg, 1, units);
                expect(onRack).toBeGreaterThan(weightKg);
                expect(stepLoad(stepLoad(onRack, 1, units), -1, units)).toBe(onRack);
            },
        ),
        { seed: 2 },
    );
    expect([stepLoad(0, -1, 'metric'), stepLoad(500, 1, 'metric')]).toEqual([0, 500]);
});

test('a load suggested in kilos becomes a real dumbbell in pounds', () => {
    expect([nearestLoad(8, 'imperial'), nearestLoad(lb(12), 'imperial'), nearestLoad(12, 'metric')]).toEqual([
        lb(17.5),
        lb(12),
        12,
    ]);
});

test('double her last weight is questioned, and a first weight is not', () => {
    expect([
        isUnlikelyLoad(150, 15),
        isUnlikelyLoad(2, 20),
        isUnlikelyLoad(20, 15),
        isUnlikelyLoad(20, null),
    ]).toEqual([true, true, false, false]);
});

test('the most improved lift rose by the largest share, and a chart has a point a day', () => {
    const logs = [
        logOn(5, [...setsOf(50, [8]), ...setsOf(6, [8], 'curl')]),
        logOn(1, [...setsOf(40, [8]), ...setsOf(4, [8], 'curl')]),
        logOn(1, setsOf(35, [8])),
    ];
    expect(mostImprovedLift(logs, '2027-01-01', '2027-01-05')).toEqual({
        exerciseId: 'curl',
        fromKg: 4,
        toKg: 6,
    });
    expect(mostImprovedLift(logs, '2027-01-02', '2027-01-05')).toBeNull();
    expect(progressIn(logs, 'press').get('max_weight')).toEqual([
        { date: '2027-01-01', value: 40 },
        { date: '2027-01-05', value: 50 },
    ]);
});

test('correcting the weight of set 3 keeps all reps, and a skipped exercise can be filled in', () => {
    const log = logOn(1, setsOf(15, [12, 10, 8]), {
        planned: [{ exerciseId: 'press' }, { exerciseId: 'row' }],
    });
    const corrected = withSet(log, { groupIndex: 0, setIndex: 2 }, { ...log.sets[2], weightKg: 20 });
    expect(corrected.sets.map(set => `${set.weightKg}×${set.reps}`)).toEqual(['15×12', '15×10', '20×8']);

    const filled = withSet(log, { groupIndex: 1, setIndex: 0 }, { exerciseId: 'row', reps: 5 });
    expect(plannedAgainstDone(filled).map(group => group.sets.length)).toEqual([3, 1]);
});

describe('an activity', () => {
    const walk = { title: 'Walk', date: '2027-01-11', time: null, minutes: '45', note: '' };
    const parseAt = (now, fields) =>
        typedLogDetails({ timeZone: 'UTC', clock: () => now }).safeParse({ ...walk, ...fields });

    test('without a time has just ended, but never starts on the day before', () => {
        expect(parseAt('2027-01-11T09:00:00.000Z').data.startedAt).toBe('2027-01-11T08:15:00.000Z');
        expect(parseAt('2027-01-11T00:10:00.000Z').data.startedAt).toBe('2027-01-11T00:00:00.000Z');
    });

    test('cannot start later today', () => {
        expect(parseAt('2027-01-11T09:00:00.000Z', { time: '18:00' }).error.issues).toMatchObject([
            { path: ['time'], message: 'Choose a time that has passed.' },
        ]);
    });
});
