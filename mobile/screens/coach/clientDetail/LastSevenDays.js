import { dayIn } from '@damson/domain/dates';
import { formatNumber } from '@damson/domain/numbers';
import { lookBackFrom } from '@damson/domain/roster';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '../../../components/layout';
import Section from '../../../components/Section';
import StatTile from '../../../components/StatTile';
import useToday from '../../../src/hooks/useToday';
import { useBestBadges } from '../../../src/queries/badges';
import WeightTrendRow from '../../common/measurements/WeightTrendRow';
import NewBests from './NewBests';

const LastSevenDays = ({ client: { id: clientId, timeZone, week } }) => {
    const { t } = useTranslation();
    const since = lookBackFrom(useToday(clientId));
    const badges = useBestBadges(clientId);
    const bests = badges.items.filter(({ earnedAt }) => dayIn(timeZone, earnedAt) >= since);

    // A very good week can fill more than a page.
    useEffect(() => {
        if (bests.length === badges.items.length) {
            badges.loadMore();
        }
    });

    return (
        <Section title={t('coaching.client.lastWeek')}>
            <Inline wrap align="stretch" gap="md">
                {week.due > 0 ? (
                    <StatTile
                        value={t('schedule.week.tally', { done: week.done, total: week.due })}
                        label={t('coaching.client.done', { count: week.due })}
                    />
                ) : (
                    <StatTile value={formatNumber(0)} label={t('coaching.client.noneDue')} />
                )}
                {badges.isLoading || badges.error ? null : (
                    <StatTile
                        value={formatNumber(bests.length)}
                        label={t('coaching.client.bests', { count: bests.length })}
                    />
                )}
            </Inline>
            {bests.length > 0 ? <NewBests clientId={clientId} badges={bests} /> : null}
            <WeightTrendRow clientId={clientId} />
        </Section>
    );
};

export default LastSevenDays;
