import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';

const NoMatch = () => {
    const { t } = useTranslation();
    return <EmptyState icon="search-outline" {...t('coaching.list.noMatch', { returnObjects: true })} />;
};

export default NoMatch;
