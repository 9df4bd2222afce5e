import { progressThisWeek } from '@damson/domain/agenda';
import { useTranslation } from 'react-i18next';

import StatTile from '../../../components/StatTile';
import { useMe } from '../../../src/context/MeContext';
import { useSchedule } from '../../../src/queries/schedule';

const WeekTile = () => {
    const { t } = useTranslation();
    const { plan, workouts, today } = useSchedule(useMe().id);
    const { done, total } = progressThisWeek(workouts, today);

    return total > 0 && plan?.status !== 'paused' ? (
        <StatTile
            value={t('schedule.week.tally', { done, total })}
            label={t('schedule.week.tile', { count: total })}
            fraction={done / total}
        />
    ) : null;
};

export default WeekTile;
