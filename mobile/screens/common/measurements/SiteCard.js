import { activeGoalFor } from '@damson/domain/goals';
import { quantityOf, withinMonths } from '@damson/domain/measurements';
import { trendOf } from '@damson/domain/trend';
import { toMetric } from '@damson/domain/units';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import LineChart, { chartHeight } from '../../../components/chart/LineChart';
import Notice from '../../../components/Notice';
import Segments from '../../../components/Segments';
import Text from '../../../components/Text';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { summariseReadings } from '../../../src/i18n/readings';
import { useGoals } from '../../../src/queries/goals';
import { useDailyReadings } from '../../../src/queries/measurements';
import { themedStyles } from '../../../src/theme';
import SiteHeadline from './SiteHeadline';

const RANGE_MONTHS = { month: 1, quarter: 3, half: 6, year: 12, all: null };

/** Three months, or as much longer as it takes to draw a line. */
const openingRange = (daily, today) =>
    ['quarter', 'half', 'year'].find(
        range => withinMonths(daily, RANGE_MONTHS[range], today).length >= Math.min(2, daily.length),
    ) ?? 'all';

/** A site's latest reading over its chart. */
const SiteCard = ({ clientId, site }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const units = useUnits();
    const today = useToday(clientId);
    const { items: daily, isPartial, refetch } = useDailyReadings(clientId, site);
    const goalValue = activeGoalFor(useGoals(clientId).items, site)?.targetValue;
    const [chosenRange, setChosenRange] = useState(null);

    const quantity = quantityOf(site);
    const range = chosenRange ?? openingRange(daily, today);
    const trend = useMemo(() => (site === 'weight' ? trendOf(daily) : undefined), [site, daily]);

    const chart = useMemo(() => {
        const inRange = points => withinMonths(points, RANGE_MONTHS[range], today);
        const converted = points =>
            points.map(({ date, value }) => ({ date, value: units.convert(value, quantity) }));
        const readings = inRange(daily);
        return { readings, points: converted(readings), trend: trend && converted(inRange(trend)) };
    }, [daily, trend, range, today, units, quantity]);

    if (daily.length === 0) {
        return null;
    }
    return (
        <Card>
            <SiteHeadline
                clientId={clientId}
                latest={daily.at(-1)}
                shown={chart.readings}
                trend={trend}
                today={today}
            />
            {chart.points.length > 0 ? (
                <LineChart
                    points={chart.points}
                    trend={chart.trend}
                    goal={goalValue ? units.convert(goalValue, quantity) : undefined}
                    formatValue={value => units.format(toMetric(value, quantity, units.system), quantity)}
                    summary={summariseReadings(units, chart.readings, goalValue)}
                />
            ) : (
                <View style={styles.noChart}>
                    <Text tone="soft" align="center">
                        {t('measurements.chart.nothingInRange')}
                    </Text>
                </View>
            )}
            <Segments
                label={t('measurements.range.label')}
                options={Object.keys(RANGE_MONTHS).map(value => ({
                    value,
                    label: t(`measurements.range.short.${value}`),
                    spokenLabel: t(`measurements.range.spoken.${value}`),
                }))}
                value={range}
                onChange={setChosenRange}
            />
            {isPartial && chart.readings.length === daily.length ? (
                <Notice
                    tone="soft"
                    icon="cloud-offline-outline"
                    message={t('measurements.partial')}
                    action={{ label: t('common.retry'), onPress: refetch }}
                />
            ) : null}
        </Card>
    );
};

const useStyles = themedStyles(({ scale }) => ({
    noChart: { minHeight: chartHeight(scale), justifyContent: 'center' },
}));

export default SiteCard;
