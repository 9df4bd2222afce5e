import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { Column, Inline } from '../../../components/layout';
import Notice from '../../../components/Notice';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { showProblem } from '../../../src/banners';
import { useServices } from '../../../src/context/ServicesContext';
import useTask from '../../../src/hooks/useTask';
import { useDeviceActions } from '../../../src/queries/devices';
import { useTheme } from '../../../src/theme';
import SyncControls from './SyncControls';

const ICONS = {
    phone: 'phone-portrait-outline',
    wearable: 'watch-outline',
    scale: 'scale-outline',
    nutrition: 'restaurant-outline',
};

const STATUS_LOOKS = {
    connected: { tone: 'success', icon: 'checkmark' },
    expired: { tone: 'warning', icon: 'time-outline' },
    revoked: { tone: 'soft' },
};

const ConnectControls = ({ device }) => {
    const { t } = useTranslation();
    const { openSystemSettings } = useServices();
    const { connect } = useDeviceActions();
    const [wasDenied, setWasDenied] = useState(false);
    const connecting = useTask(async () => setWasDenied(!(await connect(device))));
    const isExpired = device.status === 'expired';
    const action = isExpired ? 'reconnect' : 'connect';

    return (
        <>
            {isExpired ? <Text tone="soft">{t('devices.expired')}</Text> : null}
            {wasDenied ? (
                <Notice
                    tone="warning"
                    icon="lock-closed-outline"
                    message={t('devices.denied')}
                    action={{
                        label: t('reminders.notice.denied.action'),
                        onPress: () => openSystemSettings().catch(showProblem),
                    }}
                />
            ) : null}
            <Notice message={connecting.problem} />
            <Button
                variant="tinted"
                label={t(`devices.${action}`)}
                spokenLabel={t(`devices.spoken.${action}`, { provider: device.provider })}
                busy={connecting.isRunning}
                onPress={connecting.run}
            />
        </>
    );
};

const DeviceCard = ({ device }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const { provider, type, status = 'revoked' } = device;
    return (
        <Card role="group" aria-label={provider}>
            <Inline gap="md">
                {isCramped ? null : <IconTile icon={ICONS[type]} size={48} />}
                <Column grow gap="xs">
                    <Inline spread wrap>
                        <Text role="heading" variant="section">
                            {provider}
                        </Text>
                        <Pill label={t(`devices.status.${status}`)} {...STATUS_LOOKS[status]} />
                    </Inline>
                    <Text variant="detail" tone="soft">
                        {t(`devices.brings.${type}`)}
                    </Text>
                </Column>
            </Inline>
            {status === 'connected' ? <SyncControls device={device} /> : <ConnectControls device={device} />}
        </Card>
    );
};

export default DeviceCard;
