import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '../../../components/Text';
import { useIsTyping } from '../../../src/queries/threads';
import { themedStyles } from '../../../src/theme';

/** Keeps its height while empty, so that the messages above it do not jump. */
const TypingLine = ({ threadId, name }) => {
    const styles = useStyles();
    const { t } = useTranslation();

    return (
        <View aria-live="polite" style={styles.line}>
            {useIsTyping(threadId) ? (
                <Text variant="detail" tone="primary" numberOfLines={1}>
                    {t('chat.typing', { name })}
                </Text>
            ) : null}
        </View>
    );
};

const useStyles = themedStyles(({ scale, space }) => ({
    line: { minHeight: space.xl * scale + space.sm, padding: space.xs },
}));

export default TypingLine;
