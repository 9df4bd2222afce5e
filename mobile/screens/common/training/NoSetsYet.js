import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';

const NoSetsYet = () => {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="trending-up"
            title={t('training.history.noExercisesTitle')}
            message={t('training.history.noExercises')}
        />
    );
};

export default NoSetsYet;
