import BestBadgesScreen from '../../screens/common/badges/BestBadgesScreen';
import ClientGoalsScreen from '../../screens/common/goals/ClientGoalsScreen';
import GoalReachedScreen from '../../screens/common/goals/GoalReachedScreen';

export default {
    client: {
        BestBadges: BestBadgesScreen,
        GoalReached: GoalReachedScreen,
    },
    coach: { ClientGoals: ClientGoalsScreen },
};
