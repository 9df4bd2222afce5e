import { createContext, useContext, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { watchConnectivity } from '../offline/connectivity';
import deviceStorage from '../offline/deviceStorage';
import { openSession } from '../offline/session';
import { useServices } from './ServicesContext';

const SessionContext = createContext(null);

export const SessionProvider = ({ children }) => {
    const services = useServices();
    const { showBoundary } = useErrorBoundary();
    const [session, setSession] = useState(null);

    useEffect(() => watchConnectivity(services.apiUrl), [services]);

    useEffect(() => {
        const opening = openSession({ services, storage: deviceStorage }).catch(showBoundary);
        opening.then(setSession);
        return () => {
            opening.then(opened => opened?.close());
        };
    }, [services, showBoundary]);

    return session ? <SessionContext value={session}>{children}</SessionContext> : null;
};

export const useSession = () => useContext(SessionContext);
