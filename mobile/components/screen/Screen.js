import { useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../src/context/AccountContext';
import { themedStyles } from '../../src/theme';
import SyncStatus from './SyncStatus';
import TopBar from './TopBar';
import useIsInTabs from './useIsInTabs';

/**
 * The frame of every screen: top bar, status line, a ScrollBody or ListBody, and a `footer` that stays
 * above the keyboard. `leading` replaces the avatar or back button, and `action` sits at the right.
 * With `clientId`, a coach sees whose records these are beneath the title.
 */
const Screen = ({ title, clientId, leading, action, bare, footer, children }) => {
    const styles = useStyles();
    const route = useRoute();
    const insets = useSafeAreaInsets();
    const isSignedIn = useAccount() !== null;
    const bottom = useIsInTabs() ? 0 : insets.bottom;
    const sides = { paddingLeft: insets.left, paddingRight: insets.right };

    // Android draws edge to edge, so it no more resizes for the keyboard than iOS does.
    return (
        <KeyboardAvoidingView
            testID={route.name}
            behavior="padding"
            keyboardVerticalOffset={-bottom}
            style={[styles.screen, sides]}
        >
            {bare ? (
                <View style={{ height: insets.top }} />
            ) : (
                <TopBar title={title} clientId={clientId} leading={leading} action={action} />
            )}
            {isSignedIn && !bare ? <SyncStatus /> : null}
            <View style={styles.body}>{children}</View>
            <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottom }]}>
                {footer ? <View style={styles.footerContent}>{footer}</View> : null}
            </View>
        </KeyboardAvoidingView>
    );
};

const useStyles = themedStyles(({ colors, size, space }) => ({
    screen: { flex: 1, backgroundColor: colors.ground },
    body: { flex: 1 },
    footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
    footerContent: {
        width: '100%',
        maxWidth: size.content,
        alignSelf: 'center',
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        gap: space.sm,
    },
}));

export default Screen;
