import { dailySteps } from '@damson/domain/activity';
import { formatNumber } from '@damson/domain/numbers';
import { useTranslation } from 'react-i18next';

import { Inline } from '../../../components/layout';
import StatTile from '../../../components/StatTile';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { useDailyStats } from '../../../src/queries/dailyStats';
import { useGoals } from '../../../src/queries/goals';
import WeekTile from './WeekTile';

const StepsTile = ({ latest, today }) => {
    const { t } = useTranslation();
    const goals = useGoals(useMe().id).items.filter(goal => goal.metric === 'steps');
    const goal =
        goals.find(({ status }) => status === 'active') ??
        goals.findLast(({ status }) => status === 'achieved');

    return latest.date === today ? (
        <StatTile
            tone="accent"
            value={formatNumber(latest.steps)}
            label={t('devices.steps', { count: latest.steps, source: latest.source })}
            fraction={goal ? latest.steps / goal.targetValue : undefined}
        />
    ) : (
        <StatTile value={t('devices.noSteps.value')} label={t('devices.noSteps.label')} />
    );
};

const ActivityTiles = () => {
    const clientId = useMe().id;
    const today = useToday(clientId);
    const stats = useDailyStats(clientId).items;
    const latest = dailySteps(stats).findLast(stat => stat.date <= today);
    return (
        <Inline wrap align="stretch" gap="md">
            {latest ? <StepsTile latest={latest} today={today} /> : null}
            <WeekTile />
        </Inline>
    );
};

export default ActivityTiles;
