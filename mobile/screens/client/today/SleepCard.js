import { sleepOn } from '@damson/domain/devices';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { useDailyStats } from '../../../src/queries/dailyStats';

const SleepCard = () => {
    const { t } = useTranslation();
    const clientId = useMe().id;
    const sleep = sleepOn(useDailyStats(clientId).items, useToday(clientId));
    if (!sleep) {
        return null;
    }

    const { sleepMin, source } = sleep;
    return (
        <RowGroup>
            <Row
                accessible
                icon="moon-outline"
                iconTone="accent"
                title={t('devices.sleep', { hours: Math.floor(sleepMin / 60), minutes: sleepMin % 60 })}
                detail={t('devices.sleepSource', { source })}
            />
        </RowGroup>
    );
};

export default SleepCard;
