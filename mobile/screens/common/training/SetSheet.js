import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { Inline } from '../../../components/layout';
import Notice from '../../../components/Notice';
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

    const footer = (
        <Inline wrap>
            {onRemove ? (
                <Button
                    grow
                    variant="danger"
                    label={t('training.set.remove')}
                    onPress={() => sheet.current.close(onRemove)}
                />
            ) : null}
            <Button grow label={t('common.save')} onPress={saving.run} />
        </Inline>
    );

    return (
        <Sheet
            ref={sheet}
            title={t('training.set.name', { number })}
            hasChanges={form.isDirty}
            footer={footer}
            onClose={onClose}
        >
            <Text tone="soft">{nameExercise(exercise)}</Text>
            <SetSteppers {...form.steppers} />
            <Notice message={saving.problem} />
        </Sheet>
    );
};

export default SetSheet;
