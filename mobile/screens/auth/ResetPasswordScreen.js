import { passwordResetInput } from '@damson/domain/schemas/accounts';
import { useTranslation } from 'react-i18next';

import { MailedCodeField, PasswordField } from '../../components/account/credentialFields';
import ResendCode from '../../components/account/ResendCode';
import FormField from '../../components/form/FormField';
import FormFooter from '../../components/form/FormFooter';
import useSchemaForm from '../../src/hooks/useSchemaForm';
import { useAuth } from '../../src/queries/auth';
import AuthFrame from './AuthFrame';

const ResetPasswordScreen = ({ route }) => {
    const { email } = route.params;
    const { t } = useTranslation();
    const auth = useAuth();
    const form = useSchemaForm({
        schema: passwordResetInput,
        defaultValues: { email, code: '', password: '' },
        onSubmit: auth.resetPassword,
    });

    return (
        <AuthFrame
            title={t('accounts.reset.title')}
            lead={t('accounts.reset.lead', { email })}
            footer={<FormFooter form={form} label={t('accounts.reset.action')} />}
        >
            <FormField
                autoFocus
                form={form}
                name="code"
                as={MailedCodeField}
                onComplete={() => form.setFocus('password')}
            />
            <FormField
                isNew
                form={form}
                name="password"
                as={PasswordField}
                label={t('accounts.field.newPassword')}
                onSubmitEditing={form.submit}
            />
            <ResendCode form={form} send={() => auth.mailResetCode(email)} />
        </AuthFrame>
    );
};

export default ResetPasswordScreen;
