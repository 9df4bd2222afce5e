import fc from 'fast-check';

import { addDays, dayIn, daysBetween, instantAt, mondayOf, weekdayOf } from '../src/dates.js';

const anyDay = fc.integer({ min: 0, max: 4000 }).map(offset => addDays('2022-01-01', offset));

test('an Auckland morning is already the next day while UTC is not', () => {
    expect(dayIn('Pacific/Auckland', '2027-01-11T19:00:00Z')).toBe('2027-01-12');
});

test('whole weeks keep the weekday, whatever the clocks do', () => {
    fc.assert(
        fc.property(anyDay, fc.integer({ min: -60, max: 60 }), (day, weeks) => {
            const later = addDays(day, weeks * 7);
            expect(weekdayOf(later)).toBe(weekdayOf(day));
            expect(daysBetween(mondayOf(day), mondayOf(later))).toBe(weeks * 7);
        }),
        { seed: 1 },
    );
});

test('a local time falls on its own day in every zone', () => {
    const zones = fc.constantFrom('America/New_York', 'Europe/Berlin', 'Pacific/Auckland', 'Asia/Kolkata');
    fc.assert(
        fc.property(anyDay, zones, fc.constantFrom('00:00', '02:30', '23:59'), (day, zone, time) => {
            expect(dayIn(zone, instantAt(zone, day, time))).toBe(day);
        }),
        { seed: 1 },
    );
});
