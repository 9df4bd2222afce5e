import { StyleSheet, View } from 'react-native';

import { themedStyles, useTheme } from '../src/theme';
import AlertText from './AlertText';
import Button from './Button';
import Icon from './Icon';
import { Inline } from './layout';
import Text from './Text';

/** A tinted message, by default of a problem. Nothing shows without a `message`. `action` is a button's props. */
const Notice = ({ message, tone = 'danger', icon = 'alert-circle-outline', action }) => {
    const styles = useStyles();
    const { isCramped, tint } = useTheme();
    const Words = tone === 'danger' ? AlertText : Text;

    return message ? (
        <View style={styles.notice}>
            <View style={[StyleSheet.absoluteFill, { backgroundColor: tint(tone) }]} />
            <Inline align="flex-start" gap="md">
                {isCramped ? null : <Icon name={icon} tone={tone} />}
                <Words>{message}</Words>
            </Inline>
            {action ? (
                <View style={styles.action}>
                    <Button variant="plain" {...action} />
                </View>
            ) : null}
        </View>
    ) : null;
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
    // Straight on the ground, a tint turns muddy.
    notice: {
        padding: space.md,
        overflow: 'hidden',
        backgroundColor: colors.card,
        borderRadius: radius.card,
    },
    action: { alignSelf: 'flex-end', marginBottom: -space.sm },
}));

export default Notice;
