import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import { useServices } from '../../src/context/ServicesContext';
import useTask from '../../src/hooks/useTask';
import deviceStorage from '../../src/offline/deviceStorage';
import { forgetSavedAnswers } from '../../src/offline/session';
import { themedStyles } from '../../src/theme';

const CrashScreen = ({ resetErrorBoundary }) => {
    const { t } = useTranslation();
    const services = useServices();
    const restart = useTask(() =>
        forgetSavedAnswers({ services, storage: deviceStorage }).finally(resetErrorBoundary),
    );

    return (
        <View style={useStyles().screen}>
            <EmptyState
                icon="alert-circle-outline"
                title={t('common.crash.title')}
                message={t('common.crash.message')}
                action={{ label: t('common.crash.action'), busy: restart.isRunning, onPress: restart.run }}
            />
        </View>
    );
};

const useStyles = themedStyles(({ colors }) => ({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));

export default CrashScreen;
