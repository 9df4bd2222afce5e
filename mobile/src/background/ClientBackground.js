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

/** What runs while a client is signed in, whichever screen is open. Each task renders on its own. */
const ClientBackground = () => (
    <>
        <Task useTask={useSnapshotSync} />
        <Task useTask={useWorkoutTimers} />
        <Task useTask={useReminderSync} />
        <Task useTask={useHealthSync} />
        <Task useTask={useWatchSync} />
        <OlderReadings />
    </>
);

export default ClientBackground;
