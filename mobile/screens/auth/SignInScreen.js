import { addressInput, signInInput } from '@damson/domain/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailField, PasswordField } from '../../components/account/credentialFields';
import Button from '../../components/Button';
import FormField from '../../components/form/FormField';
import FormFooter from '../../components/form/FormFooter';
import { Column, Inline } from '../../components/layout';
import Mark from '../../components/Mark';
import Notice from '../../components/Notice';
import { ScrollBody } from '../../components/screen/bodies';
import Screen from '../../components/screen/Screen';
import Text from '../../components/Text';
import { useSession } from '../../src/context/SessionContext';
import useObservable from '../../src/hooks/useObservable';
import useSchemaForm from '../../src/hooks/useSchemaForm';
import useSignInLinks from '../../src/hooks/useSignInLinks';
import useTask from '../../src/hooks/useTask';
import { explain } from '../../src/i18n/explain';
import { useAuth } from '../../src/queries/auth';
import { themedStyles } from '../../src/theme';

const Welcome = () => {
    const styles = useStyles();
    const { t } = useTranslation();
    return (
        <Column align="center" gap="xs" style={styles.welcome}>
            <View style={styles.halo}>
                <Mark size={76} />
            </View>
            <Text role="heading" variant="display">
                {t('common.appName')}
            </Text>
            <Text tone="soft" align="center" style={styles.tagline}>
                {t('accounts.signIn.tagline')}
            </Text>
        </Column>
    );
};

/** Mails a code to the address in `form`, then calls `onSent` with it. */
const MailButton = ({ form, send, onSent, ...button }) => {
    const mailing = useTask(async () => {
        form.clearErrors();
        if (await form.trigger('email', { shouldFocus: true })) {
            const { email } = addressInput.parse(form.getValues());
            await send(email).then(
                () => onSent(email),
                error => form.setError('root', { message: explain(error) }),
            );
        }
    });
    return <Button busy={mailing.isRunning} onPress={mailing.run} {...button} />;
};

const SignInScreen = ({ navigation }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const auth = useAuth();
    const wasEnded = useObservable(useSession(), session => session.wasEnded);
    const form = useSchemaForm({
        schema: signInInput,
        defaultValues: { email: '', password: '' },
        onSubmit: auth.signInWithPassword,
    });

    useSignInLinks(token => navigation.navigate('SignInLink', { token }));

    return (
        <Screen bare>
            <ScrollBody>
                <Welcome />
                {wasEnded ? (
                    <Notice
                        tone="accent"
                        icon="information-circle-outline"
                        message={t('accounts.signIn.ended')}
                    />
                ) : null}
                <FormField
                    form={form}
                    name="email"
                    as={EmailField}
                    onSubmitEditing={() => form.setFocus('password')}
                />
                <FormField form={form} name="password" as={PasswordField} onSubmitEditing={form.submit} />
                <View style={styles.forgot}>
                    <MailButton
                        variant="plain"
                        label={t('accounts.signIn.forgot')}
                        form={form}
                        send={auth.mailResetCode}
                        onSent={email => navigation.navigate('ResetPassword', { email })}
                    />
                </View>
                <FormFooter form={form} label={t('accounts.signIn.action')} />
                <MailButton
                    variant="tinted"
                    icon="mail-outline"
                    label={t('accounts.signIn.byMail')}
                    form={form}
                    send={auth.mailSignInCode}
                    onSent={email => navigation.navigate('SignInCode', { email })}
                />
                <Inline wrap gap="xs" style={styles.newcomer}>
                    <Text tone="soft">{t('accounts.signIn.newHere')}</Text>
                    <Button
                        variant="plain"
                        label={t('accounts.signIn.signUp')}
                        onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
                    />
                </Inline>
            </ScrollBody>
        </Screen>
    );
};

const useStyles = themedStyles(({ colors, radius, scale, space }) => ({
    welcome: { paddingTop: space.xxxl, paddingBottom: space.lg },
    halo: {
        marginBottom: space.sm,
        padding: space.xl,
        borderRadius: radius.round,
        backgroundColor: colors.primaryTint,
    },
    tagline: { maxWidth: 220 * scale },
    forgot: { maxWidth: '100%', alignSelf: 'flex-end', marginVertical: -space.sm, marginRight: -space.sm },
    newcomer: { justifyContent: 'center', paddingTop: space.sm },
}));

export default SignInScreen;
