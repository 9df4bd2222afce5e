import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';

/** For a list of 'exercises' or 'plans' with no rows: loading, failed, empty, or searched in vain. */
const NothingFound = ({ shelf, query, icon, search, onAdd }) => {
    const { t } = useTranslation();
    const words = `library.${shelf}.${search ? 'noMatch' : 'empty'}`;

    return (
        <Loadable of={query}>
            <EmptyState
                icon={search ? 'search-outline' : icon}
                title={t(`${words}.title`)}
                message={t(`${words}.message`)}
                action={{ label: t(`library.${shelf}.create`), onPress: onAdd }}
            />
        </Loadable>
    );
};

export default NothingFound;
