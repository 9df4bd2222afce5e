import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../src/theme';

const RING = { cx: 16, cy: 16, r: 13, strokeWidth: 2.5, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

/** A ring that fills as she counts, and becomes a tick at 1. */
const TickRing = ({ fraction }) => {
    const { colors } = useTheme();
    const isDone = fraction >= 1;

    return (
        <View aria-hidden>
            <Svg width={32} height={32}>
                <Circle
                    {...RING}
                    stroke={isDone ? colors.success : colors.outline}
                    fill={isDone ? colors.success : 'none'}
                />
                {fraction > 0 && !isDone ? (
                    <Circle
                        {...RING}
                        stroke={colors.success}
                        strokeWidth={4.5}
                        strokeDasharray={[LENGTH * fraction, LENGTH]}
                        transform="rotate(-90 16 16)"
                    />
                ) : null}
                {isDone ? (
                    <Path
                        d="M10 16.5l4.2 4.2L22 11.8"
                        fill="none"
                        stroke={colors.card}
                        strokeWidth={2.6}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                ) : null}
            </Svg>
        </View>
    );
};

export default TickRing;
