import { useQuery } from '@tanstack/react-query';

import { fetchRoster } from '../api/roster';
import { useAccount } from '../context/AccountContext';
import { useMe } from '../context/MeContext';

export const ROSTER_KEY = ['coach', 'roster'];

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
