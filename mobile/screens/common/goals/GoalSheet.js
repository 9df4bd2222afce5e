import { GOAL_METRICS, GOAL_RANGES } from '@damson/domain/schemas/goals';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import FieldFrame from '../../../components/form/FieldFrame';
import FormField from '../../../components/form/FormField';
import FormFooter from '../../../components/form/FormFooter';
import NumberField from '../../../components/form/NumberField';
import { DateField } from '../../../components/form/pickerFields';
import { Inline } from '../../../components/layout';
import Sheet from '../../../components/Sheet';
import useToday from '../../../src/hooks/useToday';
import useUnits from '../../../src/hooks/useUnits';
import { nameGoal } from '../../../src/i18n/goals';
import useGoalForm from './useGoalForm';

const MetricChoice = ({ value, onChange }) => {
    const { t } = useTranslation();
    const label = t('goals.form.metric');

    return (
        <FieldFrame label={label} hint={t(`goals.follows.${value}`)}>
            <Inline wrap role="radiogroup" aria-label={label}>
                {GOAL_METRICS.map(metric => (
                    <Chip
                        key={metric}
                        role="radio"
                        label={t(`goals.metric.${metric}`)}
                        chosen={metric === value}
                        onPress={() => metric !== value && onChange(metric)}
                    />
                ))}
            </Inline>
        </FieldFrame>
    );
};

/** Edits `goal`, or sets a new one (`after` an achieved one). `isUpdating` opens on a custom goal's number. */
const GoalSheet = ({ clientId, goal, after, isUpdating, onClose }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const today = useToday(clientId);
    const sheet = useRef(null);
    const { form, metric, chooseMetric } = useGoalForm({
        clientId,
        goal,
        after,
        onSaved: () => new Promise(closed => sheet.current.close(closed)),
    });

    const { quantity, whole } = GOAL_RANGES[metric];
    const number = { form, as: NumberField, whole, unit: quantity && units.name(quantity) };

    return (
        <Sheet
            ref={sheet}
            title={goal ? nameGoal(goal) : t('goals.add')}
            hasChanges={form.isDirty}
            onClose={onClose}
            footer={<FormFooter form={form} />}
        >
            {goal ? null : <MetricChoice value={metric} onChange={chooseMetric} />}
            {goal?.metric === 'custom' ? (
                <FormField
                    {...number}
                    name="currentValue"
                    label={t('goals.current')}
                    autoFocus={isUpdating}
                />
            ) : null}
            {metric === 'custom' ? (
                <>
                    <FormField form={form} name="title" label={t('goals.form.title')} />
                    <FormField
                        form={form}
                        name="unit"
                        label={t('goals.form.unit')}
                        hint={t('goals.form.unitHint')}
                        autoCapitalize="none"
                    />
                </>
            ) : null}
            <Inline wrap align="flex-start" gap="md">
                <FormField {...number} grow name="startValue" label={t('goals.start')} />
                <FormField {...number} grow name="targetValue" label={t('goals.target')} />
            </Inline>
            <FormField
                form={form}
                name="dueDate"
                as={DateField}
                clearable
                label={t('goals.form.dueDate')}
                today={today}
                min={today}
            />
        </Sheet>
    );
};

export default GoalSheet;
