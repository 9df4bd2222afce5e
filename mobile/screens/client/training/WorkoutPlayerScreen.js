import { useEffect } from 'react';

import { showProblem } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { useOpenWorkoutActions, useOpenWorkoutId } from '../../../src/queries/openWorkout';
import { useScheduledWorkouts } from '../../../src/queries/schedule';
import Overview from './Overview';
import Player from './player/Player';

/** The overview until she starts. From then on the open workout is her own copy, whatever the plan does. */
const WorkoutPlayerScreen = ({ navigation, route }) => {
    const { workoutId, start: startsAtOnce } = route.params;
    const openId = useOpenWorkoutId();
    const { start } = useOpenWorkoutActions();
    const schedule = useScheduledWorkouts(useMe().id);
    const scheduled = schedule.items.find(({ id }) => id === workoutId);

    useEffect(() => {
        if (startsAtOnce && scheduled) {
            navigation.setParams({ start: false });
            if (scheduled.state !== 'completed') {
                start(scheduled).catch(showProblem);
            }
        }
    }, [startsAtOnce, scheduled, start, navigation]);

    if (openId === workoutId) {
        return <Player />;
    }
    return startsAtOnce && scheduled ? null : (
        <Overview
            schedule={schedule}
            scheduled={scheduled}
            hasAnotherOpen={openId !== null}
            onStart={() => start(scheduled).catch(showProblem)}
        />
    );
};

export default WorkoutPlayerScreen;
