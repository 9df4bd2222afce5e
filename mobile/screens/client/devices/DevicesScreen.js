import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import { useDevices } from '../../../src/queries/devices';
import { useRefreshClient } from '../../../src/queries/records';
import DeviceCard from './DeviceCard';

const DevicesScreen = () => {
    const { t } = useTranslation();
    const { devices, queries } = useDevices();
    return (
        <Screen title={t('devices.title')}>
            <ScrollBody onRefresh={useRefreshClient(useMe().id)}>
                <Loadable of={queries}>
                    {devices.length > 0 ? (
                        <Text tone="soft">{t('devices.lead')}</Text>
                    ) : (
                        <EmptyState icon="watch-outline" {...t('devices.none', { returnObjects: true })} />
                    )}
                    {devices.map(device => (
                        <DeviceCard key={device.provider} device={device} />
                    ))}
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default DevicesScreen;
