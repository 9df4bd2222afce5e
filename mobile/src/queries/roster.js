import { useQuery } from '@tanstack/react-query';

import { useCallback } from 'react';
import { fetchRoster, removeClient } from '../api/roster';
import { useAccount } from '../context/AccountContext';
import { useMe } from '../context/MeContext';
import { ROSTER_KEY } from '../offline/resources';

export const useRoster = options => {
    const { http } = useAccount();
    return useQuery({ queryKey: ROSTER_KEY, queryFn: () => fetchRoster(http), ...options });
};

/** A client's profile, for herself or for her coach. Undefined once she has left the roster. */
export const useClient = clientId => {
    const me = useMe();
    const { data } = useRoster({
        enabled: me.id !== clientId,
        refetchOnMount: false,
        select: clients => clients.find(client => client.id === clientId),
    });
    return me.id === clientId ? me : data;
};

/** For after the coach's own changes, of which the server sends her no word. */
export const useRefreshRoster = () => {
    const { queryClient } = useAccount().cache;
    return useCallback(() => {
        queryClient.invalidateQueries({ queryKey: ROSTER_KEY });
    }, [queryClient]);
};

export const useRemoveClient = () => {
    const { http, cache } = useAccount();
    const { queryClient } = cache;
    return async clientId => {
        await removeClient(http, clientId);
        queryClient.setQueryData(ROSTER_KEY, clients => clients.filter(({ id }) => id !== clientId));
        queryClient.removeQueries({ queryKey: ['clients', clientId] });
    };
};
