import { useTranslation } from 'react-i18next';

import useIsOnline from '../src/hooks/useIsOnline';
import Pill from './Pill';

const UnsentPill = ({ write }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (write.refusal) {
        return <Pill tone="warning" icon="alert-circle" label={t('media.refused')} />;
    }
    // With signal and no photo it is gone in a moment, and the pill would only flicker.
    return write.file || !isOnline ? (
        <Pill tone="soft" icon="cloud-upload-outline" label={t('media.pending')} />
    ) : null;
};

export default UnsentPill;
