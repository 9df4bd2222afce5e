import { trimPlan } from '@damson/domain/plans';
import { matchesSearch } from '@damson/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../../components/Card';
import ExerciseThumbnail from '../../../../components/exercise/ExerciseThumbnail';
import Icon from '../../../../components/Icon';
import { Column, Inline } from '../../../../components/layout';
import Loadable from '../../../../components/Loadable';
import Pill from '../../../../components/Pill';
import { ListBody } from '../../../../components/screen/bodies';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { joinDetails } from '../../../../src/i18n/details';
import { useLibraryExercises } from '../../../../src/queries/exercises';
import { usePlanDrafts } from '../../../../src/queries/planDrafts';
import { useFreshPlans } from '../../../../src/queries/plans';
import NothingFound from '../NothingFound';

const PREVIEWED = 4;

const PlanCard = ({ plan }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { byId } = useLibraryExercises();
    const { workouts } = trimPlan(plan);

    return (
        <Touchable onPress={() => navigation.navigate('PlanBuilder', { planId: plan.id })}>
            <Card>
                <Inline>
                    <Column grow gap="xs">
                        <Text variant="section">{plan.title.trim() || t('library.plan.untitled')}</Text>
                        <Text variant="detail" tone="soft">
                            {joinDetails(
                                t('library.plan.weekCount', { count: plan.weeks }),
                                t('library.plan.workoutCount', { count: workouts.length }),
                            )}
                        </Text>
                    </Column>
                    <Icon name="chevron-forward" size={20} tone="soft" />
                </Inline>
                <Inline spread wrap>
                    <Inline gap="xs">
                        {workouts[0]?.items.slice(0, PREVIEWED).map((item, index) => (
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

const PlanList = ({ search, onAdd }) => {
    const plans = useFreshPlans();
    const drafts = usePlanDrafts();
    const saved = plans.data ?? [];

    const rows = [
        ...drafts.map(draft => ({
            ...draft,
            isDraft: true,
            clientCount: saved.find(plan => plan.id === draft.id)?.clientCount,
        })),
        ...saved.filter(plan => !drafts.some(draft => draft.id === plan.id)),
    ].filter(plan => matchesSearch(plan.title, search));

    return (
        <ListBody
            data={rows}
            onRefresh={plans.refetch}
            keyboardDismissMode="on-drag"
            renderItem={({ item }) => <PlanCard plan={item} />}
            ListEmptyComponent={
                <NothingFound
                    shelf="plans"
                    query={plans}
                    icon="calendar-outline"
                    search={search}
                    onAdd={onAdd}
                />
            }
            ListFooterComponent={rows.length > 0 ? <Loadable of={plans}>{null}</Loadable> : null}
        />
    );
};

export default PlanList;
