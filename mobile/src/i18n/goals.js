import { formatNumber } from '@damson/domain/numbers';
import { GOAL_RANGES } from '@damson/domain/schemas/goals';
import { t } from 'i18next';

export const nameGoal = ({ metric, title }) =>
    metric === 'custom' ? (title ?? t('goals.untitled')) : t(`goals.metric.${metric}`);

/** One of a goal's values in the viewer's `units`: '154 lb', '8,000' or '5 km'. */
export const formatGoalValue = (units, { metric, unit }, value) => {
    const { quantity, whole } = GOAL_RANGES[metric];
    if (value == null) {
        return t('goals.noValue');
    }
    return quantity
        ? units.format(value, quantity)
        : [formatNumber(value, whole ? 0 : 2), unit].filter(Boolean).join(' ');
};
