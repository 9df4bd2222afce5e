import { daysBetween } from './dates.js';
import { groupBy, sortBy } from './lists.js';
import { clamp, roundTo } from './numbers.js';

export const PHOTO_VIEWS = ['front', 'side', 'back'];

/** Width over height of the frame in which every progress photo is lined up and shown. */
export const FRAME_RATIO = 3 / 4;

// An alignment scales the whole picture about the frame's centre, then moves it by `x` widths and `y`
// heights of the frame. It therefore holds at any size, and the picture itself is never cropped.
export const ALIGNMENT_SCALE = { min: 0.5, max: 4 };
export const ALIGNMENT_OFFSET = { min: -2, max: 2 };
export const UNALIGNED = { scale: 1, x: 0, y: 0 };

/** The nearest alignment that can be stored and leaves the picture over the frame's centre. */
export const limitAlignment = alignment => {
    const scale = roundTo(clamp(alignment.scale, ALIGNMENT_SCALE.min, ALIGNMENT_SCALE.max), 3);
    const offset = value => roundTo(clamp(value, -scale / 2, scale / 2), 4);
    return { scale, x: offset(alignment.x), y: offset(alignment.y) };
};

/** `{ date, front?, side?, back? }` for each date, newest first. An unsent or later photo takes the place. */
export const toCheckIns = photos => {
    const inOrder = sortBy(
        photos,
        photo => photo.date,
        photo => Boolean(photo.pending),
        photo => photo.createdAt,
    );
    return [...groupBy(inOrder, photo => photo.date)]
        .map(([date, taken]) => ({ date, ...Object.fromEntries(taken.map(photo => [photo.view, photo])) }))
        .reverse();
};

export const photosOf = checkIn => PHOTO_VIEWS.map(view => checkIn[view]).filter(Boolean);

/** The photo to line a new one up with: the last of that view before `date`, or else the first after it. */
export const ghostFor = (checkIns, view, date) => {
    const others = checkIns.filter(checkIn => checkIn[view] && checkIn.date !== date);
    return (others.find(checkIn => checkIn.date < date) ?? others.at(-1))?.[view] ?? null;
};

/** The view on which to open a comparison: one that both check-ins have, if there is any. */
export const sharedView = (before, after) =>
    PHOTO_VIEWS.find(view => before[view] && after[view]) ?? photosOf(after)[0].view;

const NEARBY_DAYS = 7;

const nearestReading = (readings, date) => {
    const distance = reading => Math.abs(daysBetween(date, reading.date));
    return sortBy(
        readings.filter(reading => distance(reading) <= NEARBY_DAYS),
        distance,
    )[0];
};

/** The values `{ from, to }` read nearest to two days, each within a week. Null without two such readings. */
export const readingsAround = (readings, fromDay, toDay) => {
    const [from, to] = [nearestReading(readings, fromDay), nearestReading(readings, toDay)];
    return from && to && from !== to ? { from: from.value, to: to.value } : null;
};

/** The time between two days as `{ unit, count }`, in the unit that people would say. */
export const timeApart = (from, to) => {
    const days = daysBetween(from, to);
    if (days < 14) {
        return { unit: 'days', count: days };
    }
    if (days <= 26 * 7) {
        return { unit: 'weeks', count: Math.round(days / 7) };
    }
    const years = days / 365.25;
    return years < 2
        ? { unit: 'months', count: Math.round(years * 12) }
        : { unit: 'years', count: Math.round(years * 2) / 2 };
};
