import { EFFORT } from '@damson/domain/schemas/workoutLogs';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import FieldFrame from '../../../components/form/FieldFrame';
import FormField from '../../../components/form/FormField';
import SegmentsField from '../../../components/form/SegmentsField';
import { Inline } from '../../../components/layout';

const LEVELS = Array.from({ length: EFFORT.max }, (_, index) => index + 1);

/** Tapping her answer again takes it back. */
const EffortField = ({ label, value, onChange }) => {
    const { t } = useTranslation();
    return (
        <FieldFrame label={label}>
            <Inline wrap role="radiogroup" aria-label={label}>
                {LEVELS.map(level => (
                    <Chip
                        key={level}
                        role="radio"
                        label={t(`training.effort.${level}`)}
                        chosen={level === value}
                        onPress={() => onChange(level === value ? null : level)}
                    />
                ))}
            </Inline>
        </FieldFrame>
    );
};

const PainField = ({ label, value, onChange }) => {
    const { t } = useTranslation();
    return (
        <SegmentsField
            label={label}
            hint={value ? t('training.finish.painAdvice') : null}
            options={[
                { value: false, label: t('training.finish.noPain') },
                { value: true, label: t('training.finish.hadPain') },
            ]}
            value={value}
            onChange={onChange}
        />
    );
};

const FeedbackFields = ({ form }) => {
    const { t } = useTranslation();
    return (
        <>
            <FormField form={form} name="effort" as={EffortField} label={t('training.finish.effort')} />
            <FormField form={form} name="pain" as={PainField} label={t('training.finish.pain')} />
            <FormField form={form} name="note" multiline label={t('training.finish.note')} />
        </>
    );
};

export default FeedbackFields;
