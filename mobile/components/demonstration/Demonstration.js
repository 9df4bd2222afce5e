import { memo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { themedStyles } from '../../src/theme';
import { thumbnailFrame } from './drawing/framing';
import { skeletonIn } from './drawing/timeline';
import KeyPoses from './KeyPoses';
import Loop from './Loop';
import { MOVEMENTS } from './movements';
import Scene from './Scene';
import Stage from './Stage';

const Thumbnail = ({ movement }) => {
    const skeleton = skeletonIn(movement, movement.poses[movement.thumbnailPose ?? 1]);

    return (
        <Stage frame={movement.closeUp ?? thumbnailFrame(skeleton)}>
            <Scene movement={movement} skeleton={skeleton} />
        </Stage>
    );
};

/** The drawing of a starter exercise, filling its parent. Without a `label`, screen readers pass over it. */
const Demonstration = ({ name, still = false, label }) => {
    const styles = useStyles();
    const Movement = useReducedMotion() ? KeyPoses : Loop;
    const Picture = still ? Thumbnail : Movement;
    // A newer server may name a drawing that this version of the app does not have.
    const movement = MOVEMENTS[name];
    const access = label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };

    return (
        <View style={styles.backdrop} {...access}>
            {movement ? <Picture key={name} movement={movement} /> : null}
        </View>
    );
};

const useStyles = themedStyles(({ colors }) => ({
    backdrop: {
        width: '100%',
        height: '100%',
        overflow: 'hidden',
        backgroundColor: colors.primaryTint,
    },
}));

export default memo(Demonstration);
