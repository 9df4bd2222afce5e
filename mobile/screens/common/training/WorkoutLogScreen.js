import { useTranslation } from 'react-i18next';

import EmptyScreen from '../../../components/screen/EmptyScreen';
import { useMe } from '../../../src/context/MeContext';
import { useScheduledWorkouts } from '../../../src/queries/schedule';
import { useWorkoutLog } from '../../../src/queries/workoutLogs';
import ClientLog from './ClientLog';
import OwnLog from './OwnLog';

const WorkoutLogScreen = ({ route }) => {
    const { clientId, logId, workoutId } = route.params;
    const { t } = useTranslation();
    const schedule = useScheduledWorkouts(clientId);
    const found = useWorkoutLog(
        clientId,
        logId ?? schedule.items.find(({ id }) => id === workoutId)?.log?.id,
    );
    const Log = useMe().id === clientId ? OwnLog : ClientLog;

    return found.log ? (
        <Log log={found.log} />
    ) : (
        <EmptyScreen
            clientId={clientId}
            title={t('training.log.title')}
            queries={logId ? found : [schedule, found]}
            empty={{
                icon: 'barbell-outline',
                title: t('training.log.goneTitle'),
                message: t('training.log.goneMessage'),
            }}
        />
    );
};

export default WorkoutLogScreen;
