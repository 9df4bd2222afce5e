import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useMe } from '../../../src/context/MeContext';
import ConfirmEmailSheet from './ConfirmEmailSheet';

const UnconfirmedNotice = () => {
    const { t } = useTranslation();
    const { emailConfirmed, role } = useMe();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            {emailConfirmed ? null : (
                <Notice
                    tone="warning"
                    icon="mail-unread-outline"
                    message={t(`accounts.confirm.why.${role}`)}
                    action={{ label: t('accounts.confirm.title'), onPress: () => setIsConfirming(true) }}
                />
            )}
            {isConfirming ? <ConfirmEmailSheet onClose={() => setIsConfirming(false)} /> : null}
        </>
    );
};

export default UnconfirmedNotice;
