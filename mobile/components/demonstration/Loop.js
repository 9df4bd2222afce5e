import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

import { stageFrame } from './drawing/framing';
import { skeletonAt } from './drawing/timeline';
import Scene from './Scene';
import Stage from './Stage';

const FRAMES_PER_SECOND = 30;

/** The time since this screen came to the front, in steps of one frame. It stops when the screen leaves. */
const useSecondsInFront = () => {
    const [frame, setFrame] = useState(0);

    useFocusEffect(
        useCallback(() => {
            let startedAt;
            let shown;
            const advance = now => {
                startedAt ??= now;
                const due = Math.floor(((now - startedAt) / 1000) * FRAMES_PER_SECOND);
                // React would render once more just to find that the frame is the same.
                if (due !== shown) {
                    shown = due;
                    // An urgent frame would hold up her taps, and restart whatever else is rendering.
                    startTransition(() => setFrame(due));
                }
                request = requestAnimationFrame(advance);
            };
            let request = requestAnimationFrame(advance);
            return () => cancelAnimationFrame(request);
        }, []),
    );
    return frame / FRAMES_PER_SECOND;
};

const MovingScene = ({ movement }) => {
    const seconds = useSecondsInFront();

    return <Scene movement={movement} skeleton={skeletonAt(movement, seconds)} />;
};

const Loop = ({ movement }) => (
    <Stage frame={stageFrame(movement)}>
        <MovingScene movement={movement} />
    </Stage>
);

export default Loop;
