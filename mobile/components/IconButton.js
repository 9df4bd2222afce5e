import { View } from 'react-native';

import { themedStyles } from '../src/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `filled` is the round add button of a top bar, and `tinted` the square of a stepper. */
const IconButton = ({ icon, label, variant = 'plain', tone = 'text', disabled, onPress }) => {
    const styles = useStyles();
    const ink = { plain: tone, tinted: 'primary', filled: 'onPrimary' }[variant];

    return (
        <Touchable label={label} disabled={disabled} onPress={() => onPress()} style={styles.target}>
            <View style={[styles.target, styles[variant]]}>
                <Icon name={icon} size={24} tone={ink} />
            </View>
        </Touchable>
    );
};

const useStyles = themedStyles(({ colors, radius, size }) => ({
    target: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
    tinted: { borderRadius: radius.control, backgroundColor: colors.primaryTint },
    filled: { width: 32, height: 32, borderRadius: radius.round, backgroundColor: colors.primary },
}));

export default IconButton;
