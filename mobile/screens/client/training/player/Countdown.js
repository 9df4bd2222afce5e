import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import Icon from '../../../../components/Icon';
import { Column } from '../../../../components/layout';
import ProgressBar from '../../../../components/ProgressBar';
import Text from '../../../../components/Text';
import { themedStyles } from '../../../../src/theme';

const watchClock = onTick => {
    const timer = setInterval(onTick, 200);
    return () => clearInterval(timer);
};

const asClock = seconds => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** The only part of the player that redraws as time passes, once a second. */
const Countdown = ({ label, endsAt, totalSec, variant = 'stat' }) => {
    const styles = useStyles();
    const left = useSyncExternalStore(watchClock, () =>
        Math.max(0, Math.ceil((Date.parse(endsAt) - Date.now()) / 1000)),
    );

    return (
        <View style={styles.countdown}>
            <Icon name="timer-outline" size={24} tone="accent" />
            <Text role="timer" variant={variant} style={styles.digits}>
                {asClock(left)}
            </Text>
            <Column grow>
                <ProgressBar tone="accent" label={label} fraction={left / totalSec} />
            </Column>
        </View>
    );
};

const useStyles = themedStyles(({ scale, space }) => ({
    countdown: {
        flexGrow: 1,
        flexBasis: 130 * scale,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
    },
    digits: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));

export default Countdown;
