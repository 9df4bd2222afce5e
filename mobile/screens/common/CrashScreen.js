import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import { themedStyles } from '../../src/theme';

const CrashScreen = ({ resetErrorBoundary }) => {
    const { t } = useTranslation();
    return (
        <View style={useStyles().screen}>
            <EmptyState
                icon="alert-circle-outline"
                title={t('common.crash.title')}
                message={t('common.crash.message')}
                action={{ label: t('common.crash.action'), onPress: resetErrorBoundary }}
            />
        </View>
    );
};

const useStyles = themedStyles(({ colors }) => ({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));

export default CrashScreen;
