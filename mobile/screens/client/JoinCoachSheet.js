import { joinCoachInput } from '@damson/domain/schemas/accounts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeField } from '../../components/account/credentialFields';
import FormField from '../../components/form/FormField';
import FormFooter from '../../components/form/FormFooter';
import Sheet from '../../components/Sheet';
import { showDone } from '../../src/banners';
import useSchemaForm from '../../src/hooks/useSchemaForm';
import { useAccountActions } from '../../src/queries/profile';

const JoinCoachSheet = ({ onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const { joinCoach } = useAccountActions();
    const form = useSchemaForm({
        schema: joinCoachInput,
        defaultValues: { code: '' },
        onSubmit: async input => {
            const { coachName } = await joinCoach(input);
            sheet.current?.close(() => showDone(t('accounts.join.done', { name: coachName })));
        },
    });

    return (
        <Sheet
            ref={sheet}
            title={t('accounts.join.title')}
            hasChanges={form.isDirty}
            footer={<FormFooter form={form} label={t('accounts.join.action')} />}
            onClose={onClose}
        >
            <FormField
                autoFocus
                form={form}
                name="code"
                as={InviteCodeField}
                hint={t('accounts.join.privacy')}
                onSubmitEditing={form.submit}
            />
        </Sheet>
    );
};

export default JoinCoachSheet;
