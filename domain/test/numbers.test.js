import fc from 'fast-check';

import { formatNumber, roundTo } from '../src/numbers.js';
import { typedNumberIn } from '../src/schemas/numbers.js';
import { LOAD, REPS, SECONDS } from '../src/schemas/workoutItems.js';
import { fromMetric } from '../src/units.js';

const messageFor = (schema, text) => schema.safeParse(text).error?.issues[0].message;
const pounds = typedNumberIn(LOAD, { units: 'imperial' });

test.each(['72,5', '72.5', ' 72.5 ', '72.50', '７２．５'])('the weight %j is 72.5', text => {
    expect(typedNumberIn(LOAD).parse(text)).toBe(72.5);
});

test.each(['1,200', '1.200', '1 200', '1\u202f200', "1'200", '1200'])('the count %j is 1200', text => {
    expect(typedNumberIn(SECONDS).parse(text)).toBe(1200);
});

test.each(['12abc', '1e3', '-5', '', '1.2.3', '501'])('the weight %j is refused with its range', text => {
    expect(messageFor(typedNumberIn(LOAD), text)).toBe('Enter a number from 0 to 500 kg.');
});

test('half a rep is refused', () => {
    expect(messageFor(typedNumberIn(REPS), '8.5')).toBe('Enter a whole number from 1 to 200.');
});

test('a range is named in her units, and its end is accepted', () => {
    expect(messageFor(pounds, '2000')).toBe('Enter a number from 0 to 1,102.3 lb.');
    expect(pounds.parse('1102.3')).toBeLessThanOrEqual(500);
});

test('a blank optional field is null, not zero', () => {
    expect(typedNumberIn(LOAD, { optional: true }).parse('  ')).toBeNull();
});

test('any weight typed in pounds comes back as typed', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 110_000 }), hundredths => {
            const typed = hundredths / 100;
            expect(roundTo(fromMetric(pounds.parse(String(typed)), 'mass', 'imperial'), 2)).toBe(typed);
        }),
        { seed: 1, examples: [[9000], [23_300], [1250]] },
    );
});

test('numbers are grouped, and lose their trailing zeros', () => {
    expect([formatNumber(6240), formatNumber(72.5, 2), formatNumber(-0.01, 1)]).toEqual([
        '6,240',
        '72.5',
        '0',
    ]);
});
