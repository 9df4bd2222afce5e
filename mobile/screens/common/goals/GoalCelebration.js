import { awaitsCelebration } from '@damson/domain/goals';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { showProblem } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { useGoalActions, useGoals } from '../../../src/queries/goals';

/** Celebrates each goal that she reaches, once, when the screen that holds this is in front. */
const GoalCelebration = () => {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const clientId = useMe().id;
    const goal = useGoals(clientId).items.find(awaitsCelebration);
    const { markCelebrated } = useGoalActions(clientId);
    // Covers the time until the mark is on disk, which a full disk makes endless.
    const lastShown = useRef(null);

    useEffect(() => {
        const achievement = goal && `${goal.id}/${goal.targetValue}/${goal.achievedOn}`;
        if (isFocused && goal && lastShown.current !== achievement) {
            lastShown.current = achievement;
            navigation.navigate('GoalReached', { goalId: goal.id });
            markCelebrated(goal).catch(showProblem);
        }
    }, [isFocused, goal, navigation, markCelebrated]);

    return null;
};

export default GoalCelebration;
