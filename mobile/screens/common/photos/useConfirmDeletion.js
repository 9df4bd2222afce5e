import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../src/hooks/useConfirm';

const useConfirmDeletion = () => {
    const confirm = useConfirm();
    const { t } = useTranslation();
    return () => confirm({ ...t('photos.viewer.confirmDelete', { returnObjects: true }), destructive: true });
};

export default useConfirmDeletion;
