import { formatNumber } from '@damson/domain/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Text from '../../../components/Text';
import { useTheme } from '../../../src/theme';
import { formatAmount, unitOf } from './wording';

const DIAMETER = 136;
const STROKE = 11;

/** Past her target it is simply full: nothing turns red. */
const CalorieRing = ({ kcal, target }) => {
    const { t } = useTranslation();
    const { colors, scale } = useTheme();
    const size = DIAMETER * Math.max(1, 0.25 + 0.75 * scale);
    const middle = size / 2;
    const ring = { cx: middle, cy: middle, r: middle - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
    const length = 2 * Math.PI * ring.r;
    const fraction = target ? Math.min(kcal / target, 1) : 0;
    const caption = target
        ? t('nutrition.ofTarget', { target: formatAmount(target, 'kcal') })
        : unitOf('kcal');

    return (
        <View
            accessible
            role="img"
            aria-label={`${formatNumber(kcal)} ${caption}`}
            style={[styles.ring, { width: size, height: size }]}
        >
            <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
                <Circle {...ring} stroke={colors.sunken} />
                {fraction > 0 ? (
                    <Circle
                        {...ring}
                        stroke={colors.primary}
                        strokeLinecap="round"
                        strokeDasharray={[length * fraction, length]}
                        transform={`rotate(-90 ${middle} ${middle})`}
                    />
                ) : null}
            </Svg>
            <Text variant="title">{formatNumber(kcal)}</Text>
            <Text variant="caption" tone="soft">
                {caption}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });

export default CalorieRing;
