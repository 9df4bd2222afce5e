import { estimateMinutes } from '@damson/domain/schedule';
import { t } from 'i18next';
import moment from 'moment';

import { formatDate } from '../../../src/i18n/dates';

/** '5 exercises · about 35 min' */
export const describeSize = ({ items }) =>
    t('schedule.size', { count: items.length, minutes: estimateMinutes(items) });

/** '4–10 Jan', or '28 Jan–3 Feb'. */
export const describeRange = ({ from, to }) =>
    t('schedule.week.range', {
        from: formatDate(from, moment(from).isSame(to, 'month') ? 'dayOfMonth' : 'short'),
        to: formatDate(to),
    });

export const nameWeek = ({ number, workouts }) => {
    if (number) {
        return t('schedule.week.numbered', { number });
    }
    return t(workouts.length > 0 ? 'schedule.week.extra' : 'schedule.week.off');
};
