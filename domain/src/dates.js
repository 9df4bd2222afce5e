import moment from 'moment-timezone';

// A day is a 'YYYY-MM-DD' string in the client's zone. Days compare and sort as strings, and their
// arithmetic runs in UTC, where no clock change can stretch one.

const DAY_MS = 86_400_000;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const toDayNumber = day => Date.parse(day) / DAY_MS;

const twoDigits = number => String(number).padStart(2, '0');

// Streaks and goals make days by the hundred, and `toISOString` takes several times as long.
const fromDayNumber = number => {
    const date = new Date(number * DAY_MS);
    return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
};

export const addDays = (day, count) => fromDayNumber(toDayNumber(day) + count);

export const addMonths = (day, count) => moment.utc(day).add(count, 'months').format('YYYY-MM-DD');

export const daysBetween = (from, to) => toDayNumber(to) - toDayNumber(from);

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = day => new Date(day).getUTCDay() || 7;

export const mondayOf = day => addDays(day, 1 - weekdayOf(day));

/** Every day from the first to the last, both included. */
export const eachDay = (from, to) => {
    const first = toDayNumber(from);
    return Array.from({ length: toDayNumber(to) - first + 1 }, (_, offset) => fromDayNumber(first + offset));
};

// moment is slow to read text, so it is handed dates and numbers.
const inZone = (timeZone, instant) => moment(new Date(instant)).tz(timeZone);

export const dayIn = (timeZone, instant) => inZone(timeZone, instant).format('YYYY-MM-DD');

export const timeIn = (timeZone, instant) => inZone(timeZone, instant).format('HH:mm');

export const instantAt = (timeZone, day, time) => {
    const [year, month, ...rest] = [...day.split('-'), ...time.split(':')].map(Number);
    return moment.tz([year, month - 1, ...rest], timeZone).toISOString();
};

export const isTimeZone = name => moment.tz.zone(name) !== null;
