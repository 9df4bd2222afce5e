import { addDays, daysBetween, toDayNumber } from './dates.js';

const KEPT_EACH_DAY = 0.9;
const RATE_DAYS = 28;

/** The smoothed value on the day of each of `daily`, which is one reading a day, oldest first. */
export const trendOf = daily => {
    let trend = daily[0]?.value;
    let lastDay = -Infinity;

    return daily.map(({ date, value }) => {
        const day = toDayNumber(date);
        trend += (1 - KEPT_EACH_DAY ** (day - lastDay)) * (value - trend);
        lastDay = day;
        return { date, value: trend };
    });
};

/** How far the trend moved a week over its last four weeks. Null until it spans a week. */
export const weeklyRate = trend => {
    const last = trend.at(-1);
    if (!last) {
        return null;
    }
    const from = addDays(last.date, -RATE_DAYS);
    const weekBefore = addDays(last.date, -7);
    const earlier = trend.filter(point => point.date <= weekBefore);
    const first = earlier.find(point => point.date >= from) ?? earlier.at(-1);
    return first ? ((last.value - first.value) / daysBetween(first.date, last.date)) * 7 : null;
};
