import { MEAL_SLOTS } from '@damson/domain/schemas/nutrition';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Loadable from '../../components/Loadable';
import { ScrollBody } from '../../components/screen/bodies';
import Screen from '../../components/screen/Screen';
import Section from '../../components/Section';
import { useMe } from '../../src/context/MeContext';
import { useNutrition } from '../../src/queries/nutrition';
import { useRefreshClient } from '../../src/queries/records';
import DayPicker, { useChosenDay } from '../common/nutrition/DayPicker';
import DaySummary from '../common/nutrition/DaySummary';
import NutritionLinks from '../common/nutrition/NutritionLinks';
import SlotSection from './meals/SlotSection';
import Suggestion from './meals/Suggestion';

const NutritionScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const clientId = useMe().id;
    const chosen = useChosenDay(clientId);
    const { date, today } = chosen;
    const { day, days, lists } = useNutrition(clientId, date);
    const dayBefore = days.at(-2);
    const add = { label: t('nutrition.addMeal'), onPress: () => navigation.navigate('MealEntry', { date }) };

    return (
        <Screen
            title={t('common.tab.Nutrition')}
            action={<IconButton variant="filled" icon="add" {...add} />}
        >
            <ScrollBody onRefresh={useRefreshClient(clientId)}>
                <DayPicker {...chosen} />
                <Loadable of={lists}>
                    <DaySummary totals={day.totals} target={day.target} />
                    {date === today && day.target ? <Suggestion day={day} /> : null}
                    {day.meals.length + dayBefore.meals.length === 0 ? (
                        <EmptyState
                            icon="restaurant-outline"
                            title={t('nutrition.empty.title')}
                            message={t('nutrition.empty.message')}
                            action={add}
                        />
                    ) : (
                        MEAL_SLOTS.map(slot => (
                            <SlotSection
                                key={slot}
                                slot={slot}
                                day={day}
                                dayBefore={dayBefore}
                                today={today}
                            />
                        ))
                    )}
                    <Section title={t('nutrition.yourWeek')}>
                        <NutritionLinks clientId={clientId} days={days} />
                    </Section>
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default NutritionScreen;
