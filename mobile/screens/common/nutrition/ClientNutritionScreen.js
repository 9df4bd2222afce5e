import { groupBy } from '@damson/domain/lists';
import { MEAL_SLOTS } from '@damson/domain/schemas/nutrition';
import { firstName } from '@damson/domain/text';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import { useNutrition } from '../../../src/queries/nutrition';
import { useRefreshClient } from '../../../src/queries/records';
import { useClient } from '../../../src/queries/roster';
import DayPicker, { useChosenDay } from './DayPicker';
import DaySummary from './DaySummary';
import MealRow from './MealRow';
import NutritionLinks from './NutritionLinks';

const ClientNutritionScreen = ({ navigation, route }) => {
    const { clientId } = route.params;
    const { t } = useTranslation();
    const name = firstName(useClient(clientId)?.displayName);
    const chosen = useChosenDay(clientId);
    const { day, days, lists } = useNutrition(clientId, chosen.date);
    const bySlot = groupBy(day.meals, meal => meal.slot);
    const open = ({ id, date }) => navigation.navigate('ClientMeal', { clientId, mealId: id, date });

    return (
        <Screen clientId={clientId} title={t('common.tab.Nutrition')}>
            <ScrollBody onRefresh={useRefreshClient(clientId)}>
                <DayPicker {...chosen} />
                <Loadable of={lists}>
                    <DaySummary totals={day.totals} target={day.target} />
                    <NutritionLinks clientId={clientId} days={days} />
                    {MEAL_SLOTS.filter(slot => bySlot.has(slot)).map(slot => (
                        <Section key={slot} title={t(`nutrition.slot.${slot}`)}>
                            <RowGroup>
                                {bySlot.get(slot).map(meal => (
                                    <MealRow key={meal.id} meal={meal} onPress={() => open(meal)} />
                                ))}
                            </RowGroup>
                        </Section>
                    ))}
                    {day.meals.length === 0 ? (
                        <EmptyState
                            icon="restaurant-outline"
                            title={t('nutrition.empty.title')}
                            message={t('nutrition.empty.forCoach', { name })}
                        />
                    ) : null}
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default ClientNutritionScreen;
