import './src/i18n';

import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import BannerHost from './components/BannerHost';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/common/CrashScreen';
import { RemindersProvider } from './src/context/RemindersContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import { ThemeProvider } from './src/theme';

const App = ({ services }) => (
    <GestureHandlerRootView>
        <SafeAreaProvider>
            <ServicesProvider services={services}>
                <ThemeProvider textScale={services.textScale}>
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                        <SessionProvider>
                            <RemindersProvider>
                                <RootNavigator />
                            </RemindersProvider>
                        </SessionProvider>
                    </ErrorBoundary>
                    <BannerHost />
                </ThemeProvider>
            </ServicesProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);

export default App;
