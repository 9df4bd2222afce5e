import { trendOf, weeklyRate } from '@damson/domain/trend';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import useIsNarrow from '../../../src/hooks/useIsNarrow';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { timeSince } from '../../../src/i18n/dates';
import { useRecentReadings } from '../../../src/queries/measurements';
import ChangePill from './ChangePill';

/** Her weight's trend, the latest reading and the weekly rate. It opens the chart. */
const WeightTrendRow = ({ clientId }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const units = useUnits();
    const isNarrow = useIsNarrow();
    const today = useToday(clientId);
    const { daily } = useRecentReadings(clientId);
    const trend = useMemo(() => trendOf(daily.weight), [daily]);
    const latest = daily.weight.at(-1);

    if (!latest) {
        return null;
    }
    return (
        <RowGroup>
            <Row
                stacked={isNarrow}
                icon="scale-outline"
                title={t('measurements.chart.trend', { amount: units.format(trend.at(-1).value, 'mass', 1) })}
                detail={t('measurements.weighed', {
                    amount: units.format(latest.value, 'mass'),
                    when: timeSince(latest.date, today),
                })}
                trailing={<ChangePill weekly clientId={clientId} site="weight" change={weeklyRate(trend)} />}
                chevron={false}
                onPress={() => navigation.navigate('Site', { clientId, site: 'weight' })}
            />
        </RowGroup>
    );
};

export default WeightTrendRow;
