import { Text, View } from 'react-native';

import { themedStyles } from '../src/theme';

const initialsOf = name => {
    const [first, ...others] = name.split(/\s+/).map(word => [...word][0]);
    return [first, others.at(-1)].join('').toUpperCase();
};

const Avatar = ({ name, size = 40 }) => {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
            <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.4 }]}>
                {initialsOf(name ?? '')}
            </Text>
        </View>
    );
};

const useStyles = themedStyles(({ colors, radius }) => ({
    circle: {
        borderRadius: radius.round,
        backgroundColor: colors.primaryTint,
        alignItems: 'center',
        justifyContent: 'center',
    },
    initials: { color: colors.primary, fontWeight: '700' },
}));

export default Avatar;
