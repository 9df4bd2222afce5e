import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import GoalSheet from './GoalSheet';

const AddGoalButton = ({ clientId }) => {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <IconButton variant="filled" icon="add" label={t('goals.add')} onPress={() => setIsOpen(true)} />
            {isOpen ? <GoalSheet clientId={clientId} onClose={() => setIsOpen(false)} /> : null}
        </>
    );
};

export default AddGoalButton;
