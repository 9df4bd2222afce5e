import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';

import OnboardingGate from '../screens/auth/OnboardingGate';
import { AccountProvider } from '../src/context/AccountContext';
import { MeProvider, useMe } from '../src/context/MeContext';
import { useSession } from '../src/context/SessionContext';
import useObservable from '../src/hooks/useObservable';
import { useInterruptedScreens } from '../src/hooks/useWayBack';
import { useTheme } from '../src/theme';
import AuthNavigator from './AuthNavigator';
import ClientNavigator from './ClientNavigator';
import CoachNavigator from './CoachNavigator';

const RoleNavigator = () => (useMe().role === 'coach' ? <CoachNavigator /> : <ClientNavigator />);

const navigationTheme = ({ isDark, colors }) => ({
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
        primary: colors.primary,
        background: colors.ground,
        card: colors.card,
        text: colors.text,
        border: colors.line,
        notification: colors.primary,
    },
});

const RootNavigator = () => {
    const theme = useTheme();
    const account = useObservable(useSession(), session => session.account);
    const interrupted = useInterruptedScreens(account?.drafts);

    return (
        <NavigationContainer
            key={account?.user.id}
            initialState={interrupted}
            theme={navigationTheme(theme)}
            documentTitle={{ enabled: false }}
        >
            <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
            {account ? (
                <AccountProvider account={account}>
                    <MeProvider>
                        <OnboardingGate>
                            <RoleNavigator />
                        </OnboardingGate>
                    </MeProvider>
                </AccountProvider>
            ) : (
                <AuthNavigator />
            )}
        </NavigationContainer>
    );
};

export default RootNavigator;
