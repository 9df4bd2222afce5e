import Svg, { G } from 'react-native-svg';

import { FLOOR } from './drawing/equipment';
import { viewBoxOf } from './drawing/framing';
import Shapes from './Shapes';

/** A floor to stand on, with y pointing up. The frame is centred, and the floor runs on to the edges. */
const Stage = ({ frame, children }) => (
    <Svg width="100%" height="100%" viewBox={viewBoxOf(frame)}>
        <G transform="scale(1 -1)" strokeLinecap="round" strokeLinejoin="round">
            <Shapes shapes={FLOOR} />
            {children}
        </G>
    </Svg>
);

export default Stage;
