import { firstDayToSync } from '@damson/domain/devices';
import { derivedId } from '@damson/domain/ids';
import { useQuery } from '@tanstack/react-query';

import { sendImports } from '../api/imports';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { localDay } from '../i18n/dates';
import { recordsKey } from '../offline/resources';
import { useSnapshot } from './records';
import { useWriter } from './writes';

const resource = 'device-links';
const STATUS_WHEN = { denied: 'revoked', expired: 'expired' };
const REFUSALS_KEPT = 3;

/** What this phone can connect to, each with the fields of her link to it, if any. `queries` are for a Loadable. */
export const useDevices = () => {
    const { health } = useServices();
    const clientId = useAccount().user.id;
    const links = useSnapshot({ clientId, resource });
    const providers = useQuery({
        queryKey: ['health-providers'],
        queryFn: () => health.listProviders(),
        enabled: Boolean(health),
        meta: { persist: false },
    });
    const offered = links.isLoading || links.error ? [] : (providers.data ?? []);
    return {
        devices: offered.map(device => ({
            id: derivedId('device-link', clientId, device.provider),
            ...device,
            ...links.items.find(link => link.provider === device.provider),
        })),
        queries: [links, providers],
    };
};

const useSetStatus = () => {
    const writer = useWriter(useAccount().user.id, resource);
    return ({ id, provider }, status) => writer.put({ id, provider, status });
};

export const useDeviceActions = () => {
    const { health } = useServices();
    const setStatus = useSetStatus();
    return {
        /** Gives whether she granted access. */
        connect: async device => {
            const isGranted = await health.connect(device.provider);
            await setStatus(device, isGranted ? 'connected' : 'revoked');
            return isGranted;
        },
        disconnect: async device => {
            await setStatus(device, 'revoked');
            await health.disconnect(device.provider);
        },
    };
};

/**
 * Gives `device => options` of the query that syncs it. As a query among her records, it runs when they are
 * fetched: at the start, on coming to the front, when signal returns and on a pull to refresh.
 */
export const useSyncOptions = () => {
    const { health } = useServices();
    const { http, cache, user } = useAccount();
    const setStatus = useSetStatus();

    const sync = async ({ provider, lastSyncAt }, last) => {
        const today = localDay(Date.now());
        const from = firstDayToSync({ ...last, lastSyncAt }, today);
        const records = await health.read(provider, { from });
        const { refused, unchanged, link } = await sendImports(http, {
            clientId: user.id,
            provider,
            records,
        });
        await (unchanged && link
            ? cache.absorb({ clientId: user.id, resource, recordId: link.id }, link)
            : cache.refresh(user.id, 'imports'));
        return { syncedOn: today, refusedCount: refused.length, refused: refused.slice(0, REFUSALS_KEPT) };
    };

    return device => ({
        queryKey: [...recordsKey(user.id, 'device-syncs'), device.provider],
        queryFn: ({ client, queryKey }) =>
            sync(device, client.getQueryData(queryKey)).catch(async error => {
                if (STATUS_WHEN[error.code]) {
                    await setStatus(device, STATUS_WHEN[error.code]);
                }
                throw error;
            }),
        // The server notes the sync on the link, so the link has to be there first.
        enabled: device.status === 'connected' && !device.pending,
        staleTime: 0,
    });
};

export const useDeviceSync = device => {
    const optionsOf = useSyncOptions();
    return useQuery({ ...optionsOf(device), refetchOnMount: false });
};
