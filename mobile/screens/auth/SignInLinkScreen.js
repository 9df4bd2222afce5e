import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Button from '../../components/Button';
import { explain } from '../../src/i18n/explain';
import { useAuth } from '../../src/queries/auth';
import { useTheme } from '../../src/theme';
import AuthFrame from './AuthFrame';

const SignInLinkScreen = ({ navigation, route }) => {
    const { token } = route.params;
    const { colors } = useTheme();
    const { t } = useTranslation();
    const auth = useAuth();
    const [failure, setFailure] = useState(null);

    const signIn = () => {
        setFailure(null);
        auth.signInByMail({ token }).catch(setFailure);
    };

    const signInOnArrival = useEffectEvent(signIn);
    useEffect(() => signInOnArrival(), [token]);

    if (!failure) {
        return (
            <AuthFrame title={t('accounts.link.title')} lead={t('accounts.link.lead')}>
                <ActivityIndicator
                    accessibilityLabel={t('common.loading')}
                    size="large"
                    color={colors.primary}
                />
            </AuthFrame>
        );
    }
    return (
        <AuthFrame title={t('accounts.link.failed')} lead={explain(failure)}>
            {failure.isRefusal ? (
                <Button label={t('accounts.link.back')} onPress={navigation.goBack} />
            ) : (
                <Button label={t('common.retry')} onPress={signIn} />
            )}
        </AuthFrame>
    );
};

export default SignInLinkScreen;
