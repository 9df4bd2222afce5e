import { codeInput } from '@damson/domain/schemas/accounts';
import { useTranslation } from 'react-i18next';

import { MailedCodeField } from '../../components/account/credentialFields';
import ResendCode from '../../components/account/ResendCode';
import FormField from '../../components/form/FormField';
import FormFooter from '../../components/form/FormFooter';
import useSchemaForm from '../../src/hooks/useSchemaForm';
import { useAuth } from '../../src/queries/auth';
import AuthFrame from './AuthFrame';

const SignInCodeScreen = ({ route }) => {
    const { email } = route.params;
    const { t } = useTranslation();
    const auth = useAuth();
    const form = useSchemaForm({
        schema: codeInput,
        defaultValues: { code: '' },
        onSubmit: ({ code }) => auth.signInByMail({ email, code }),
    });

    return (
        <AuthFrame
            title={t('accounts.code.title')}
            lead={t('accounts.code.lead', { email })}
            footer={<FormFooter form={form} label={t('accounts.signIn.action')} />}
        >
            <FormField autoFocus form={form} name="code" as={MailedCodeField} onComplete={form.submit} />
            <ResendCode form={form} send={() => auth.mailSignInCode(email)} />
        </AuthFrame>
    );
};

export default SignInCodeScreen;
