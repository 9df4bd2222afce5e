import { View } from 'react-native';

import { themedStyles, useTheme } from '../src/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A line of a RowGroup. `prompt` is a word, in the chevron's place, for what a tap does. With large text,
 * `icon` gives its room to the words, and what follows them moves beneath, as it does when `stacked`.
 */
const Row = ({
    title,
    detail,
    tone,
    icon,
    iconTone = tone,
    leading,
    trailing,
    prompt,
    stacked,
    onPress,
    chevron = Boolean(onPress) && !prompt,
    ...props
}) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    const isStacked = stacked || isCramped;
    const Container = onPress ? Touchable : View;
    const end = prompt ? (
        <Text variant="strong" tone="primary">
            {prompt}
        </Text>
    ) : (
        trailing
    );

    return (
        <Container style={styles.row} {...(onPress && { onPress: () => onPress() })} {...props}>
            {icon && !isCramped ? <IconTile icon={icon} tone={iconTone} /> : leading}
            <View style={styles.words}>
                <Text variant="row" tone={tone} style={styles.line}>
                    {title}
                </Text>
                {detail ? (
                    <Text variant="detail" tone="soft" style={styles.line}>
                        {detail}
                    </Text>
                ) : null}
                {isStacked ? end : null}
            </View>
            {isStacked ? null : end}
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
