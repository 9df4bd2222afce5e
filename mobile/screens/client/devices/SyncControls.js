import { t } from 'i18next';
import moment from 'moment';

import Button from '../../../components/Button';
import { Inline } from '../../../components/layout';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { showDone } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { useConfirm } from '../../../src/hooks/useConfirm';
import useTask from '../../../src/hooks/useTask';
import useToday from '../../../src/hooks/useToday';
import { formatDate, localDay, timeSince } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { explain } from '../../../src/i18n/explain';
import { useDeviceActions, useDeviceSync } from '../../../src/queries/devices';

const describeLastSync = (at, today) =>
    at
        ? t('devices.lastSync', {
              day: timeSince(localDay(at), today),
              time: formatDate(at, 'time'),
          })
        : t('devices.notSynced');

// What was wrong with a refused record may be its very kind or date.
const describeRefusal = ({ kind, date, startedAt, message }) => {
    const day = moment(date ?? startedAt ?? null, moment.ISO_8601);
    const record = joinDetails(
        t([`devices.kind.${kind}`, 'devices.kind.other']),
        day.isValid() && formatDate(day),
    );
    return t('devices.refusal', { record, message });
};

const describeRefused = ({ refusedCount: count, refused }) =>
    count > 0 ? [t('devices.refused', { count }), ...refused.map(describeRefusal)].join('\n') : null;

const describeFailure = (error, provider) =>
    error.status === undefined ? t('devices.unreadable', { provider }) : explain(error);

const SyncControls = ({ device }) => {
    const { provider } = device;
    const today = useToday(useMe().id);
    const confirm = useConfirm();
    const { disconnect } = useDeviceActions();
    const sync = useDeviceSync(device);

    const syncNow = async () => {
        if ((await sync.refetch()).isSuccess) {
            showDone(t('devices.synced', { provider }));
        }
    };
    const disconnecting = useTask(async () => {
        const isSure = await confirm({
            title: t('devices.disconnectQuestion', { provider }),
            message: t('devices.disconnectEffect'),
            confirmLabel: t('devices.disconnect'),
            destructive: true,
        });
        if (isSure) {
            await disconnect(device);
        }
    });

    return (
        <>
            <Text tone="soft">{describeLastSync(device.lastSyncAt, today)}</Text>
            <Notice tone="warning" message={describeRefused(sync.data ?? {})} />
            <Notice
                tone="warning"
                message={
                    sync.error && !sync.isFetching && !device.pending
                        ? describeFailure(sync.error, provider)
                        : null
                }
            />
            <Notice message={disconnecting.problem} />
            <Inline wrap gap="md">
                <Button
                    grow
                    variant="tinted"
                    icon="sync-outline"
                    label={t('devices.sync')}
                    spokenLabel={t('devices.spoken.sync', { provider })}
                    busy={sync.isFetching}
                    onPress={syncNow}
                />
                <Button
                    grow
                    variant="plain"
                    label={t('devices.disconnect')}
                    spokenLabel={t('devices.spoken.disconnect', { provider })}
                    onPress={disconnecting.run}
                />
            </Inline>
        </>
    );
};

export default SyncControls;
