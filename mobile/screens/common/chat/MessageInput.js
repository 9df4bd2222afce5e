import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { themedStyles, useTheme } from '../../../src/theme';
import { MAX_TEXT_SCALE } from '../../../src/theme/tokens';

/** Grows with what she writes, up to a few lines, and then scrolls. */
const MessageInput = props => {
    const styles = useStyles();
    const { colors } = useTheme();
    const { t } = useTranslation();
    // She writes on from the end of a draft, and after that the caret is hers.
    const [caret, setCaret] = useState({ start: props.value.length });
    useEffect(() => setCaret(undefined), []);

    return (
        <TextInput
            multiline
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            placeholderTextColor={colors.soft}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            selection={props.autoFocus ? caret : undefined}
            style={styles.input}
            {...props}
        />
    );
};

const useStyles = themedStyles(({ colors, radius, size, space, type }) => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: size.target,
        maxHeight: 136,
        paddingHorizontal: space.lg,
        paddingTop: space.md,
        paddingBottom: space.md,
        borderRadius: radius.sheet,
        borderWidth: 1,
        borderColor: colors.outline,
        outlineColor: colors.primary,
        color: colors.text,
        fontSize: type.row.fontSize,
    },
}));

export default MessageInput;
