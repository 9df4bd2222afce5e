import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useMe } from '../../../src/context/MeContext';
import { useDailyStats } from '../../../src/queries/dailyStats';
import { useDevices } from '../../../src/queries/devices';

/** The way to her devices when one has stopped syncing, or when nothing has ever brought in her steps. */
const DevicePrompt = () => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { devices } = useDevices();
    const hasStats = useDailyStats(useMe().id).items.length > 0;
    const expired = devices.find(device => device.status === 'expired');
    const isNew = devices.length > 0 && !hasStats && devices.every(device => !device.status);
    if (!expired && !isNew) {
        return null;
    }
    const words = `devices.prompt.${expired ? 'expired' : 'new'}`;
    return (
        <RowGroup>
            <Row
                icon={expired ? 'sync-outline' : 'footsteps-outline'}
                title={t(`${words}.title`, { provider: expired?.provider })}
                detail={t(`${words}.detail`)}
                onPress={() => navigation.navigate('Devices')}
            />
        </RowGroup>
    );
};

export default DevicePrompt;
