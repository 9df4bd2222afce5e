import { trimPlan } from '@damson/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../../components/Card';
import ExerciseThumbnail from '../../../../components/exercise/ExerciseThumbnail';
import Icon from '../../../../components/Icon';
import { Column, Inline } from '../../../../components/layout';
import Pill from '../../../../components/Pill';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { useLibraryExercises } from '../../../../src/queries/exercises';
import { describePlan, namePlan } from './wording';

const PREVIEWED = 4;

const PlanCard = ({ plan }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { byId } = useLibraryExercises();
    const [firstWorkout] = trimPlan(plan).workouts;

    return (
        <Touchable onPress={() => navigation.navigate('PlanBuilder', { planId: plan.id })}>
            <Card>
                <Inline>
                    <Column grow gap="xs">
                        <Text variant="section">{namePlan(plan)}</Text>
                        <Text variant="detail" tone="soft">
                            {describePlan(plan)}
                        </Text>
                    </Column>
                    <Icon name="chevron-forward" size={20} tone="soft" />
                </Inline>
                <Inline spread wrap>
                    <Inline gap="xs">
                        {firstWorkout?.items.slice(0, PREVIEWED).map((item, index) => (
                            <ExerciseThumbnail key={index} exercise={byId.get(item.exerciseId)} size={48} />
                        ))}
                    </Inline>
                    <Inline wrap>
                        {plan.isDraft ? (
                            <Pill tone="warning" icon="create-outline" label={t('library.plan.draft')} />
                        ) : null}
                        {plan.clientCount > 0 ? (
                            <Pill
                                tone="accent"
                                icon="people"
                                label={t('library.plan.clientCount', { count: plan.clientCount })}
                            />
                        ) : null}
                    </Inline>
                </Inline>
            </Card>
        </Touchable>
    );
};

export default PlanCard;
