import { quantityOf } from '@damson/domain/measurements';
import { useTranslation } from 'react-i18next';

import Pill from '../../../components/Pill';
import useUnits from '../../../src/hooks/useUnits';
import { directionOf } from '../../../src/i18n/readings';
import { useIsTowardGoal } from '../../../src/queries/goals';

/** Green toward her goal, and otherwise quiet: no change to her body is shown as a fault. */
const ChangePill = ({ clientId, site, change, weekly }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const isTowardGoal = useIsTowardGoal(clientId);

    if (change === null) {
        return null;
    }
    const direction = directionOf(units, site, change);
    if (direction === 'steady') {
        return <Pill tone="soft" label={t('measurements.pill.steady')} />;
    }
    const amount = units.format(Math.abs(change), quantityOf(site), 1);
    const label = weekly ? t('measurements.pill.weekly', { amount }) : amount;

    return (
        <Pill
            icon={`arrow-${direction}`}
            tone={isTowardGoal(site, change) ? 'success' : 'soft'}
            label={label}
            spokenLabel={t(`measurements.pill.${direction}`, { amount: label })}
        />
    );
};

export default ChangePill;
