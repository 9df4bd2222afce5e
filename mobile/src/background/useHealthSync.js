import { useQueries } from '@tanstack/react-query';

import { useDevices, useSyncOptions } from '../queries/devices';

/** Syncs her connected devices whichever screen is open. A failure shows on the Devices screen. */
const useHealthSync = () => {
    useQueries({ queries: useDevices().devices.map(useSyncOptions()) });
};

export default useHealthSync;
