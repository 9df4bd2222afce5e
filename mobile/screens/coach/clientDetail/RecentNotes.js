import { sortBy } from '@damson/domain/lists';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import useToday from '../../../src/hooks/useToday';
import { nameDay } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { useRecentLogs } from '../../../src/queries/workoutLogs';

const MAX_NOTES = 3;

/** What she wrote after her latest workouts, but for a pain report, which stands at the top of the screen. */
const RecentNotes = ({ client: { id: clientId, unseenPain } }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const today = useToday(clientId);
    const noted = useRecentLogs(clientId).items.filter(log => log.note && log.id !== unseenPain?.logId);
    const latest = sortBy(noted, log => log.startedAt)
        .reverse()
        .slice(0, MAX_NOTES);

    return latest.length > 0 ? (
        <Section title={t('coaching.client.notes')}>
            <RowGroup>
                {latest.map(log => (
                    <Row
                        key={log.id}
                        title={t('coaching.client.quote', { words: log.note })}
                        detail={joinDetails(nameDay(log.date, today), log.title)}
                        onPress={() => navigation.navigate('WorkoutLog', { clientId, logId: log.id })}
                    />
                ))}
            </RowGroup>
        </Section>
    ) : null;
};

export default RecentNotes;
