import { exerciseInput } from '@damson/domain/schemas/exercises';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import SubmitButton from '../../../../components/form/SubmitButton';
import { Inline } from '../../../../components/layout';
import Notice from '../../../../components/Notice';
import Sheet from '../../../../components/Sheet';
import useSchemaForm from '../../../../src/hooks/useSchemaForm';
import { newId } from '../../../../src/ids';
import { useExerciseWriter } from '../../../../src/queries/exercises';
import ExerciseFields, { exerciseFormValues } from './ExerciseFields';
import PickerList from './PickerList';

/**
 * Picks one exercise with a tap or, given `room`, up to that many in the order she ticks them. She can
 * create one without leaving. `onPick` gets a list either way.
 */
const ExercisePicker = ({ title, room, exceptId, onPick, onClose }) => {
    const { t } = useTranslation();
    const writer = useExerciseWriter();
    const sheet = useRef(null);
    const [chosen, setChosen] = useState([]);
    const [creatingId, setCreatingId] = useState(null);
    const chosenIds = chosen.map(exercise => exercise.id);
    const isTooMany = chosen.length > room;

    const finish = exercises => sheet.current.close(() => onPick(exercises));

    const toggle = exercise =>
        setChosen(
            chosenIds.includes(exercise.id)
                ? chosen.filter(({ id }) => id !== exercise.id)
                : [...chosen, exercise],
        );

    const choose = exercise => (room ? toggle(exercise) : finish([exercise]));

    const form = useSchemaForm({
        schema: exerciseInput,
        defaultValues: exerciseFormValues({}),
        onSubmit: async values => {
            choose(await writer.save({ ...values, id: creatingId }));
            setCreatingId(null);
        },
    });

    const startCreating = name => {
        form.reset(exerciseFormValues({ name }));
        setCreatingId(newId());
    };

    if (creatingId) {
        const footer = (
            <>
                <Notice message={form.problem} />
                <Inline wrap>
                    <Button
                        grow
                        variant="tinted"
                        label={t('common.cancel')}
                        onPress={() => setCreatingId(null)}
                    />
                    <SubmitButton form={form} grow label={t('library.picker.create')} />
                </Inline>
            </>
        );
        return (
            <Sheet
                ref={sheet}
                title={t('library.exercises.add')}
                footer={footer}
                hasChanges
                onClose={onClose}
            >
                <ExerciseFields form={form} />
            </Sheet>
        );
    }

    const footer = (
        <>
            <Notice message={isTooMany ? t('library.picker.tooMany', { count: room }) : null} />
            <Button
                label={t('library.picker.add', { count: chosen.length })}
                disabled={chosen.length === 0 || isTooMany}
                onPress={() => finish(chosen)}
            />
        </>
    );

    return (
        <Sheet
            ref={sheet}
            title={title}
            footer={room ? footer : null}
            scrolls={false}
            hasChanges={chosen.length > 0}
            onClose={onClose}
        >
            <PickerList
                chosenIds={room ? chosenIds : null}
                exceptId={exceptId}
                onChoose={choose}
                onCreate={startCreating}
            />
        </Sheet>
    );
};

export default ExercisePicker;
