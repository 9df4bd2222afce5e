import { formatNumber } from '@damson/domain/numbers';
import { lookBackFrom } from '@damson/domain/roster';
import { useTranslation } from 'react-i18next';

import { Inline } from '../../../components/layout';
import Section from '../../../components/Section';
import StatTile from '../../../components/StatTile';
import useToday from '../../../src/hooks/useToday';
import { formatDate } from '../../../src/i18n/dates';
import WeightTrendRow from '../../common/measurements/WeightTrendRow';
import NewBests from './NewBests';
import useHabitTally from './useHabitTally';

/** `tally` is `{ done, due }` of 'workouts' or 'habits', or null while it is not known. */
const TallyTile = ({ of, tally, tone }) => {
    const { t } = useTranslation();

    return tally?.due > 0 ? (
        <StatTile
            value={t('schedule.week.tally', { done: tally.done, total: tally.due })}
            label={t(`coaching.client.${of}.done`, { count: tally.due })}
            fraction={tally.done / tally.due}
            tone={tone}
        />
    ) : (
        <StatTile
            value={tally ? formatNumber(0) : t('coaching.noFigure')}
            label={t(`coaching.client.${of}.due`)}
        />
    );
};

const PastWeek = ({ client }) => {
    const { t } = useTranslation();
    const habits = useHabitTally(client.id);
    const weekday = formatDate(lookBackFrom(useToday(client.id)), 'weekday');

    return (
        <Section title={t('coaching.client.lastWeek', { weekday })}>
            <Inline wrap align="stretch" gap="md">
                <TallyTile of="workouts" tally={client.week} />
                <TallyTile of="habits" tally={habits} tone="accent" />
            </Inline>
            <NewBests client={client} />
            <WeightTrendRow clientId={client.id} />
        </Section>
    );
};

export default PastWeek;
