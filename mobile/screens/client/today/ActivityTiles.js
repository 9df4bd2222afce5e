import { dailySteps } from '@damson/domain/activity';
import { sleepOn } from '@damson/domain/devices';
import { formatNumber } from '@damson/domain/numbers';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import { Inline } from '../../../components/layout';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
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

const SleepRow = ({ sleepMin, source }) => {
    const { t } = useTranslation();
    return (
        <RowGroup>
            <Row
                accessible
                leading={<IconTile icon="moon-outline" tone="accent" />}
                title={t('devices.sleep', { hours: Math.floor(sleepMin / 60), minutes: sleepMin % 60 })}
                detail={t('devices.sleepSource', { source })}
            />
        </RowGroup>
    );
};

const ActivityTiles = () => {
    const clientId = useMe().id;
    const today = useToday(clientId);
    const stats = useDailyStats(clientId).items;
    const latest = dailySteps(stats).findLast(stat => stat.date <= today);
    const sleep = sleepOn(stats, today);
    return (
        <>
            <Inline wrap align="stretch" gap="md">
                {latest ? <StepsTile latest={latest} today={today} /> : null}
                <WeekTile />
            </Inline>
            {sleep ? <SleepRow sleepMin={sleep.sleepMin} source={sleep.source} /> : null}
        </>
    );
};

export default ActivityTiles;
