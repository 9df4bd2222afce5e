import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo } from 'react';

import { onWaking } from '../offline/connectivity';
import { createRealtime } from '../realtime';
import { useServices } from './ServicesContext';

const AccountContext = createContext(null);
const RealtimeContext = createContext(null);

export const AccountProvider = ({ account, children }) => {
    const { apiUrl } = useServices();
    const realtime = useMemo(() => createRealtime(account, apiUrl), [account, apiUrl]);

    useEffect(() => onWaking(account.sendNow), [account]);
    useEffect(() => realtime.start(), [realtime]);

    return (
        <AccountContext value={account}>
            <RealtimeContext value={realtime}>
                <QueryClientProvider client={account.cache.queryClient}>{children}</QueryClientProvider>
            </RealtimeContext>
        </AccountContext>
    );
};

export const useAccount = () => useContext(AccountContext);

export const useRealtime = () => useContext(RealtimeContext);
