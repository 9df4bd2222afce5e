import { G } from 'react-native-svg';

import { stageFrame } from './drawing/framing';
import { line } from './drawing/shapes';
import { skeletonIn } from './drawing/timeline';
import Scene from './Scene';
import Shapes from './Shapes';
import Stage from './Stage';

const GAP = 30;
const ARROW = [line('leggings', 3.5, 'M-10 0 L10 0 M2 8 L10 0 L2 -8')];

/** Tells a movement without motion: where it starts and where it ends, side by side. */
const KeyPoses = ({ movement }) => {
    const { poses, stepPoses = [0, poses.length - 1] } = movement;
    const frame = stageFrame(movement);

    return (
        <Stage frame={{ ...frame, width: 2 * frame.width + GAP }}>
            {stepPoses.map((pose, step) => (
                <G key={pose} transform={`translate(${step * (frame.width + GAP)} 0)`}>
                    <Scene movement={movement} skeleton={skeletonIn(movement, poses[pose])} />
                </G>
            ))}
            <G transform={`translate(${frame.left + frame.width + GAP / 2} ${frame.top / 2})`}>
                <Shapes shapes={ARROW} />
            </G>
        </Stage>
    );
};

export default KeyPoses;
