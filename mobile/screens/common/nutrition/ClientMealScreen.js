import { NUTRIENTS } from '@damson/domain/schemas/nutrition';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import { Column } from '../../../components/layout';
import Loadable from '../../../components/Loadable';
import PrivateImage from '../../../components/media/PrivateImage';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Text from '../../../components/Text';
import { formatDate, formatTime } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { describeOrigin } from '../../../src/i18n/readings';
import { useNutrition } from '../../../src/queries/nutrition';
import { themedStyles } from '../../../src/theme';
import ReplyButton from '../chat/ReplyButton';
import { formatAmount } from './wording';

const Meal = ({ meal }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { name, photoPath: path } = meal;

    return (
        <>
            <Column gap="xs">
                <Text role="heading" variant="title">
                    {name}
                </Text>
                <Text tone="soft">
                    {joinDetails(
                        formatDate(meal.date, 'long'),
                        meal.time && formatTime(meal.time),
                        describeOrigin(meal),
                    )}
                </Text>
            </Column>
            {path ? (
                <PrivateImage
                    path={path}
                    size="full"
                    label={t('nutrition.photo.of', { name })}
                    style={styles.photo}
                    onPress={() =>
                        navigation.navigate('ImageViewer', { images: [{ path, title: name }], index: 0 })
                    }
                />
            ) : null}
            {meal.note ? (
                <Card variant="tinted">
                    <Text selectable>{meal.note}</Text>
                </Card>
            ) : null}
            <RowGroup>
                {NUTRIENTS.map(nutrient => (
                    <Row
                        key={nutrient}
                        accessible
                        title={t(`nutrition.nutrient.${nutrient}`)}
                        trailing={
                            meal[nutrient] === null ? (
                                <Text tone="soft">{t('nutrition.notEntered')}</Text>
                            ) : (
                                <Text variant="strong">{formatAmount(meal[nutrient], nutrient, 1)}</Text>
                            )
                        }
                    />
                ))}
            </RowGroup>
        </>
    );
};

const ClientMealScreen = ({ route }) => {
    const { clientId, mealId, date } = route.params;
    const { t } = useTranslation();
    const { day, lists } = useNutrition(clientId, date);
    const meal = day.meals.find(({ id }) => id === mealId);
    const subject =
        meal &&
        t('nutrition.replySubject', {
            slot: t(`nutrition.slotInSentence.${meal.slot}`),
            date: formatDate(date),
            name: meal.name,
        });

    return (
        <Screen
            clientId={clientId}
            title={meal ? t(`nutrition.slot.${meal.slot}`) : null}
            action={meal ? <ReplyButton clientId={clientId} subject={subject} /> : null}
        >
            <ScrollBody>
                <Loadable of={lists}>
                    {meal ? (
                        <Meal meal={meal} />
                    ) : (
                        <EmptyState
                            icon="restaurant-outline"
                            {...t('nutrition.gone', { returnObjects: true })}
                        />
                    )}
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

const useStyles = themedStyles(({ radius }) => ({
    photo: { aspectRatio: 4 / 3, borderRadius: radius.card },
}));

export default ClientMealScreen;
