import { G } from 'react-native-svg';

import { layersOf } from './drawing/layers';
import Shapes from './Shapes';

const Scene = ({ movement, skeleton }) =>
    layersOf(movement, skeleton).map(({ shapes, matrix, isFar }, depth) => (
        <G key={depth} transform={matrix}>
            <Shapes shapes={shapes} isFar={isFar} />
        </G>
    ));

export default Scene;
