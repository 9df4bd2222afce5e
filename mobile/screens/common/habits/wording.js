import { isDone, isDueOn, targetOn } from '@damson/domain/habits';
import { formatNumber } from '@damson/domain/numbers';
import { t } from 'i18next';

import { nameWeekday } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';

const NAMED_DAYS = { '1,2,3,4,5,6,7': 'habits.everyDay', '1,2,3,4,5': 'habits.weekdays' };

/** 'done', 'open', 'missed' or 'off'. */
export const stateOn = (habit, date, value, today) => {
    if (isDone(habit, { date, value })) {
        return 'done';
    }
    if (!isDueOn(habit, date)) {
        return 'off';
    }
    return date < today ? 'missed' : 'open';
};

export const describeCount = (habit, date, value, key = 'habits.count') =>
    t(key, {
        value: formatNumber(value),
        target: formatNumber(targetOn(habit, date)),
        unit: habit.unit ?? '',
    }).trim();

export const describeSchedule = ({ days, kind, targetCount, unit }) =>
    joinDetails(
        kind === 'count' &&
            t('habits.target', { target: formatNumber(targetCount), unit: unit ?? '' }).trim(),
        NAMED_DAYS[days] ? t(NAMED_DAYS[days]) : days.map(day => nameWeekday(day, 'weekdayShort')).join(', '),
    );
