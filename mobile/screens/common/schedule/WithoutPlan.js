import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';
import { ScrollBody } from '../../../components/screen/bodies';
import { useRefreshClient } from '../../../src/queries/records';

/** What a plan screen shows while its `queries` load or fail, and when there is no plan. */
const WithoutPlan = ({ clientId, queries, message, action }) => {
    const { t } = useTranslation();
    return (
        <ScrollBody onRefresh={useRefreshClient(clientId)}>
            <Loadable of={queries}>
                <EmptyState
                    icon="calendar-outline"
                    title={t('schedule.noPlanTitle')}
                    message={message}
                    action={action}
                />
            </Loadable>
        </ScrollBody>
    );
};

export default WithoutPlan;
