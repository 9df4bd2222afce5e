import { ActivityIndicator } from 'react-native';

import { themedStyles, useTheme } from '../src/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const INK = {
    filled: 'onPrimary',
    tinted: 'primary',
    plain: 'primary',
    danger: 'danger',
    inverse: 'primary',
};

/** One `filled` per screen; `inverse` lies on the primary colour. `grow` shares a wrapping line with others. */
const Button = ({ label, spokenLabel = label, icon, variant = 'filled', busy, disabled, grow, onPress }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const tone = INK[variant];

    return (
        <Touchable
            label={spokenLabel}
            aria-busy={busy}
            disabled={disabled}
            onPress={busy ? undefined : () => onPress()}
            style={[styles.button, styles[variant], grow && styles.grow]}
        >
            {busy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : null}
            {icon && !busy ? <Icon name={icon} size={20} tone={tone} /> : null}
            <Text variant="strong" tone={tone} align="center">
                {label}
            </Text>
        </Touchable>
    );
};

const useStyles = themedStyles(({ colors, radius, scale, size, space, tint }) => ({
    button: {
        minHeight: size.control,
        minWidth: size.target,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
    },
    filled: { backgroundColor: colors.primary },
    tinted: { backgroundColor: colors.primaryTint },
    plain: { minHeight: size.target, paddingHorizontal: space.sm },
    danger: { backgroundColor: tint('danger') },
    inverse: { backgroundColor: colors.onPrimary },
    grow: { flexGrow: 1, flexShrink: 1, flexBasis: 136 * scale, paddingHorizontal: space.sm },
}));

export default Button;
