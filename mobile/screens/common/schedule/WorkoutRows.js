import RowGroup from '../../../components/RowGroup';
import WorkoutRow from './WorkoutRow';

const WorkoutRows = ({ workouts, today }) =>
    workouts.length > 0 ? (
        <RowGroup>
            {workouts.map(workout => (
                <WorkoutRow key={workout.id} workout={workout} today={today} />
            ))}
        </RowGroup>
    ) : null;

export default WorkoutRows;
