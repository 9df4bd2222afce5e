import { repeatOf, totalsOf } from '@damson/domain/meals';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { showUndo } from '../../../src/banners';
import useTask from '../../../src/hooks/useTask';
import { rightNow } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { useMealActions } from '../../../src/queries/nutrition';
import { themedStyles } from '../../../src/theme';
import MealRow from '../../common/nutrition/MealRow';
import { formatAmount } from '../../common/nutrition/wording';

const RepeatButton = ({ label, meals, place }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const { save, remove } = useMealActions();

    const repeat = useTask(async () => {
        const ids = await Promise.all(meals.map(meal => save(repeatOf(meal, place, rightNow()))));
        showUndo(t(`nutrition.logged.${place.slot}`), () => Promise.all(ids.map(remove)));
    });

    return (
        <>
            <Touchable onPress={repeat.run} style={[styles.offer, styles.repeat]}>
                <Text variant="strong" tone="primary" align="center">
                    {label}
                </Text>
                <Text variant="detail" tone="soft" align="center" numberOfLines={3}>
                    {joinDetails(...meals.map(meal => meal.name), formatAmount(totalsOf(meals).kcal, 'kcal'))}
                </Text>
            </Touchable>
            <Notice message={repeat.problem} />
        </>
    );
};

const SlotSection = ({ slot, day, dayBefore, today }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { date } = day;
    const [meals, earlier] = [day, dayBefore].map(each => each.meals.filter(meal => meal.slot === slot));
    const words = { slot: t(`nutrition.slotInSentence.${slot}`) };
    const add = () => navigation.navigate('MealEntry', { date, slot });

    const offer =
        earlier.length > 0 ? (
            <RepeatButton
                label={t(date === today ? 'nutrition.sameAsYesterday' : 'nutrition.sameAsDayBefore')}
                meals={earlier}
                place={{ date, slot }}
            />
        ) : (
            <Touchable onPress={add} style={[styles.offer, styles.vacant]}>
                <Text tone="soft" align="center">
                    {t('nutrition.vacant', words)}
                </Text>
            </Touchable>
        );

    return (
        <Section
            title={t(`nutrition.slot.${slot}`)}
            action={{ label: t('common.add'), spokenLabel: t('nutrition.addTo', words), onPress: add }}
        >
            {meals.length > 0 ? (
                <RowGroup>
                    {meals.map(meal => (
                        <MealRow
                            key={meal.id}
                            meal={meal}
                            onPress={() => navigation.navigate('MealEntry', { date, mealId: meal.id })}
                        />
                    ))}
                </RowGroup>
            ) : (
                offer
            )}
        </Section>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
    offer: {
        minHeight: size.control,
        padding: space.md,
        justifyContent: 'center',
        borderRadius: radius.card,
    },
    repeat: { backgroundColor: colors.primaryTint },
    vacant: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));

export default SlotSection;
