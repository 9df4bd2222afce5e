import { isImported, newestPerSource, oneADay, recentCountOf } from '@damson/domain/measurements';
import { SITES } from '@damson/domain/schemas/measurements';
import { useMemo } from 'react';
import { weakMapMemoize } from 'reselect';

import useWasOpened from '../hooks/useWasOpened';
import { newId } from '../ids';
import { useSnapshot, useWholeList } from './records';
import { useWriter } from './writes';

const resource = 'measurements';

const WEEK_MS = 7 * 86_400_000;

const mayHaveOlder = (recent, site) => recent.items.length >= recentCountOf(site);

const onlySite = weakMapMemoize(site => readings => readings.filter(reading => reading.site === site));

const dailyBySite = weakMapMemoize(readings =>
    Object.fromEntries(SITES.map(site => [site, oneADay(onlySite(site)(readings))])),
);

// A reading in both lists is no trouble: either arrangement keeps one per day and source.
const joined = weakMapMemoize((whole, recent, arrange) => arrange([...whole, ...recent]));

/** The latest readings of every site. `daily[site]` holds one a day, oldest first. */
export const useRecentReadings = clientId => {
    const recent = useSnapshot({ clientId, resource });
    return { ...recent, daily: dailyBySite(recent.items) };
};

/** The snapshot's readings show at once, and older ones join them. Until they have, the list `isPartial`. */
const useSiteHistory = (clientId, site, arrange) => {
    const select = onlySite(site);
    const recent = useSnapshot({ clientId, resource, select });
    // Years of readings are not worth fetching for a tab that she may never open.
    const whole = useWholeList({ clientId, resource, params: { site }, select, subscribed: useWasOpened() });
    const hasWhole = !whole.isLoading && !whole.error;

    return {
        ...(hasWhole ? whole : recent),
        items: joined(whole.items, recent.items, arrange),
        isPartial: Boolean(whole.error) && mayHaveOlder(recent, site),
        refetch: () => Promise.all([recent.refetch(), whole.refetch()]),
    };
};

/** A site's whole history, one reading a day, oldest first. */
export const useDailyReadings = (clientId, site) => useSiteHistory(clientId, site, oneADay);

/** A site's whole history, each source's newest reading of each day, newest first. */
export const useListedReadings = (clientId, site) => useSiteHistory(clientId, site, newestPerSource);

/** Keeps a copy of a history that has outgrown the snapshot, renewed well before a gap can open between them. */
export const useKeepOlderReadings = (clientId, site) => {
    const recent = useSnapshot({ clientId, resource, select: onlySite(site) });
    useWholeList({
        clientId,
        resource,
        params: { site },
        enabled: ({ state }) => mayHaveOlder(recent, site) && Date.now() - state.dataUpdatedAt > WEEK_MS,
    });
};

/** Each action resolves to the way to undo it. */
export const useReadingActions = clientId => {
    const writer = useWriter(clientId, resource);

    return useMemo(() => {
        const stamped = fields => ({ ...fields, source: 'app', recordedAt: new Date().toISOString() });

        const add = async entries => {
            const readings = entries.map(entry => stamped({ ...entry, id: newId() }));
            await Promise.all(readings.map(reading => writer.put(reading)));
            return () => Promise.all(readings.map(reading => writer.remove(reading.id)));
        };

        return {
            add,
            /** An import stays as its device sent it, and her correction goes beside it. */
            correct: async (reading, { date, value }) => {
                if (isImported(reading)) {
                    return add([{ site: reading.site, date, value }]);
                }
                await writer.put(stamped({ ...reading, date, value }));
                return () => writer.put(reading);
            },
            remove: async reading => {
                await writer.remove(reading.id);
                return () => writer.put(reading);
            },
        };
    }, [writer]);
};
