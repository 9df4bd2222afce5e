import { bestsIn } from '@damson/domain/bests';
import { dayIn } from '@damson/domain/dates';
import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/screen/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { formatDate, nameDay } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { useClientExercises } from '../../../src/queries/exercises';
import { usePersonalBests } from '../../../src/queries/personalBests';
import { useClient } from '../../../src/queries/roster';
import { useExerciseLogs } from '../../../src/queries/workoutLogs';
import MonthlyLogs from './MonthlyLogs';
import NoSetsYet from './NoSetsYet';
import ProgressCard from './ProgressCard';
import { describeMark, describeSet, nameExercise } from './wording';

const Bests = ({ clientId, exerciseId }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const timeZone = useClient(clientId)?.timeZone ?? 'UTC';
    const bests = bestsIn(usePersonalBests(clientId).bests, exerciseId);

    return bests.length > 0 ? (
        <Section title={t('training.best.title')}>
            <RowGroup>
                {bests.map(({ metric, value, achievedAt }) => (
                    <Row
                        key={metric}
                        accessible
                        icon="trophy"
                        iconTone="warning"
                        title={t(`training.best.${metric}`)}
                        detail={formatDate(dayIn(timeZone, achievedAt), 'withYear')}
                        trailing={<Text variant="strong">{describeMark(metric, value, units)}</Text>}
                    />
                ))}
            </RowGroup>
        </Section>
    ) : null;
};

const ExerciseHistoryScreen = ({ navigation, route }) => {
    const { clientId, exerciseId } = route.params;
    const units = useUnits();
    const today = useToday(clientId);
    const logs = useExerciseLogs(clientId, exerciseId);
    const exercise = useClientExercises(clientId).byId.get(exerciseId);

    const renderRow = log => (
        <Row
            title={nameDay(log.date, today)}
            detail={joinDetails(
                ...log.sets.filter(set => set.exerciseId === exerciseId).map(set => describeSet(set, units)),
            )}
            onPress={() => navigation.push('WorkoutLog', { clientId, logId: log.id })}
        />
    );

    const header = (
        <>
            <ProgressCard logs={logs.items} exerciseId={exerciseId} />
            <Bests clientId={clientId} exerciseId={exerciseId} />
        </>
    );

    return (
        <Screen clientId={clientId} title={nameExercise(exercise)}>
            <MonthlyLogs
                clientId={clientId}
                logs={logs}
                header={header}
                empty={<NoSetsYet />}
                renderRow={renderRow}
            />
        </Screen>
    );
};

export default ExerciseHistoryScreen;
