import { addDays } from '@damson/domain/dates';

import { layOutChart, timeOf } from '../components/chart/chartLayout';

const SIZE = { width: 324, height: 180, scale: 1 };

const daily = values => values.map((value, day) => ({ date: addDays('2027-01-01', day), value }));

test('points lie as far apart as their days', () => {
    const points = ['2027-01-01', '2027-01-02', '2027-01-10'].map(date => ({ date, value: 70 }));
    const [first, second, tenth] = points.map(timeOf).map(layOutChart({ ...SIZE, points }).x);

    expect((tenth - second) / (second - first)).toBeCloseTo(8);
});

test.each([[[80, 79.4, 78.9]], [[80]], [[80, 80, 80]], [[79.41, 79.42]]])(
    'the axis stays close around %j',
    values => {
        const points = daily(values);
        const { x, y, inset, valueTicks, dateTicks } = layOutChart({ ...SIZE, points });
        const [bottom, top] = y.domain();

        expect(top - bottom).toBeLessThanOrEqual(2);
        expect(valueTicks.length).toBeGreaterThan(1);
        expect(new Set(valueTicks.map(tick => tick.label)).size).toBe(valueTicks.length);
        expect(dateTicks[0].date).toBe('2027-01-01');
        for (const point of points) {
            expect(y(point.value)).toBeGreaterThan(inset.top);
            expect(y(point.value)).toBeLessThan(SIZE.height - inset.bottom);
            expect(x(timeOf(point))).toBeGreaterThanOrEqual(inset.left);
        }
    },
);

test('the axis reaches for a goal, unless that would flatten the readings', () => {
    const bottomWith = goal => layOutChart({ ...SIZE, points: daily([80, 79.4, 78.9]), goal }).y.domain()[0];

    expect(bottomWith(75)).toBeLessThan(75);
    expect(bottomWith(60)).toBeGreaterThan(78);
});

test.each([
    [324, 1],
    [254, 2],
])('at %i wide with text at %i×, no two dates overlap over any span', (width, scale) => {
    for (let days = 1; days < 2000; days += 3) {
        const points = [0, days].map(day => ({ date: addDays('2022-03-17', day), value: 154 }));
        const { dateTicks, dateWidth } = layOutChart({ ...SIZE, width, scale, points });
        const gaps = dateTicks.slice(1).map((tick, index) => tick.left - dateTicks[index].left);

        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(dateWidth);
    }
});
