import { clamp } from '@damson/domain/numbers';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import Icon from '../../../../components/Icon';
import IconButton from '../../../../components/IconButton';
import { Column, Inline } from '../../../../components/layout';
import { formatDate } from '../../../../src/i18n/dates';
import { themedStyles } from '../../../../src/theme';
import AlignedPhoto from '../AlignedPhoto';
import PhotoFrame from '../PhotoFrame';
import useLargeFrame from '../useLargeFrame';

/** The earlier photo lies over the later one, as far as a divider that she drags. */
const SliderCompare = ({ before, after }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const frame = useLargeFrame();
    const { width } = frame;
    const divider = useSharedValue(width / 2);
    // A tablet can be turned, and a phone unfolded.
    useEffect(() => divider.set(width / 2), [divider, width]);

    const drag = usePanGesture({
        activeOffsetX: [-4, 4],
        onUpdate: ({ x }) => {
            'worklet';
            divider.set(Math.min(Math.max(x, 0), width));
        },
    });

    const stepButton = (icon, photo, direction) => (
        <IconButton
            variant="tinted"
            icon={icon}
            label={t('photos.compare.showMoreOf', { date: formatDate(photo.date, 'withYear') })}
            onPress={() => divider.set(withTiming(clamp(divider.get() + (direction * width) / 4, 0, width)))}
        />
    );

    return (
        <Column align="center">
            <PhotoFrame width={width}>
                <GestureDetector gesture={drag} touchAction="pan-y">
                    <View collapsable={false} style={frame}>
                        <AlignedPhoto bare photo={after} size="full" />
                        <Animated.View style={[styles.earlier, { width: divider }]}>
                            <View style={frame}>
                                <AlignedPhoto bare photo={before} size="full" />
                            </View>
                        </Animated.View>
                        <Animated.View style={[styles.divider, { transform: [{ translateX: divider }] }]}>
                            <View testID="divider" style={styles.handle}>
                                <Icon name="code-outline" size={20} tone="onScrim" />
                            </View>
                        </Animated.View>
                    </View>
                </GestureDetector>
                <Inline spread style={styles.steps}>
                    {stepButton('chevron-back', after, -1)}
                    {stepButton('chevron-forward', before, 1)}
                </Inline>
            </PhotoFrame>
        </Column>
    );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    earlier: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
    divider: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: -1,
        width: 2,
        alignItems: 'center',
        justifyContent: 'flex-end',
        backgroundColor: colors.onScrim,
    },
    // At knee height, where it hides nothing that she is comparing.
    handle: {
        bottom: '22%',
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        borderWidth: 2,
        borderColor: colors.onScrim,
        backgroundColor: colors.scrim,
    },
    steps: {
        position: 'absolute',
        left: space.sm,
        right: space.sm,
        bottom: space.sm,
        pointerEvents: 'box-none',
    },
}));

export default SliderCompare;
