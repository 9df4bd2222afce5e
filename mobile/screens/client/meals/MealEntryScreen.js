import { usualMeals } from '@damson/domain/meals';
import { MEAL_SLOTS } from '@damson/domain/schemas/nutrition';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormFooter from '../../../components/form/FormFooter';
import SegmentsField from '../../../components/form/SegmentsField';
import IconButton from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import Notice from '../../../components/Notice';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import { useMe } from '../../../src/context/MeContext';
import { MEAL_IDEAS } from '../../../src/foods';
import useToday from '../../../src/hooks/useToday';
import { formatDate } from '../../../src/i18n/dates';
import { explain } from '../../../src/i18n/explain';
import { describeOrigin } from '../../../src/i18n/readings';
import { useNutrition, useRecentMeals } from '../../../src/queries/nutrition';
import FoodChooser from './FoodChooser';
import MealFields from './MealFields';
import useMealForm from './useMealForm';

const MealEntryScreen = ({ route }) => {
    const { date, slot, mealId, ideaName } = route.params;
    const { t } = useTranslation();
    const clientId = useMe().id;
    const today = useToday(clientId);
    const recent = useRecentMeals(clientId).items;
    const { day } = useNutrition(clientId, date);
    // As it was on opening: moving or deleting it takes it out of this day before the screen has gone.
    const [meal] = useState(() => day.meals.find(({ id }) => id === mealId) ?? route.params.meal);

    const entry = useMealForm({ meal, date, slot, idea: MEAL_IDEAS.find(({ name }) => name === ideaName) });
    const { form } = entry;
    const [chosenSlot, chosenDate] = form.watch(['slot', 'date']);
    const usual = useMemo(() => (meal ? [] : usualMeals(recent, chosenSlot)), [meal, recent, chosenSlot]);
    const origin = meal && describeOrigin(meal);
    const refusal = meal?.pending?.refusal;

    return (
        <Screen
            title={
                meal
                    ? t('nutrition.entry.edit')
                    : t('nutrition.addTo', { slot: t(`nutrition.slotInSentence.${chosenSlot}`) })
            }
            action={
                meal ? (
                    <IconButton
                        icon="trash-outline"
                        tone="danger"
                        label={t('nutrition.entry.delete')}
                        onPress={entry.deleteMeal}
                    />
                ) : null
            }
            footer={<FormFooter form={form} label={t('nutrition.entry.save')} />}
        >
            <ScrollBody>
                <Column gap="lg">
                    {refusal ? <Notice tone="warning" message={explain(refusal)} /> : null}
                    {origin ? (
                        <Notice
                            tone="accent"
                            icon="download-outline"
                            message={t('nutrition.entry.imported', { origin })}
                        />
                    ) : null}
                    <SegmentsField
                        options={MEAL_SLOTS.map(value => ({ value, label: t(`nutrition.slot.${value}`) }))}
                        value={chosenSlot}
                        hint={
                            chosenDate === today
                                ? null
                                : t('nutrition.entry.forDay', { day: formatDate(chosenDate, 'long') })
                        }
                        onChange={value => entry.move({ slot: value })}
                    />
                    <FoodChooser entry={entry} usual={usual} />
                    <MealFields entry={entry} today={today} />
                </Column>
            </ScrollBody>
        </Screen>
    );
};

export default MealEntryScreen;
