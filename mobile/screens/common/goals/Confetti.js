import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../../src/theme';

const TONES = ['primary', 'accent', 'success', 'warning'];

// Each piece turns by the golden angle from the last, which scatters them evenly with no pattern to see.
const PIECES = Array.from({ length: 34 }, (_, index) => {
    const angle = index * 2.39996;
    const reach = 0.62 + index / 90;
    return {
        tone: TONES[index % TONES.length],
        length: index % 3 === 0 ? 5 : 11,
        place: `translate(${140 * reach * Math.cos(angle)} ${88 * reach * Math.sin(angle)}) rotate(${index * 47})`,
    };
});

/** Fills its parent, around a clear middle. */
const Confetti = () => {
    const { colors } = useTheme();
    return (
        <Svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox="-155 -100 310 200"
            style={StyleSheet.absoluteFill}
        >
            {PIECES.map(({ tone, length, place }) => (
                <Rect
                    key={place}
                    width={length}
                    height={5}
                    rx={2.5}
                    fill={colors[tone]}
                    opacity={0.7}
                    transform={place}
                />
            ))}
        </Svg>
    );
};

export default Confetti;
