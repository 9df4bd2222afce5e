import { dayIn, eachDay, instantAt, timeIn, toDayNumber, weekdayOf } from '@damson/domain/dates';
import { clamp, roundTo } from '@damson/domain/numbers';

export const SAMPLE_PROVIDERS = [
    { provider: 'Phone', type: 'phone' },
    { provider: 'Wristband', type: 'wearable' },
    { provider: 'Smart scale', type: 'scale' },
    { provider: 'Food diary', type: 'nutrition' },
];

const SNACKS = [
    { name: 'Apple and almonds', kcal: 210, proteinG: 5, carbsG: 25, fatG: 10 },
    { name: 'Oatcakes with cottage cheese', kcal: 190, proteinG: 13, carbsG: 16, fatG: 8 },
    { name: 'Flat white', kcal: 110, proteinG: 6, carbsG: 9, fatG: 6 },
];

/** From -1 to 1, and the same whenever that day is read. */
const swing = (date, pace) => Math.sin(toDayNumber(date) * pace);

/** They grow through the day, from a few after midnight to all of them by 21:00. */
const stepsBy = (date, time) => {
    const [hours, minutes] = time.split(':').map(Number);
    return (7800 + 1900 * swing(date, 1.7)) * clamp((hours + minutes / 60 - 6) / 15, 0.01, 1);
};

// Each gives what its provider knows of a day by a time on it.
const RECORDS = {
    Phone: ({ date, time }) => [{ kind: 'daily_stat', steps: Math.round(stepsBy(date, time) * 0.86) }],
    Wristband: ({ date, time, at }) => [
        {
            kind: 'daily_stat',
            steps: Math.round(stepsBy(date, time)),
            sleepMin: time >= '06:00' ? Math.round(430 + 40 * swing(date, 2.3)) : null,
        },
        weekdayOf(date) === 7 &&
            time >= '10:50' && {
                kind: 'workout',
                title: 'Walk',
                startedAt: at('10:05'),
                endedAt: at('10:50'),
            },
    ],
    'Smart scale': ({ date, time, at }) =>
        Object.entries({ weight: 70.4, body_fat: 32 }).map(
            ([site, usual]) =>
                time >= '07:10' && {
                    kind: 'measurement',
                    site,
                    value: roundTo(usual + 0.4 * swing(date, 1.1), 1),
                    recordedAt: at('07:10'),
                },
        ),
    'Food diary': ({ date, time }) => [
        time >= '15:30' && {
            kind: 'meal',
            slot: 'snack',
            time: '15:30',
            ...SNACKS[toDayNumber(date) % SNACKS.length],
        },
    ],
};

export const sampleRecords = (provider, { from, now, timeZone }) => {
    const today = dayIn(timeZone, now);
    return eachDay(from, today).flatMap(date =>
        RECORDS[provider]({
            date,
            time: date < today ? '23:59' : timeIn(timeZone, now),
            at: time => instantAt(timeZone, date, time),
        })
            .filter(Boolean)
            .map(record => ({ ...record, date, externalId: `${record.kind}-${date}` })),
    );
};
