import { codeInput } from '@damson/domain/schemas/accounts';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MailedCodeField } from '../../../components/account/credentialFields';
import ResendCode from '../../../components/account/ResendCode';
import FormField from '../../../components/form/FormField';
import FormFooter from '../../../components/form/FormFooter';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { showDone } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import { explain } from '../../../src/i18n/explain';
import { useAccountActions } from '../../../src/queries/profile';

const ConfirmEmailSheet = ({ onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const { email } = useMe();
    const { confirmAddress, mailConfirmationCode } = useAccountActions();
    const form = useSchemaForm({
        schema: codeInput,
        defaultValues: { code: '' },
        onSubmit: async input => {
            await confirmAddress(input);
            sheet.current?.close(() => showDone(t('accounts.confirm.done')));
        },
    });

    // The code from her sign-up has usually expired by now.
    const mailOnOpening = useEffectEvent(() => {
        mailConfirmationCode().catch(error => form.setError('root', { message: explain(error) }));
    });
    useEffect(() => mailOnOpening(), []);

    return (
        <Sheet
            ref={sheet}
            title={t('accounts.confirm.title')}
            footer={<FormFooter form={form} label={t('accounts.confirm.action')} />}
            onClose={onClose}
        >
            <Text tone="soft">{t('accounts.confirm.sending', { email })}</Text>
            <FormField autoFocus form={form} name="code" as={MailedCodeField} onComplete={form.submit} />
            <ResendCode form={form} send={mailConfirmationCode} />
        </Sheet>
    );
};

export default ConfirmEmailSheet;
