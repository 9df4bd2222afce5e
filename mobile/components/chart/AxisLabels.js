import { clamp } from '@damson/domain/numbers';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../src/i18n/dates';
import Icon from '../Icon';
import { Inline } from '../layout';
import Text from '../Text';

/** On its line, at the end that the readings leave clear. A goal beyond the axis is pointed at from the edge. */
const GoalLabel = ({ goal, amount, points, layout: { y, gutter, lineHeight, showsGoal } }) => {
    const { t } = useTranslation();
    const [bottom, top] = y.range();
    const distance = point => Math.abs(point.value - goal);
    const side = distance(points[0]) >= distance(points.at(-1)) ? { left: gutter } : { right: 0 };

    return (
        <Inline gap="xs" style={[styles.placed, side, { top: clamp(y(goal), top, bottom) - lineHeight - 1 }]}>
            {showsGoal ? null : (
                <Icon name={y(goal) > bottom ? 'arrow-down' : 'arrow-up'} size={13} tone="success" />
            )}
            <Text variant="caption" tone="success">
                {t('measurements.chart.goal', { amount })}
            </Text>
        </Inline>
    );
};

// Typeset rather than drawn, so that they follow her text size.
const AxisLabels = ({ points, goal, goalAmount, layout }) => {
    const { y, lineHeight, dateWidth, valueTicks, dateTicks } = layout;

    return (
        <>
            {valueTicks.map(({ value, label }) => (
                <Text
                    key={value}
                    variant="caption"
                    tone="soft"
                    style={[styles.placed, { top: y(value) - lineHeight / 2 }]}
                >
                    {label}
                </Text>
            ))}
            {dateTicks.map(tick => (
                <Text
                    key={tick.date}
                    variant="caption"
                    tone="soft"
                    align="center"
                    style={[styles.date, { left: tick.left, width: dateWidth }]}
                >
                    {formatDate(tick.date, tick.style)}
                </Text>
            ))}
            {goalAmount ? (
                <GoalLabel goal={goal} amount={goalAmount} points={points} layout={layout} />
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    placed: { position: 'absolute' },
    date: { position: 'absolute', bottom: 0 },
});

export default memo(AxisLabels);
