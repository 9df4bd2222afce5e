import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import useToday from '../../../src/hooks/useToday';
import { nameDay } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { useLogHistory } from '../../../src/queries/workoutLogs';
import MonthlyLogs from './MonthlyLogs';
import { describeLength, nameLog } from './wording';

/** `logActivity` is a button's props for the client, and null for her coach. */
const LogList = ({ clientId, logActivity }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday(clientId);

    const renderRow = log => {
        const tile =
            log.sets.length > 0 ? { icon: 'barbell-outline' } : { icon: 'walk-outline', iconTone: 'accent' };
        return (
            <Row
                {...tile}
                title={nameLog(log)}
                detail={joinDetails(nameDay(log.date, today), describeLength(log), log.provider)}
                trailing={
                    log.pain ? (
                        <Pill tone="danger" icon="alert-circle" label={t('training.feltPain')} />
                    ) : null
                }
                onPress={() => navigation.navigate('WorkoutLog', { clientId, logId: log.id })}
            />
        );
    };

    const empty = (
        <EmptyState
            icon="barbell-outline"
            title={t('training.history.emptyTitle')}
            message={t(logActivity ? 'training.history.empty' : 'training.history.emptyForCoach')}
            action={logActivity}
        />
    );

    return (
        <MonthlyLogs clientId={clientId} logs={useLogHistory(clientId)} empty={empty} renderRow={renderRow} />
    );
};

export default LogList;
