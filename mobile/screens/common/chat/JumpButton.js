import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { themedStyles } from '../../../src/theme';

/** Floats at the edge of the list that it leads `to`: 'up' or 'down'. */
const JumpButton = ({ to, label, onPress }) => {
    const styles = useStyles();
    return (
        <Touchable label={label} onPress={onPress} style={[styles.button, styles[to]]}>
            <Icon name={`arrow-${to}`} size={18} tone="primary" />
            <Text variant="label" tone="primary">
                {label}
            </Text>
        </Touchable>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
    button: {
        position: 'absolute',
        alignSelf: 'center',
        minHeight: size.target,
        paddingHorizontal: space.lg,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: colors.primary,
        backgroundColor: colors.primaryTint,
    },
    up: { top: space.sm },
    down: { bottom: space.sm },
}));

export default JumpButton;
