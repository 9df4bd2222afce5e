import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import FormFooter from '../../../../components/form/FormFooter';
import Notice from '../../../../components/Notice';
import Sheet from '../../../../components/Sheet';
import ExerciseFields from './ExerciseFields';
import PickerList from './PickerList';
import useNewExercise from './useNewExercise';

/**
 * Picks one exercise with a tap or, given `room`, up to that many in the order she ticks them. She can
 * create one without leaving. `onPick` gets a list either way.
 */
const ExercisePicker = ({ title, room, exceptId, onPick, onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const [chosen, setChosen] = useState([]);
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
    const creation = useNewExercise(choose);

    if (creation.isOpen) {
        const { form } = creation;
        const footer = (
            <FormFooter
                form={form}
                label={t('library.picker.create')}
                beside={<Button grow variant="tinted" label={t('common.cancel')} onPress={creation.close} />}
            />
        );
        return (
            <Sheet
                ref={sheet}
                title={t('library.exercises.add')}
                footer={footer}
                hasChanges={form.isDirty || chosen.length > 0}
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
                onCreate={creation.open}
            />
        </Sheet>
    );
};

export default ExercisePicker;
