import { useQuery } from '@tanstack/react-query';
import { createContext, useCallback, useContext } from 'react';

import { fetchRoster, removeClient } from '../api/roster';
import { useAccount } from '../context/AccountContext';
import { useMe } from '../context/MeContext';
import { ROSTER_KEY } from '../offline/resources';

const ClientsContext = createContext([]);

export const useRoster = () => {
    const { http } = useAccount();
    return useQuery({ queryKey: ROSTER_KEY, queryFn: () => fetchRoster(http) });
};

/** Around a coach's screens. Nearly every part asks for its client, and a context is cheaper than a query each. */
export const ClientsProvider = ({ children }) => (
    <ClientsContext value={useRoster().data}>{children}</ClientsContext>
);

/** A client's profile, for herself or for her coach. Undefined once she has left the roster. */
export const useClient = clientId => {
    const me = useMe();
    const clients = useContext(ClientsContext);
    return me.id === clientId ? me : clients?.find(client => client.id === clientId);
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
