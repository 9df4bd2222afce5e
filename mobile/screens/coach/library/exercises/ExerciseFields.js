import { EXERCISE_TYPES, LOAD_KINDS } from '@damson/domain/schemas/exercises';
import { useTranslation } from 'react-i18next';

import FormField from '../../../../components/form/FormField';
import SegmentsField from '../../../../components/form/SegmentsField';

export const exerciseFormValues = ({
    name = '',
    cues = '',
    type = 'reps',
    loadKind = 'single',
    videoPath = null,
    easierId = null,
}) => ({ name, cues, type, loadKind, videoPath, easierId });

const ExerciseFields = ({ form }) => {
    const { t } = useTranslation();

    const choice = (name, values) => ({
        name,
        as: SegmentsField,
        label: t(`library.exercise.${name}.label`),
        options: values.map(value => ({ value, label: t(`library.exercise.${name}.${value}`) })),
    });

    return (
        <>
            <FormField form={form} name="name" label={t('library.exercise.name')} />
            <FormField
                form={form}
                name="cues"
                multiline
                label={t('library.exercise.cues')}
                hint={t('library.exercise.cuesHint')}
            />
            <FormField form={form} {...choice('type', EXERCISE_TYPES)} />
            <FormField form={form} {...choice('loadKind', LOAD_KINDS)} />
        </>
    );
};

export default ExerciseFields;
