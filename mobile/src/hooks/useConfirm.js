import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';

/** `confirm({ title, message?, confirmLabel, cancelLabel?, destructive? })` gives true or false. */
export const useConfirm = () => {
    const { confirm } = useServices();
    const { t } = useTranslation();
    return useCallback(question => confirm({ cancelLabel: t('common.cancel'), ...question }), [confirm, t]);
};

export const useConfirmDiscard = () => {
    const confirm = useConfirm();
    const { t } = useTranslation();
    return () => confirm({ ...t('common.discardChanges', { returnObjects: true }), destructive: true });
};
