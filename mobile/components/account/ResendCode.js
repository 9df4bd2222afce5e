import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useTask from '../../src/hooks/useTask';
import Button from '../Button';
import Notice from '../Notice';

/** Has `send()` mail a new code, and empties the `code` of the form that waits for it. */
const ResendCode = ({ form, send }) => {
    const { t } = useTranslation();
    const [isSent, setIsSent] = useState(false);

    const resend = useTask(async () => {
        setIsSent(false);
        form.clearErrors();
        await send();
        form.resetField('code');
        setIsSent(true);
    });

    return (
        <>
            <Notice message={resend.problem} />
            {isSent ? (
                <Notice tone="success" icon="mail-outline" message={t('accounts.code.resent')} />
            ) : null}
            <Button
                variant="plain"
                label={t('accounts.code.resend')}
                busy={resend.isRunning}
                onPress={resend.run}
            />
        </>
    );
};

export default ResendCode;
