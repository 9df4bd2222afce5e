import ExerciseScreen from '../../screens/coach/library/exercises/ExerciseScreen';
import PlanBuilderScreen from '../../screens/coach/library/plans/PlanBuilderScreen';
import PlanWorkoutScreen from '../../screens/coach/library/plans/PlanWorkoutScreen';

export default {
    coach: {
        LibraryExercise: ExerciseScreen,
        PlanBuilder: PlanBuilderScreen,
        PlanWorkout: PlanWorkoutScreen,
    },
};
