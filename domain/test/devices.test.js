import { firstDayToSync, sleepOn } from '../src/devices.js';

test.each([
    ['a first sync reads 30 days', undefined, '2026-12-12'],
    ['a later one goes back a week before the last, however long ago that was', '2026-10-08', '2026-10-01'],
    ['a last sync by a clock that ran ahead hides nothing', '2028-01-01', '2026-12-12'],
])('%s', (name, syncedOn, from) => {
    expect(firstDayToSync(syncedOn, '2027-01-11')).toBe(from);
});

test('a night that two sources measured is the longer, not their sum', () => {
    const stats = [
        { date: '2027-01-10', sleepMin: 500, source: 'Ring' },
        { date: '2027-01-11', sleepMin: 430, source: 'Ring' },
        { date: '2027-01-11', sleepMin: 410, source: 'Watch' },
        { date: '2027-01-11', sleepMin: null, source: 'Phone' },
    ];
    expect(sleepOn(stats, '2027-01-11')).toBe(stats[1]);
});
