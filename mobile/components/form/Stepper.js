import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { themedStyles } from '../../src/theme';
import { MAX_TEXT_SCALE } from '../../src/theme/tokens';
import AlertText from '../AlertText';
import IconButton from '../IconButton';
import Text from '../Text';

/** A number to type (`value` is its text) or to step: `onStep` gets -1 or 1. Steppers share a wrapping line. */
const Stepper = ({ label, unit, whole, value, error, onChange, onStep }) => {
    const styles = useStyles();
    const { t } = useTranslation();

    return (
        <View style={styles.stepper}>
            <View style={styles.controls}>
                <IconButton
                    variant="tinted"
                    icon="remove"
                    label={t('common.less', { name: label })}
                    onPress={() => onStep(-1)}
                />
                <View style={styles.middle}>
                    <TextInput
                        aria-label={label}
                        inputMode={whole ? 'numeric' : 'decimal'}
                        enterKeyHint="done"
                        maxFontSizeMultiplier={MAX_TEXT_SCALE}
                        selectTextOnFocus
                        value={value}
                        onChangeText={onChange}
                        style={[styles.input, value.length > 4 && styles.longInput]}
                    />
                    <Text variant="detail" tone="soft" align="center">
                        {unit}
                    </Text>
                </View>
                <IconButton
                    variant="tinted"
                    icon="add"
                    label={t('common.more', { name: label })}
                    onPress={() => onStep(1)}
                />
            </View>
            {error ? (
                <AlertText variant="detail" tone="danger">
                    {error}
                </AlertText>
            ) : null}
        </View>
    );
};

const useStyles = themedStyles(({ colors, scale, size, space, type }) => ({
    stepper: { flexGrow: 1, flexBasis: 2 * size.target + 60 * scale, gap: space.xs },
    controls: { flexDirection: 'row', alignItems: 'center' },
    middle: { flex: 1 },
    input: {
        width: '100%',
        padding: 0,
        textAlign: 'center',
        color: colors.text,
        fontSize: type.title.fontSize,
        fontWeight: type.title.fontWeight,
    },
    longInput: { fontSize: type.stat.fontSize },
}));

export default Stepper;
