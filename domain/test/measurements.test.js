import fc from 'fast-check';

import { addDays } from '../src/dates.js';
import { isFarFrom, newestPerSource, oneADay, readingNear, withinMonths } from '../src/measurements.js';
import { trendOf, weeklyRate } from '../src/trend.js';

const DAY = '2027-01-11';

const reading = (value, time, provider = null, date = DAY) => ({
    id: `${date}/${time}`,
    site: 'weight',
    date,
    value,
    provider,
    source: provider ? 'import' : 'app',
    recordedAt: `${date}T${time}:00.000Z`,
});

const valuesOf = points => points.map(point => point.value);

describe('several readings on one day', () => {
    const own = [reading(70, '07:00'), reading(70.2, '07:05')];
    const imports = [
        reading(71, '08:00', 'Scale'),
        reading(71.4, '09:00', 'Ring'),
        reading(71.2, '20:00', 'Scale'),
    ];

    test('her own newest one counts, however late an import comes', () => {
        expect(valuesOf(oneADay([...imports, ...own]))).toEqual([70.2]);
    });

    test('without her own, the newest import counts', () => {
        expect(valuesOf(oneADay(imports))).toEqual([71.2]);
    });

    test('the list keeps the newest of each source, whatever order they arrive in', () => {
        const all = [...own, ...imports, reading(69, '07:00', null, '2027-01-10')];
        fc.assert(
            fc.property(fc.shuffledSubarray(all, { minLength: all.length }), shuffled => {
                expect(valuesOf(newestPerSource(shuffled))).toEqual([70.2, 71.4, 71.2, 69]);
            }),
            { seed: 1 },
        );
    });
});

test.each([
    ['weight', 70, 76.9, false],
    ['weight', 70, 77, true],
    ['weight', 70, 7, true],
    ['waist', 80, 70, false],
    ['waist', 80, 31.5, true],
])('a %s of %d followed by %d is doubted: %s', (site, last, value, isDoubted) => {
    expect(isFarFrom({ site, value: last }, value)).toBe(isDoubted);
});

test('a back-dated reading is compared with those of its own time', () => {
    const daily = [reading(90, '07:00', null, '2025-01-01'), reading(70, '07:00')];
    expect(['2024-06-01', '2025-02-01', DAY].map(day => readingNear(daily, day).value)).toEqual([90, 90, 70]);
});

test('a month back from 31 March starts on the last day of February', () => {
    const points = [{ date: '2027-02-27' }, { date: '2027-02-28' }];
    expect(withinMonths(points, 1, '2027-03-31')).toEqual([{ date: '2027-02-28' }]);
});

describe('the weight trend', () => {
    const weighIns = fc.array(
        fc.record({
            gap: fc.integer({ min: 1, max: 40 }),
            value: fc.double({ min: 40, max: 150, noNaN: true }),
        }),
        { minLength: 1, maxLength: 60 },
    );

    const dated = steps => {
        let date = DAY;
        return steps.map(({ gap, value }) => ({ date: (date = addDays(date, gap)), value }));
    };

    const everyDay = (count, valueOn) =>
        dated(Array.from({ length: count }, (_, day) => ({ gap: 1, value: valueOn(day) })));

    test('equals moving a tenth of the way to a reading for each day of its gap', () => {
        fc.assert(
            fc.property(weighIns, steps => {
                const trend = trendOf(dated(steps));
                let expected = steps[0].value;
                steps.forEach(({ gap, value }, index) => {
                    for (let day = 0; day < gap; day++) {
                        expected += (value - expected) / 10;
                    }
                    expect(trend[index].value).toBeCloseTo(expected, 8);
                });
            }),
            { seed: 1 },
        );
    });

    test('takes a tenth of an overnight jump', () => {
        expect(trendOf(everyDay(10, day => (day === 9 ? 71.5 : 70))).at(-1).value).toBeCloseTo(70.15);
    });

    test('gives the rate of a steady loss, through daily swings', () => {
        const trend = trendOf(everyDay(120, day => 80 - (0.5 * day) / 7 + (day % 2 ? 0.6 : -0.6)));
        expect(weeklyRate(trend)).toBeCloseTo(-0.5, 2);
    });

    test('has no rate until it spans a week', () => {
        const rateAfter = days => weeklyRate(trendOf(everyDay(days, () => 70)));
        expect([0, 1, 7, 8].map(rateAfter)).toEqual([null, null, null, 0]);
    });
});
