import { addMonths } from './dates.js';
import { groupBy, sortBy } from './lists.js';
import { SITE_RANGES } from './schemas/measurements.js';

export const quantityOf = site => SITE_RANGES[site].quantity;

/** How many of a site's latest readings are in the snapshot. */
export const recentCountOf = site => (site === 'weight' ? 100 : 24);

export const isImported = reading => reading.source === 'import';

/** The one that counts comes last. */
const ranked = sameDay =>
    sortBy(
        sameDay,
        reading => !isImported(reading),
        reading => reading.recordedAt,
        reading => reading.id,
    );

/** Oldest day first. Most days have one reading; `choose` picks among the ranked readings of the others. */
const chosenByDay = (readings, choose) => {
    const days = groupBy(readings, reading => reading.date);
    return [...days.keys()].sort().flatMap(date => {
        const sameDay = days.get(date);
        return sameDay.length === 1 ? sameDay[0] : choose(ranked(sameDay));
    });
};

/** For charts and goals: one of a site's readings a day, oldest first. Her own wins, else the newest import. */
export const oneADay = readings => chosenByDay(readings, sameDay => sameDay.at(-1));

/** For a site's list: each source's newest reading of each day, newest first. */
export const newestPerSource = readings =>
    chosenByDay(readings, sameDay => {
        const sources = groupBy(sameDay, reading => isImported(reading) && reading.provider);
        return [...sources.values()].map(sameSource => sameSource.at(-1));
    }).reverse();

/** The points of the last `months` up to `day`, or all of them for null. */
export const withinMonths = (points, months, day) => {
    const from = months === null ? '' : addMonths(day, -months);
    return points.filter(point => point.date >= from);
};

/** What a reading for `day` is compared with: the latest up to that day, else the first after it. */
export const readingNear = (daily, day) => daily.findLast(reading => reading.date <= day) ?? daily[0];

/** Whether to ask "Is that right?". A tape or a body-fat scale varies more than body weight does. */
export const isFarFrom = (last, value) =>
    Math.abs(value / last.value - 1) > (last.site === 'weight' ? 0.1 : 0.25) - 1e-9;

export const waistToHeight = (waistCm, heightCm) => (heightCm ? waistCm / heightCm : null);
