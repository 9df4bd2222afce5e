import { clamp } from '@damson/domain/numbers';
import { View } from 'react-native';

import { themedStyles, useTheme } from '../src/theme';

/** `fraction` runs from 0 to 1, and `label` tells a screen reader what it measures. */
const ProgressBar = ({ fraction, label, tone = 'primary' }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const percent = clamp(fraction || 0, 0, 1) * 100;

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
        </View>
    );
};

const useStyles = themedStyles(({ colors, radius }) => ({
    track: {
        alignSelf: 'stretch',
        height: 8,
        borderRadius: radius.round,
        backgroundColor: colors.sunken,
        overflow: 'hidden',
    },
    fill: { height: 8, borderRadius: radius.round },
}));

export default ProgressBar;
