import { clamp } from '@damson/domain/numbers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../src/i18n/dates';
import { themedStyles, useTheme } from '../../src/theme';
import Text from '../Text';
import { timeOf } from './chartLayout';

const BUBBLE_WIDTH = 116;
const RING = 14;

/** The touched point, named beside it so that her finger hides neither. */
const Readout = ({ point, trendValue, formatValue, layout: { x, y, width, inset } }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const bubbleWidth = BUBBLE_WIDTH * useTheme().scale;
    const [left, top] = [x(timeOf(point)), y(point.value)];
    const beside = left > width / 2 ? left - bubbleWidth - RING : left + RING;

    return (
        <>
            <View style={[styles.rule, { left, bottom: inset.bottom }]} />
            <View style={[styles.ring, { left: left - RING / 2, top: top - RING / 2 }]} />
            <View
                style={[styles.bubble, { width: bubbleWidth, left: clamp(beside, 0, width - bubbleWidth) }]}
            >
                <Text variant="caption" tone="onPrimary">
                    {formatDate(point.date, 'withYear')}
                </Text>
                <Text variant="strong" tone="onPrimary">
                    {formatValue(point.value)}
                </Text>
                {trendValue === undefined ? null : (
                    <Text variant="caption" tone="onPrimary">
                        {t('measurements.chart.trend', { amount: formatValue(trendValue) })}
                    </Text>
                )}
            </View>
        </>
    );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    rule: { position: 'absolute', top: 0, width: 1, marginLeft: -0.5, backgroundColor: colors.outline },
    ring: {
        position: 'absolute',
        width: RING,
        height: RING,
        borderRadius: radius.round,
        borderWidth: 3,
        borderColor: colors.primary,
        backgroundColor: colors.card,
    },
    bubble: {
        position: 'absolute',
        top: 0,
        paddingVertical: space.sm,
        alignItems: 'center',
        borderRadius: radius.control,
        backgroundColor: colors.primary,
    },
}));

export default Readout;
