import { isBestSet } from '@damson/domain/bests';
import { editSet, hasSetsLeft, lastLoadOf, removeSet } from '@damson/domain/openWorkout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RowGroup from '../../../../components/RowGroup';
import { useConfirm } from '../../../../src/hooks/useConfirm';
import useUnits from '../../../../src/hooks/useUnits';
import SetRow from '../../../common/training/SetRow';
import SetSheet from '../../../common/training/SetSheet';
import { describeSet, nameExercise } from '../../../common/training/wording';

const SetList = ({ workout, step, exercises, lastTime, bests, change }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const confirm = useConfirm();
    const [editedIndex, setEditedIndex] = useState(null);
    const edited = step.sets[editedIndex];
    const allSets = workout.steps.flatMap(({ sets }) => sets);

    // An offer of Undo would lie over the controls.
    const remove = async () => {
        const words = { number: editedIndex + 1, set: describeSet(edited, units) };
        const question = t('training.set.removeQuestion', { returnObjects: true, ...words });
        if (await confirm({ ...question, destructive: true })) {
            // Her watch may have moved on to another exercise meanwhile.
            change(open => (open.current === workout.current ? removeSet(open, editedIndex) : open));
        }
    };

    const rowAt = index => {
        const [set, before] = [step.sets[index], lastTime?.sets[index]];
        const detail = before && t('training.set.lastTime', { set: describeSet(before, units) });
        if (set) {
            return {
                mark: 'ticked',
                title: describeSet(set, units),
                detail:
                    set.exerciseId === step.exerciseId ? detail : nameExercise(exercises.get(set.exerciseId)),
                isBest: isBestSet(set, allSets.slice(0, allSets.indexOf(set)), bests),
                onPress: () => setEditedIndex(index),
            };
        }
        return hasSetsLeft(step) && index === step.sets.length
            ? { mark: 'current', title: t('training.set.upNow'), detail }
            : { title: t(step.skipped ? 'training.skipped' : 'training.set.toDo'), detail };
    };

    return (
        <>
            <RowGroup>
                {Array.from({ length: step.setCount }, (_, index) => (
                    <SetRow key={index} number={index + 1} {...rowAt(index)} />
                ))}
            </RowGroup>
            {edited ? (
                <SetSheet
                    number={editedIndex + 1}
                    set={edited}
                    exercise={exercises.get(edited.exerciseId)}
                    lastKg={lastLoadOf({ ...step, sets: step.sets.slice(0, editedIndex) }, lastTime)}
                    onSave={values => change(open => editSet(open, editedIndex, values))}
                    onRemove={remove}
                    onClose={() => setEditedIndex(null)}
                />
            ) : null}
        </>
    );
};

export default SetList;
