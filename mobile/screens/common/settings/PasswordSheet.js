import { passwordChangeInput } from '@damson/domain/schemas/accounts';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../../components/account/credentialFields';
import FormField from '../../../components/form/FormField';
import FormFooter from '../../../components/form/FormFooter';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { showDone } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import { useAccountActions } from '../../../src/queries/profile';

const PasswordSheet = ({ onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const [hadPassword] = useState(useMe().hasPassword);
    const { changePassword } = useAccountActions();
    const form = useSchemaForm({
        schema: passwordChangeInput,
        defaultValues: { currentPassword: hadPassword ? '' : undefined, password: '' },
        onSubmit: async input => {
            await changePassword(input);
            sheet.current?.close(() => showDone(t('settings.password.done')));
        },
    });

    return (
        <Sheet
            ref={sheet}
            title={t(hadPassword ? 'settings.password.change' : 'settings.password.set')}
            hasChanges={form.isDirty}
            footer={<FormFooter form={form} />}
            onClose={onClose}
        >
            <Text tone="soft">{t('settings.password.lead')}</Text>
            {hadPassword ? (
                <FormField
                    form={form}
                    name="currentPassword"
                    as={PasswordField}
                    label={t('accounts.field.currentPassword')}
                    enterKeyHint="next"
                    onSubmitEditing={() => form.setFocus('password')}
                />
            ) : null}
            <FormField
                isNew
                form={form}
                name="password"
                as={PasswordField}
                label={t('accounts.field.newPassword')}
                onSubmitEditing={form.submit}
            />
        </Sheet>
    );
};

export default PasswordSheet;
