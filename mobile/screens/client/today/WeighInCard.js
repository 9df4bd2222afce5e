import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { timeSince } from '../../../src/i18n/dates';
import { useRecentReadings } from '../../../src/queries/measurements';
import AddReadingsSheet from '../../common/measurements/AddReadingsSheet';
import WeightTrendRow from '../../common/measurements/WeightTrendRow';

const WeighInCard = () => {
    const { t } = useTranslation();
    const units = useUnits();
    const clientId = useMe().id;
    const today = useToday(clientId);
    const last = useRecentReadings(clientId).daily.weight.at(-1);
    const [isAdding, setIsAdding] = useState(false);

    const detail = last
        ? t('measurements.last', {
              amount: units.format(last.value, 'mass'),
              when: timeSince(last.date, today),
          })
        : t('measurements.weighIn.first');

    return (
        <>
            {last?.date === today ? (
                <WeightTrendRow clientId={clientId} />
            ) : (
                <RowGroup>
                    <Row
                        label={t('measurements.add.weight')}
                        leading={<IconTile icon="scale-outline" />}
                        title={t('measurements.weighIn.title')}
                        detail={detail}
                        trailing={
                            <Text variant="strong" tone="primary">
                                {t('common.add')}
                            </Text>
                        }
                        chevron={false}
                        onPress={() => setIsAdding(true)}
                    />
                </RowGroup>
            )}
            {isAdding ? (
                <AddReadingsSheet clientId={clientId} site="weight" onClose={() => setIsAdding(false)} />
            ) : null}
        </>
    );
};

export default WeighInCard;
