import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import FormFooter from '../../../components/form/FormFooter';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import useTask from '../../../src/hooks/useTask';
import SetSteppers from './SetSteppers';
import useSetForm from './useSetForm';
import { nameExercise } from './wording';

/** Corrects a set, or without `onRemove` adds one. */
const SetSheet = ({ number, set, exercise, lastKg, onSave, onRemove, onClose }) => {
    const { t } = useTranslation();
    const sheet = useRef(null);
    const form = useSetForm({ set, exercise, lastKg });
    const saving = useTask(() =>
        form.submit(async values => {
            await onSave(values);
            sheet.current.close();
        }),
    );

    const removeButton = (
        <Button
            grow
            variant="danger"
            label={t('training.set.remove')}
            onPress={() => sheet.current.close(onRemove)}
        />
    );

    return (
        <Sheet
            ref={sheet}
            title={t('training.set.name', { number })}
            hasChanges={form.isDirty}
            footer={
                <FormFooter
                    form={{ submit: saving.run, problem: saving.problem }}
                    beside={onRemove ? removeButton : null}
                />
            }
            onClose={onClose}
        >
            <Text tone="soft">{nameExercise(exercise)}</Text>
            <SetSteppers {...form.steppers} />
        </Sheet>
    );
};

export default SetSheet;
