import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { describeLast } from '../../../src/i18n/readings';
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

    return (
        <>
            {last?.date === today ? (
                <WeightTrendRow clientId={clientId} />
            ) : (
                <RowGroup>
                    <Row
                        label={t('measurements.add.weight')}
                        icon="scale-outline"
                        title={t('measurements.weighIn.title')}
                        detail={last ? describeLast(units, last, today) : t('measurements.weighIn.hint')}
                        prompt={t('common.add')}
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
