import { progressIn } from '@damson/domain/lifts';
import { toMetric } from '@damson/domain/units';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import LineChart from '../../../components/chart/LineChart';
import Segments from '../../../components/Segments';
import Text from '../../../components/Text';
import useUnits from '../../../src/hooks/useUnits';
import { formatDate } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { describeMark } from './wording';

const QUANTITIES = { max_weight: 'mass', max_volume: 'mass' };

/** One exercise over time, by any measure that she has in it. */
const ProgressCard = ({ logs, exerciseId }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const [chosen, setChosen] = useState(null);
    const progress = useMemo(() => progressIn(logs, exerciseId), [logs, exerciseId]);
    const metrics = [...progress.keys()];
    const metric = progress.has(chosen) ? chosen : metrics[0];
    const points = progress.get(metric);
    const shownPoints = useMemo(
        () => points?.map(({ date, value }) => ({ date, value: units.convert(value, QUANTITIES[metric]) })),
        [points, metric, units],
    );

    if (!metric) {
        return null;
    }
    const [first, last] = [points[0], points.at(-1)];
    const describe = value => describeMark(metric, value, units);
    const measure = t(`training.chart.caption.${metric}`);

    return (
        <Card>
            <View accessible>
                <Text variant="detail" tone="soft">
                    {joinDetails(measure, formatDate(last.date))}
                </Text>
                <Text variant="figure">{describe(last.value)}</Text>
            </View>
            <LineChart
                points={shownPoints}
                formatValue={shown => describe(toMetric(shown, QUANTITIES[metric], units.system))}
                summary={t('training.chart.summary', {
                    measure,
                    first: describe(first.value),
                    from: formatDate(first.date, 'withYear'),
                    last: describe(last.value),
                    to: formatDate(last.date, 'withYear'),
                })}
            />
            {metrics.length > 1 ? (
                <Segments
                    label={t('training.chart.measure')}
                    options={metrics.map(value => ({ value, label: t(`training.chart.name.${value}`) }))}
                    value={metric}
                    onChange={setChosen}
                />
            ) : null}
        </Card>
    );
};

export default ProgressCard;
