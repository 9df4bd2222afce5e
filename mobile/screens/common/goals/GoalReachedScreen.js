import { firstName } from '@damson/domain/text';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import { Column } from '../../../components/layout';
import Medal from '../../../components/Medal';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useUnits from '../../../src/hooks/useUnits';
import { formatGoalValue, nameGoal } from '../../../src/i18n/goals';
import { useGoals } from '../../../src/queries/goals';
import { themedStyles } from '../../../src/theme';
import Confetti from './Confetti';

const GoalReachedScreen = ({ navigation, route }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const units = useUnits();
    const me = useMe();
    const goal = useGoals(me.id).items.find(({ id }) => id === route.params.goalId);
    const isAchieved = goal?.status === 'achieved';

    // She can still undo the reading that brought her here.
    useEffect(() => {
        if (!isAchieved) {
            navigation.goBack();
        }
    }, [isAchieved, navigation]);

    if (!goal) {
        return null;
    }
    const amount = value => formatGoalValue(units, goal, value);

    return (
        <Screen bare footer={<Button label={t('goals.reached.close')} onPress={navigation.goBack} />}>
            <ScrollBody>
                <View style={styles.stage}>
                    <Confetti />
                    <Medal kind="goal" size={132} />
                </View>
                <Column gap="sm">
                    <Text role="heading" variant="display" align="center">
                        {t('goals.reached.title')}
                    </Text>
                    <Text variant="section" tone="primary" align="center">
                        {t('goals.reached.journey', {
                            name: nameGoal(goal),
                            start: amount(goal.startValue),
                            target: amount(goal.targetValue),
                        })}
                    </Text>
                    <Text tone="soft" align="center">
                        {t('goals.reached.praise', { name: firstName(me.displayName) })}
                    </Text>
                </Column>
            </ScrollBody>
        </Screen>
    );
};

const useStyles = themedStyles(({ space }) => ({
    stage: { marginTop: 2 * space.xxxl, height: 190, alignItems: 'center', justifyContent: 'center' },
}));

export default GoalReachedScreen;
