import { View } from 'react-native';

import { themedStyles } from '../src/theme';
import Text from './Text';
import Touchable from './Touchable';

/** One of a few `options`, each `{ value, label, spokenLabel? }`. `label` is spoken, not shown. */
const Segments = ({ label, options, value, onChange }) => {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map(option => {
                const isChosen = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        label={option.spokenLabel}
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={[styles.segment, isChosen && styles.chosen]}>
                            <Text tone={isChosen ? 'primary' : 'soft'} align="center" style={styles.label}>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space, type }) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        paddingHorizontal: space.xs,
        borderRadius: radius.control,
        backgroundColor: colors.sunken,
    },
    target: { flexGrow: 1, flexShrink: 1, minHeight: size.target, paddingVertical: space.xs },
    segment: { flexGrow: 1, paddingHorizontal: space.xs, justifyContent: 'center', borderRadius: 9 },
    chosen: { backgroundColor: colors.raised, boxShadow: `0 1px 2px ${colors.line}` },
    label: { fontSize: type.body.fontSize * (15 / 16), fontWeight: '600' },
}));

export default Segments;
