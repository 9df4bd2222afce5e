import { View } from 'react-native';

import { themedStyles, useTheme } from '../src/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A line of a RowGroup. With large text, `trailing` moves beneath the words. */
const Row = ({ title, detail, tone, leading, trailing, onPress, chevron = Boolean(onPress), ...props }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    const Container = onPress ? Touchable : View;

    return (
        <Container style={styles.row} {...(onPress && { onPress: () => onPress() })} {...props}>
            {leading}
            <View style={styles.words}>
                <Text variant="row" tone={tone} style={styles.line}>
                    {title}
                </Text>
                {detail ? (
                    <Text variant="detail" tone="soft" style={styles.line}>
                        {detail}
                    </Text>
                ) : null}
                {isCramped ? trailing : null}
            </View>
            {isCramped ? null : trailing}
            {chevron ? <Icon name="chevron-forward" size={20} tone="soft" /> : null}
        </Container>
    );
};

const useStyles = themedStyles(({ size, space }) => ({
    row: {
        minHeight: size.row,
        paddingVertical: 10,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
    },
    words: { flex: 1, alignItems: 'flex-start', gap: 2 },
    line: { alignSelf: 'stretch' },
}));

export default Row;
