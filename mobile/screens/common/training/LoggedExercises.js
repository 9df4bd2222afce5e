import { bestsIn } from '@damson/domain/bests';
import { sortBy } from '@damson/domain/lists';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Loadable from '../../../components/Loadable';
import { RowSlice } from '../../../components/RowGroup';
import { ListBody } from '../../../components/screen/bodies';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { timeSince } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { useClientExercises } from '../../../src/queries/exercises';
import { usePersonalBests } from '../../../src/queries/personalBests';
import { useRecentLogs } from '../../../src/queries/workoutLogs';
import ExerciseRow from './ExerciseRow';
import NoSetsYet from './NoSetsYet';
import { describeMark, nameExercise } from './wording';

const LoggedExercises = ({ clientId }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const units = useUnits();
    const today = useToday(clientId);
    const logs = useRecentLogs(clientId);
    const exercises = useClientExercises(clientId).byId;
    const { bests } = usePersonalBests(clientId);

    const lastDays = new Map(
        logs.items.flatMap(log => log.sets.map(set => [set.exerciseId, log.date])).reverse(),
    );
    const ids = sortBy([...lastDays.keys()], id => nameExercise(exercises.get(id)).toLowerCase());

    const renderItem = ({ item: exerciseId, index }) => {
        const [best] = bestsIn(bests, exerciseId);
        const standing =
            best && t('training.best.standing', { value: describeMark(best.metric, best.value, units) });
        return (
            <RowSlice isFirst={index === 0} isLast={index === ids.length - 1}>
                <ExerciseRow
                    exercise={exercises.get(exerciseId)}
                    detail={joinDetails(
                        standing,
                        t('training.history.lastDone', { when: timeSince(lastDays.get(exerciseId), today) }),
                    )}
                    onPress={() => navigation.navigate('ExerciseHistory', { clientId, exerciseId })}
                />
            </RowSlice>
        );
    };

    return (
        <ListBody
            joined
            data={ids}
            keyExtractor={id => id}
            renderItem={renderItem}
            ListEmptyComponent={
                <Loadable of={logs}>
                    <NoSetsYet />
                </Loadable>
            }
        />
    );
};

export default LoggedExercises;
