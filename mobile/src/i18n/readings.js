import { daysBetween } from '@damson/domain/dates';
import { isImported, quantityOf } from '@damson/domain/measurements';
import { roundTo } from '@damson/domain/numbers';
import { t } from 'i18next';
import moment from 'moment';

import { formatDate, timeSince } from './dates';

// `units` is what `useUnits` gives.

/** 'down', 'up', or 'steady' for a change too small to show. */
export const directionOf = (units, site, change) =>
    ['down', 'steady', 'up'][Math.sign(roundTo(units.convert(change, quantityOf(site)), 1)) + 1];

/** '1.5 in less in 3 months'. */
export const describeChange = (units, first, last, today) => {
    if (first === last) {
        return t('measurements.change.first', { when: timeSince(last.date, today) });
    }
    const change = last.value - first.value;
    return t(`measurements.change.${directionOf(units, last.site, change)}`, {
        amount: units.format(Math.abs(change), quantityOf(last.site), 1),
        period: moment.duration(daysBetween(first.date, last.date), 'days').humanize({ d: 7, w: 8 }),
    });
};

export const describeLast = (units, { site, value, date }, today) =>
    t('measurements.last', { amount: units.format(value, quantityOf(site)), when: timeSince(date, today) });

export const describeOrigin = reading =>
    isImported(reading)
        ? t(reading.provider ? 'measurements.fromProvider' : 'measurements.imported', {
              provider: reading.provider,
          })
        : null;

/** What a screen reader says in place of a chart. */
export const summariseReadings = (units, readings, goalValue) => {
    const [first, last] = [readings[0], readings.at(-1)];
    const values = readings.map(reading => reading.value);
    const amount = value => units.format(value, quantityOf(last.site));

    const summary = t('measurements.chart.summary', {
        site: t(`measurements.site.${last.site}`),
        count: readings.length,
        first: amount(first.value),
        last: amount(last.value),
        from: formatDate(first.date, 'withYear'),
        to: formatDate(last.date, 'withYear'),
        lowest: amount(Math.min(...values)),
        highest: amount(Math.max(...values)),
    });
    return goalValue ? `${summary} ${t('measurements.chart.goal', { amount: amount(goalValue) })}` : summary;
};
