import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

import { useSession } from '../context/SessionContext';

// The link that started the app is reported for as long as it runs, also after she has signed out again.
const launchesHandled = new WeakSet();

/** Calls back with the token of a mailed link, whether it started the app or arrived later. */
const useSignInLinks = onToken => {
    const session = useSession();

    const open = useEffectEvent(url => {
        const token = url?.match(/[?&]token=([\w-]+)/)?.[1];
        if (token) {
            onToken(token);
        }
    });

    useEffect(() => {
        if (!launchesHandled.has(session)) {
            launchesHandled.add(session);
            (async () => open(await Linking.getInitialURL()))();
        }
        const listening = Linking.addEventListener('url', ({ url }) => open(url));
        return () => listening.remove();
    }, [session]);
};

export default useSignInLinks;
