import { useTranslation } from 'react-i18next';

import EmptyScreen from '../../../components/screen/EmptyScreen';
import { usePlans } from '../../../src/queries/plans';
import { useRoster } from '../../../src/queries/roster';
import AssignForm from './AssignForm';

const onlyIdIn = records => (records.length === 1 ? records[0].id : undefined);

const AssignPlanScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const roster = useRoster();
    const library = usePlans();
    const clients = roster.data ?? [];
    const plans = library.data?.filter(plan => plan.workouts.length > 0) ?? [];

    if (plans.length > 0 && clients.length > 0) {
        const { planId = onlyIdIn(plans), clientId = onlyIdIn(clients) } = route.params;
        return <AssignForm plans={plans} clients={clients} planId={planId} clientId={clientId} />;
    }

    const [lacking, icon, tab] =
        plans.length === 0
            ? ['noPlans', 'barbell-outline', { screen: 'Library', params: { segment: 'plans' } }]
            : ['noClients', 'people-outline', { screen: 'Clients' }];
    const { action: label, ...words } = t(`coaching.assign.${lacking}`, { returnObjects: true });

    return (
        <EmptyScreen
            title={t('coaching.assign.title')}
            queries={[roster, library]}
            empty={{ icon, ...words, action: { label, onPress: () => navigation.popTo('Tabs', tab) } }}
        />
    );
};

export default AssignPlanScreen;
