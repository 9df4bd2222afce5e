import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Pill from '../../../components/Pill';
import RowGroup from '../../../components/RowGroup';
import useIsNarrow from '../../../src/hooks/useIsNarrow';
import useUnits from '../../../src/hooks/useUnits';
import { describeTarget } from '../../../src/i18n/targets';
import ExerciseRow from './ExerciseRow';
import SetRow from './SetRow';
import { describeSet, nameExercise } from './wording';

const Departure = ({ group: { item, sets } }) => {
    const { t } = useTranslation();
    if (sets.length === 0) {
        return <Pill tone="warning" label={t('training.skipped')} />;
    }
    if (item?.swappedForId) {
        return <Pill tone="accent" label={t('training.swapped')} />;
    }
    return sets.length < item?.sets ? (
        <Pill tone="soft" label={t('training.log.setsDone', { done: sets.length, count: item.sets })} />
    ) : null;
};

/** One group of `plannedAgainstDone`. Only the client has `onEdit(index)` and `onAdd`. */
const DoneExercise = ({ group, exercises, bestSets, onOpen, onEdit, onAdd }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const isNarrow = useIsNarrow();
    const { item, exerciseId, sets } = group;
    const nameOf = id => nameExercise(exercises.get(id));
    const exercise = exercises.get(exerciseId);

    const lines = [
        item?.swappedForId && t('training.insteadOf', { name: nameOf(item.exerciseId) }),
        item && t('training.log.planned', { target: describeTarget({ ...item, restSec: 0 }) }),
        exercise?.loadKind === 'per_dumbbell' && sets.length > 0 && t('training.set.perDumbbell'),
    ];

    return (
        <RowGroup>
            <ExerciseRow
                stacked={isNarrow}
                exercise={exercise}
                detail={lines.filter(Boolean).join('\n')}
                trailing={<Departure group={group} />}
                onPress={onOpen}
            />
            {sets.map((set, index) => (
                <SetRow
                    key={index}
                    number={index + 1}
                    title={describeSet(set, units)}
                    detail={set.exerciseId === exerciseId ? null : nameOf(set.exerciseId)}
                    isBest={bestSets.includes(set)}
                    onPress={onEdit ? () => onEdit(index) : null}
                />
            ))}
            {onAdd ? (
                <Button
                    variant="plain"
                    icon="add"
                    label={t('training.set.add')}
                    spokenLabel={t('training.set.addTo', { name: nameOf(exerciseId) })}
                    onPress={onAdd}
                />
            ) : null}
        </RowGroup>
    );
};

export default DoneExercise;
