import { KeyboardAvoidingView, View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '../src/theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

// Clear of the tab bar and of a screen's main button, and within reach of a thumb.
const LIFT = 88;

const Banner = ({ message: { message, type, action } }) => {
    const styles = useStyles();
    const act = () => {
        hideMessage();
        action.onPress();
    };

    return (
        <View style={styles.banner}>
            <Icon name={type === 'danger' ? 'alert-circle' : 'checkmark-circle'} tone={type} />
            <Text role="alert" style={styles.message}>
                {message}
            </Text>
            {action ? <Button variant="plain" label={action.label} onPress={act} /> : null}
        </View>
    );
};

const BannerHost = () => {
    const styles = useStyles();
    const bottom = useSafeAreaInsets().bottom + LIFT;
    const prefersStillness = useReducedMotion();

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={LIFT}
            style={[styles.host, { bottom }]}
        >
            <View style={styles.aboveKeyboard}>
                <FlashMessage
                    position="bottom"
                    accessible={false}
                    animated={!prefersStillness}
                    MessageComponent={Banner}
                />
            </View>
        </KeyboardAvoidingView>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
    host: { position: 'absolute', top: 0, left: space.lg, right: space.lg, pointerEvents: 'box-none' },
    aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
    banner: {
        width: '100%',
        maxWidth: size.content,
        minHeight: 56,
        alignSelf: 'center',
        paddingHorizontal: space.lg,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.raised,
        boxShadow: `0 6px 20px -6px ${colors.scrim}`,
    },
    message: { flex: 1, paddingVertical: space.md },
}));

export default BannerHost;
