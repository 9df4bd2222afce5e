import { signUpInput } from '@damson/domain/schemas/accounts';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '../../components/account/credentialFields';
import { ProfileChoice } from '../../components/account/profileFields';
import FormField from '../../components/form/FormField';
import FormFooter from '../../components/form/FormFooter';
import useSchemaForm from '../../src/hooks/useSchemaForm';
import { useAuth } from '../../src/queries/auth';
import AuthFrame from './AuthFrame';

const SignUpScreen = ({ route }) => {
    const { t } = useTranslation();
    const form = useSchemaForm({
        schema: signUpInput,
        defaultValues: { role: null, email: route.params.email, password: '' },
        onSubmit: useAuth().signUp,
    });

    return (
        <AuthFrame
            title={t('accounts.signUp.title')}
            lead={t('accounts.signUp.lead')}
            footer={<FormFooter form={form} label={t('accounts.signUp.action')} />}
        >
            <ProfileChoice form={form} name="role" />
            <FormField
                form={form}
                name="email"
                as={EmailField}
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormField isNew form={form} name="password" as={PasswordField} onSubmitEditing={form.submit} />
        </AuthFrame>
    );
};

export default SignUpScreen;
