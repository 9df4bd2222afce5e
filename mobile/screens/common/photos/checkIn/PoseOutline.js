import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../../src/theme';
import poses from './poses.json';

/** Fills a PhotoFrame. A pale edge keeps the line visible over any picture. */
const PoseOutline = ({ view }) => {
    const { colors } = useTheme();
    const body = poses.bodies[view === 'side' ? 'profile' : 'square'];
    const line = {
        fill: 'none',
        stroke: colors.primary,
        strokeWidth: 2.5,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
    };

    return (
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 300 400" style={StyleSheet.absoluteFill}>
            <Path d={body} {...line} stroke={colors.primaryTint} strokeWidth={5} />
            <Path d={body} {...line} fill={colors.primary} fillOpacity={0.1} />
            <Path d={poses.details[view]} {...line} strokeWidth={2} />
        </Svg>
    );
};

export default PoseOutline;
