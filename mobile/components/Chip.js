import { themedStyles } from '../src/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A small choice on a wrapping line. With a `role` of checkbox or radio, it shows a tick when `chosen`. */
const Chip = ({ label, spokenLabel, icon, role, chosen, onPress }) => {
    const styles = useStyles();
    const shownIcon = chosen ? 'checkmark' : icon;

    return (
        <Touchable
            role={role}
            label={spokenLabel}
            aria-checked={chosen}
            onPress={() => onPress()}
            style={[styles.chip, chosen && styles.chosen]}
        >
            {shownIcon ? <Icon name={shownIcon} size={18} tone="primary" /> : null}
            <Text tone={chosen ? 'primary' : 'text'}>{label}</Text>
        </Touchable>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
    chip: {
        minHeight: size.target,
        minWidth: 82,
        maxWidth: '100%',
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        borderRadius: radius.sheet,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));

export default Chip;
