import { firstDayToSync, sleepOn } from '../src/devices.js';

test.each([
    ['a first sync reads 30 days', {}, '2026-12-12'],
    [
        'a later one goes back a week before the last, however long ago that was',
        { syncedOn: '2026-10-08' },
        '2026-10-01',
    ],
    ['a last sync by a clock that ran ahead hides nothing', { syncedOn: '2028-01-01' }, '2026-12-12'],
    ['a new phone carries on from the old one', { lastSyncAt: '2026-10-08T09:00:00.000Z' }, '2026-10-01'],
])('%s', (name, last, from) => {
    expect(firstDayToSync(last, '2027-01-11')).toBe(from);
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
