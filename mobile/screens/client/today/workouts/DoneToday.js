import { minutesOf } from '@damson/domain/workoutLogs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../../components/IconTile';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import { useMe } from '../../../../src/context/MeContext';
import { useRecentLogs } from '../../../../src/queries/workoutLogs';
import { nameLog } from '../../../common/training/wording';

/** Everything she has logged today, planned or not. */
const DoneToday = ({ today }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const clientId = useMe().id;
    const logs = useRecentLogs(clientId).items.filter(({ date }) => date === today);

    return logs.length > 0 ? (
        <RowGroup>
            {logs.map(log => (
                <Row
                    key={log.id}
                    title={nameLog(log)}
                    detail={t('schedule.today.done', { count: minutesOf(log) })}
                    leading={<IconTile round icon="checkmark" tone="success" size={48} />}
                    onPress={() => navigation.navigate('WorkoutLog', { clientId, logId: log.id })}
                />
            ))}
        </RowGroup>
    ) : null;
};

export default DoneToday;
