import fc from 'fast-check';

import {
    ghostFor,
    limitAlignment,
    readingsAround,
    sharedView,
    timeApart,
    toCheckIns,
} from '../src/photos.js';
import { photoChanges } from '../src/schemas/photos.js';

const photo = (date, view, extras) => ({ date, view, createdAt: `${date}T09:00:00.000Z`, ...extras });

const [october, november, novemberSide, january] = [
    photo('2026-10-15', 'side'),
    photo('2026-11-12', 'front'),
    photo('2026-11-12', 'side'),
    photo('2027-01-07', 'front'),
];
const checkIns = toCheckIns([november, october, january, novemberSide]);

test('photos are gathered by date, newest first', () => {
    expect(checkIns).toEqual([
        { date: '2027-01-07', front: january },
        { date: '2026-11-12', front: november, side: novemberSide },
        { date: '2026-10-15', side: october },
    ]);
});

test('of rivals for one place, an unsent photo shows, and else the one stored last, in whatever order', () => {
    const later = { ...january, createdAt: '2027-01-08T09:00:00.000Z' };
    const unsent = { date: january.date, view: 'front', pending: {} };

    fc.assert(
        fc.property(fc.shuffledSubarray([january, later, unsent], { minLength: 2 }), rivals => {
            expect(toCheckIns(rivals)[0].front).toBe(rivals.includes(unsent) ? unsent : later);
        }),
        { seed: 3 },
    );
});

test('the ghost is the last photo of that view before the date, or else the first after it', () => {
    expect(ghostFor(checkIns, 'side', '2027-01-11')).toBe(novemberSide);
    expect(ghostFor(checkIns, 'front', '2027-01-07')).toBe(november);
    expect(ghostFor(checkIns, 'front', '2026-01-01')).toBe(november);
    expect(ghostFor(checkIns, 'back', '2027-01-11')).toBeNull();
});

test('a comparison opens on a view that both dates have, or else on one of the later date', () => {
    expect(sharedView(checkIns[2], checkIns[1])).toBe('side');
    expect(sharedView(checkIns[2], checkIns[0])).toBe('front');
});

test('wherever she leaves a picture, its alignment can be stored and settles there', () => {
    const anywhere = fc.double({ min: -50, max: 50, noNaN: true });

    fc.assert(
        fc.property(fc.record({ scale: anywhere, x: anywhere, y: anywhere }), left => {
            const alignment = limitAlignment(left);
            expect(photoChanges.safeParse({ alignment }).success).toBe(true);
            expect(JSON.stringify(limitAlignment(alignment))).toBe(JSON.stringify(alignment));
        }),
        { seed: 3 },
    );
});

test('a change is told from the readings nearest to each date, if there is one within a week', () => {
    const readings = [
        { date: '2026-10-10', value: 81 },
        { date: '2026-10-16', value: 80 },
        { date: '2026-12-31', value: 76 },
    ];

    expect(readingsAround(readings, '2026-10-15', '2027-01-07')).toEqual({ from: 80, to: 76 });
    expect(readingsAround(readings, '2026-10-15', '2027-01-08')).toBeNull();
    expect(readingsAround(readings, '2026-12-30', '2027-01-02')).toBeNull();
});

test.each([
    ['2027-01-06', 1, 'days'],
    ['2026-12-25', 13, 'days'],
    ['2026-10-15', 12, 'weeks'],
    ['2026-01-07', 12, 'months'],
    ['2022-06-01', 4.5, 'years'],
])('%s and 7 January 2027 are %d %s apart', (from, count, unit) => {
    expect(timeApart(from, '2027-01-07')).toEqual({ count, unit });
});
