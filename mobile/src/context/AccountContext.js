import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';

import { onWaking } from '../offline/connectivity';

const AccountContext = createContext(null);

export const AccountProvider = ({ account, children }) => {
    useEffect(() => onWaking(account.sendNow), [account]);

    return (
        <AccountContext value={account}>
            <QueryClientProvider client={account.cache.queryClient}>{children}</QueryClientProvider>
        </AccountContext>
    );
};

export const useAccount = () => useContext(AccountContext);
