import { useTranslation } from 'react-i18next';

import Screen from '../../../components/screen/Screen';
import AddGoalButton from './AddGoalButton';
import GoalsPanel from './GoalsPanel';

const ClientGoalsScreen = ({ route }) => {
    const { clientId } = route.params;
    const { t } = useTranslation();

    return (
        <Screen
            clientId={clientId}
            title={t('common.progress.goals')}
            action={<AddGoalButton clientId={clientId} />}
        >
            <GoalsPanel clientId={clientId} />
        </Screen>
    );
};

export default ClientGoalsScreen;
