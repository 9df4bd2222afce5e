import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells react-query when the server is in reach and when the app is in front. Gives the way to stop. */
export const watchConnectivity = apiUrl => {
    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityTest: async response => response.status < 500,
        useNativeReachability: false,
    });

    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
    );

    const appState = AppState.addEventListener('change', status => {
        focusManager.setFocused(status === 'active');
        // iOS reports no change of network to an app in the background.
        if (status === 'active') {
            NetInfo.refresh();
        }
    });

    return () => {
        stopWatchingNetwork();
        appState.remove();
    };
};

export const online = { get: () => onlineManager.isOnline(), subscribe: onlineManager.subscribe };

export const inFront = { get: () => focusManager.isFocused(), subscribe: focusManager.subscribe };

/** Calls back when the connection returns or the app comes to the front. Gives the way to stop. */
export const onWaking = callback => {
    const stops = [onlineManager, focusManager].map(manager => manager.subscribe(isOn => isOn && callback()));
    return () => stops.forEach(stop => stop());
};
