import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import { useMe } from '../../../src/context/MeContext';
import { nameDay } from '../../../src/i18n/dates';
import { useNutrition } from '../../../src/queries/nutrition';
import { useRefreshClient } from '../../../src/queries/records';
import { describeRange } from '../schedule/wording';
import DayPicker, { useChosenDay } from './DayPicker';
import WeekBars from './WeekBars';
import { describeBriefly } from './wording';

const NutritionWeekScreen = ({ navigation, route }) => {
    const { clientId } = route.params;
    const { t } = useTranslation();
    const isHers = useMe().id === clientId;
    const chosen = useChosenDay(clientId);
    const { today } = chosen;
    const { days, lists } = useNutrition(clientId, chosen.date);
    const span = describeRange({ from: days[0].date, to: chosen.date });

    const open = day => {
        const date = day.date < today ? day.date : undefined;
        return isHers
            ? navigation.popTo('Tabs', { screen: 'Nutrition', params: { date } })
            : navigation.popTo('ClientNutrition', { clientId, date });
    };

    return (
        <Screen clientId={clientId} title={t('nutrition.week.title')}>
            <ScrollBody onRefresh={useRefreshClient(clientId)}>
                <DayPicker {...chosen} span="week" title={span} />
                <Loadable of={lists}>
                    {days.some(day => day.meals.length > 0) ? (
                        ['proteinG', 'kcal'].map(nutrient => (
                            <WeekBars key={nutrient} days={days} nutrient={nutrient} today={today} />
                        ))
                    ) : (
                        <EmptyState
                            icon="bar-chart-outline"
                            {...t('nutrition.week.empty', { returnObjects: true })}
                        />
                    )}
                    <RowGroup>
                        {[...days].reverse().map(day => (
                            <Row
                                key={day.date}
                                title={nameDay(day.date, today)}
                                detail={
                                    day.meals.length > 0
                                        ? describeBriefly(day.totals)
                                        : t('nutrition.nothingLogged')
                                }
                                onPress={() => open(day)}
                            />
                        ))}
                    </RowGroup>
                </Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default NutritionWeekScreen;
