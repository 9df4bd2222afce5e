import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    GestureDetector,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SETTLE = { duration: 120 };

/**
 * A frame of `width` by `height` whose children can be dragged and pinched. They rest at `placement`,
 * `{ scale, x, y }` with offsets in frames. When her fingers lift, `onPlace` hears where she left them, and
 * must answer with a new `placement`.
 */
const PanZoom = ({ width, height, placement, canDrag = true, onPlace, onDoubleTap, children }) => {
    const scale = useSharedValue(placement.scale);
    const left = useSharedValue(placement.x * width);
    const top = useSharedValue(placement.y * height);
    const activeGestures = useSharedValue(0);

    useEffect(() => {
        scale.set(withTiming(placement.scale, SETTLE));
        left.set(withTiming(placement.x * width, SETTLE));
        top.set(withTiming(placement.y * height, SETTLE));
    }, [placement, width, height, scale, left, top]);

    const onActivate = () => {
        'worklet';
        activeGestures.set(activeGestures.get() + 1);
    };

    const onDeactivate = () => {
        'worklet';
        activeGestures.set(activeGestures.get() - 1);
        if (activeGestures.get() === 0) {
            scheduleOnRN(onPlace, { scale: scale.get(), x: left.get() / width, y: top.get() / height });
        }
    };

    const drag = usePanGesture({
        enabled: canDrag,
        averageTouches: true,
        minDistance: 2,
        onActivate,
        onDeactivate,
        onUpdate: ({ changeX, changeY }) => {
            'worklet';
            left.set(left.get() + changeX);
            top.set(top.get() + changeY);
        },
    });

    const pinch = usePinchGesture({
        onActivate,
        onDeactivate,
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            'worklet';
            // What lies between her fingers stays there.
            const [fromCentreX, fromCentreY] = [focalX - width / 2, focalY - height / 2];
            scale.set(scale.get() * scaleChange);
            left.set(fromCentreX + (left.get() - fromCentreX) * scaleChange);
            top.set(fromCentreY + (top.get() - fromCentreY) * scaleChange);
        },
    });

    const doubleTap = useTapGesture({
        enabled: Boolean(onDoubleTap),
        numberOfTaps: 2,
        runOnJS: true,
        onActivate: onDoubleTap,
    });

    const moved = { transform: [{ translateX: left }, { translateY: top }, { scale }] };

    return (
        <GestureDetector
            gesture={useSimultaneousGestures(drag, pinch, doubleTap)}
            touchAction={canDrag ? 'none' : 'pan-x'}
        >
            <View collapsable={false} style={[styles.frame, { width, height }]}>
                <Animated.View style={[styles.content, moved]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, content: { flex: 1 } });

export default PanZoom;
