import BestBadgesScreen from '../../screens/common/badges/BestBadgesScreen';
import ClientGoalsScreen from '../../screens/common/goals/ClientGoalsScreen';
import GoalReachedScreen from '../../screens/common/goals/GoalReachedScreen';

export default {
    client: { GoalReached: GoalReachedScreen },
    coach: { ClientGoals: ClientGoalsScreen },
    both: { BestBadges: BestBadgesScreen },
};
