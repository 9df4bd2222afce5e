import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../src/theme';
import { MAX_TEXT_SCALE } from '../../src/theme/tokens';
import FieldFrame from './FieldFrame';
import useBoxStyles from './useBoxStyles';

/** Other props go to the TextInput. Length is for the schema to judge: `maxLength` would cut pasted text unseen. */
const TextField = ({ label, hint, error, grow, trailing, onChange, ...inputProps }) => {
    const styles = useBoxStyles();
    const { colors } = useTheme();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <FieldFrame label={label} hint={hint} error={error} grow={grow}>
            <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
                <TextInput
                    aria-label={label}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    placeholderTextColor={colors.soft}
                    // It grows instead, so that iOS scrolls the page to keep the caret above the keyboard.
                    scrollEnabled={false}
                    onChangeText={onChange}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[styles.input, inputProps.multiline && styles.tall]}
                    {...inputProps}
                />
                {trailing}
            </View>
        </FieldFrame>
    );
};

export default TextField;
