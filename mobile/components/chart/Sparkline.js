import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../src/theme';
import { thinned, timeOf } from './chartLayout';

const [WIDTH, HEIGHT, STROKE] = [52, 26, 2.5];

/** The shape of two or more `points`, to go beside words that say the same. */
const Sparkline = ({ points }) => {
    const { colors } = useTheme();
    if (points.length < 2) {
        return null;
    }

    const values = points.map(point => point.value);
    const x = scaleLinear()
        .domain([timeOf(points[0]), timeOf(points.at(-1))])
        .range([STROKE, WIDTH - STROKE]);
    // The margin keeps a tiny change from looking like a cliff.
    const y = scaleLinear()
        .domain([Math.min(...values) * 0.995, Math.max(...values) * 1.005])
        .range([HEIGHT - STROKE, STROKE]);
    const draw = line()
        .x(point => x(timeOf(point)))
        .y(point => y(point.value))
        .curve(curveMonotoneX);

    return (
        <Svg aria-hidden width={WIDTH} height={HEIGHT}>
            <Path
                d={draw(thinned(points, 8))}
                fill="none"
                stroke={colors.accent}
                strokeWidth={STROKE}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
};

export default Sparkline;
