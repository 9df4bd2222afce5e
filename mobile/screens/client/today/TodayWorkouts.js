import { agendaFor } from '@damson/domain/agenda';

import Loadable from '../../../components/Loadable';
import { useMe } from '../../../src/context/MeContext';
import { useOpenWorkoutId } from '../../../src/queries/openWorkout';
import { useSchedule } from '../../../src/queries/schedule';
import { WorkoutMenuHost } from '../../common/schedule/WorkoutMenuButton';
import WorkoutRows from '../../common/schedule/WorkoutRows';
import DoneToday from './workouts/DoneToday';
import DueCard from './workouts/DueCard';
import MissedCard from './workouts/MissedCard';
import PlanStanding from './workouts/PlanStanding';

const Cards = ({ schedule: { today, plans, plan, nextPlan, workouts } }) => {
    const openId = useOpenWorkoutId();
    const isNotOpen = ({ id }) => id !== openId;
    const { due, settled, missed, next, isRestDay } = agendaFor(workouts, today);

    return (
        <>
            {due.filter(isNotOpen).map(workout => (
                <DueCard
                    key={workout.id}
                    workout={workout}
                    weeks={plans.find(({ id }) => id === workout.assignmentId)?.weeks}
                    today={today}
                />
            ))}
            <DoneToday today={today} />
            <WorkoutRows workouts={settled.filter(isNotOpen)} today={today} />
            {due.length === 0 && !openId ? (
                <PlanStanding
                    plan={plan}
                    nextPlan={nextPlan}
                    next={next}
                    isRestDay={isRestDay}
                    today={today}
                />
            ) : null}
            {missed.filter(isNotOpen).map(workout => (
                <MissedCard key={workout.id} workout={workout} />
            ))}
        </>
    );
};

const TodayWorkouts = () => {
    const schedule = useSchedule(useMe().id);

    return (
        <WorkoutMenuHost>
            <Loadable of={schedule.queries}>
                <Cards schedule={schedule} />
            </Loadable>
        </WorkoutMenuHost>
    );
};

export default TodayWorkouts;
