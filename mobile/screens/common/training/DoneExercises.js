import { bestSetsOf } from '@damson/domain/bests';
import { targetOf } from '@damson/domain/openWorkout';
import { MAX_LOGGED_SETS } from '@damson/domain/schemas/workoutLogs';
import { lastTimeOf, plannedAgainstDone, withSet } from '@damson/domain/workoutLogs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Text from '../../../components/Text';
import { showProblem, showUndo } from '../../../src/banners';
import { useClientExercises } from '../../../src/queries/exercises';
import { useBadgesOfLog } from '../../../src/queries/workoutBadges';
import { useRecentLogs } from '../../../src/queries/workoutLogs';
import DoneExercise from './DoneExercise';
import SetSheet from './SetSheet';

/** A log's sets beside what was planned. With `onSave(log)`, each can be corrected. */
const DoneExercises = ({ log, onSave }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clientId } = log;
    const exercises = useClientExercises(clientId).byId;
    const earlierLogs = useRecentLogs(clientId).items.filter(other => other.startedAt < log.startedAt);
    const bestSets = bestSetsOf(log, useBadgesOfLog(clientId, log.id));
    const [edited, setEdited] = useState(null);

    const edit = (group, place) => {
        const { exerciseId, sets } = group;
        const set = sets[place.setIndex] ??
            sets.at(-1) ?? { exerciseId, ...targetOf(group, exercises.get(exerciseId)) };
        const lastKg = (sets[place.setIndex - 1] ?? lastTimeOf(earlierLogs, set.exerciseId)?.sets[0])
            ?.weightKg;
        setEdited({ place, set, lastKg, isNew: place.setIndex === sets.length });
    };

    const remove = async () => {
        await onSave(withSet(log, edited.place, null));
        showUndo(t('training.set.removed'), () => onSave(log));
    };

    return (
        <>
            {onSave && log.sets.length > 0 ? (
                <Text variant="detail" tone="soft">
                    {t('training.log.correctHint')}
                </Text>
            ) : null}
            {plannedAgainstDone(log).map((group, groupIndex) => (
                <DoneExercise
                    key={groupIndex}
                    group={group}
                    exercises={exercises}
                    bestSets={bestSets}
                    onOpen={() =>
                        navigation.push('ExerciseHistory', { clientId, exerciseId: group.exerciseId })
                    }
                    onEdit={onSave ? setIndex => edit(group, { groupIndex, setIndex }) : null}
                    onAdd={
                        onSave && log.sets.length < MAX_LOGGED_SETS
                            ? () => edit(group, { groupIndex, setIndex: group.sets.length })
                            : null
                    }
                />
            ))}
            {edited ? (
                <SetSheet
                    number={edited.place.setIndex + 1}
                    set={edited.set}
                    exercise={exercises.get(edited.set.exerciseId)}
                    lastKg={edited.lastKg}
                    onSave={values => onSave(withSet(log, edited.place, { ...edited.set, ...values }))}
                    onRemove={edited.isNew ? null : () => remove().catch(showProblem)}
                    onClose={() => setEdited(null)}
                />
            ) : null}
        </>
    );
};

export default DoneExercises;
