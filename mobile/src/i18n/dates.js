import { daysBetween } from '@damson/domain/dates';
import { t } from 'i18next';
import moment from 'moment';

const NEARBY = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const DAY = /^(\d{4})-(\d\d)-(\d\d)$/;

// moment takes many times as long to read these from text, which a list of dates feels.
const toDate = date => {
    const day = typeof date === 'string' && DAY.exec(date);
    return day ? new Date(day[1], day[2] - 1, day[3]) : new Date(date);
};

/** The day of an instant in the phone's zone. */
export const localDay = instant => moment(toDate(instant)).format('YYYY-MM-DD');

export const rightNow = () => ({ date: localDay(Date.now()), time: moment().format('HH:mm') });

/** `style` is a key of `common.dateFormat`. Takes a day, or an instant to show in the phone's zone. */
export const formatDate = (date, style = 'short') =>
    moment(toDate(date)).format(t(`common.dateFormat.${style}`));

/** Takes a time of day as it is stored, such as '18:00'. */
export const formatTime = time => formatDate(moment(time, 'HH:mm'), 'time');

/** 'Today', 'Yesterday' or 'Tomorrow'; else the day in `style`, or with its year when it is far off. */
export const nameDay = (day, today, style = 'withWeekday') => {
    const distance = daysBetween(today, day);
    return NEARBY[distance]
        ? t(`common.day.${NEARBY[distance]}`)
        : formatDate(day, Math.abs(distance) > 300 ? 'withYear' : style);
};

/** 'today', 'yesterday' or '8 days ago', for the middle of a sentence. */
export const timeSince = (day, today) => {
    const nearby = NEARBY[daysBetween(today, day)];
    return nearby ? t(`common.inSentence.${nearby}`) : moment.utc(day).from(moment.utc(today));
};

/** Takes 1 for Monday to 7 for Sunday. */
export const nameWeekday = (weekday, style = 'weekday') => formatDate(moment().isoWeekday(weekday), style);
