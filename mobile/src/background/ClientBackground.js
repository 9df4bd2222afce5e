import { useDeferredValue } from 'react';

import OlderReadings from './OlderReadings';
import useHealthSync from './useHealthSync';
import useReminderSync from './useReminderSync';
import useSnapshotSync from './useSnapshotSync';
import useWatchSync from './useWatchSync';
import useWorkoutTimers from './useWorkoutTimers';

const Task = ({ useTask }) => {
    useTask();
    return null;
};

const ONCE_TODAY_SHOWS = (
    <>
        <Task useTask={useWorkoutTimers} />
        <Task useTask={useReminderSync} />
        <Task useTask={useHealthSync} />
        <Task useTask={useWatchSync} />
        <OlderReadings />
    </>
);

/** What runs while a client is signed in, whichever screen is open. Each task renders on its own. */
const ClientBackground = () => {
    // At once, so that the whole snapshot comes in the same request as the parts that Today asks for.
    useSnapshotSync();
    return useDeferredValue(ONCE_TODAY_SHOWS, null);
};

export default ClientBackground;
