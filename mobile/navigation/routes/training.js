import FinishWorkoutScreen from '../../screens/client/training/FinishWorkoutScreen';
import WorkoutPlayerScreen from '../../screens/client/training/WorkoutPlayerScreen';
import WorkoutSummaryScreen from '../../screens/client/training/WorkoutSummaryScreen';
import ExerciseHistoryScreen from '../../screens/common/training/ExerciseHistoryScreen';
import HistoryScreen from '../../screens/common/training/HistoryScreen';
import WorkoutLogScreen from '../../screens/common/training/WorkoutLogScreen';

export default {
    client: {
        WorkoutPlayer: WorkoutPlayerScreen,
        FinishWorkout: FinishWorkoutScreen,
        WorkoutSummary: WorkoutSummaryScreen,
    },
    both: { History: HistoryScreen, WorkoutLog: WorkoutLogScreen, ExerciseHistory: ExerciseHistoryScreen },
};
