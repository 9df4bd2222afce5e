import AssignPlanScreen from '../../screens/coach/assign/AssignPlanScreen';
import ClientDetailScreen from '../../screens/coach/clientDetail/ClientDetailScreen';
import ClientPlanScreen from '../../screens/coach/clientPlan/ClientPlanScreen';
import TailorWorkoutScreen from '../../screens/coach/clientPlan/TailorWorkoutScreen';

export default {
    coach: {
        AssignPlan: AssignPlanScreen,
        ClientDetail: ClientDetailScreen,
        ClientPlan: ClientPlanScreen,
        TailorWorkout: TailorWorkoutScreen,
    },
};
