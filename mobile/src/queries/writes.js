import { useMemo } from 'react';
import { weakMapMemoize } from 'reselect';

import { recordsPath } from '../api/records';
import { useAccount } from '../context/AccountContext';
import useObservable from '../hooks/useObservable';

/** The same array for the same writes, so that a write renders only the screens that show it. */
const listOf = weakMapMemoize((...writes) => writes);

export const useUnsentWrites = () => useObservable(useAccount().outbox);

export const usePendingWrites = (clientId, resource) =>
    useObservable(useAccount().outbox, writes =>
        listOf(...writes.filter(write => write.clientId === clientId && write.resource === resource)),
    );

const writerOver = (submit, clientId, resource) => {
    const write = (action, recordId, fields, extras) =>
        submit({
            resource,
            clientId,
            recordId,
            path: `${recordsPath(clientId, resource)}/${recordId}`,
            action,
            fields,
            ...extras,
        });

    return {
        put: ({ id, pending, ...fields }, extras) => write('put', id, fields, extras),
        patch: (id, fields, extras) => write('patch', id, fields, extras),
        remove: (id, extras) => write('delete', id, undefined, extras),
    };
};

/** `put(record)`, `patch(id, fields)` and `remove(id)`, which resolve once the write is on disk. */
export const useQueuedWriter = (clientId, resource) => {
    const { outbox } = useAccount();
    return useMemo(() => writerOver(outbox.add, clientId, resource), [outbox, clientId, resource]);
};

/**
 * The same three for whoever is signed in. A client's writes are queued. A coach's need a connection:
 * they resolve on the server's answer, and reject with its refusal.
 */
export const useWriter = (clientId, resource) => {
    const { user, http, outbox, cache } = useAccount();

    return useMemo(() => {
        const sendNow = async write => {
            const record = await http.request({ method: write.action, url: write.path, data: write.fields });
            await cache.absorb(write, record);
        };
        return writerOver(user.id === clientId ? outbox.add : sendNow, clientId, resource);
    }, [user, http, outbox, cache, clientId, resource]);
};
