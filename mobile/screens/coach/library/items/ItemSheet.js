import { FIRST_TARGET } from '@damson/domain/plans';
import { EXERCISE_TYPES } from '@damson/domain/schemas/exercises';
import { REPS, REST, SECONDS, SETS, typedWorkoutItem } from '@damson/domain/schemas/workoutItems';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import FormField from '../../../../components/form/FormField';
import FormFooter from '../../../../components/form/FormFooter';
import NumberField from '../../../../components/form/NumberField';
import { Inline } from '../../../../components/layout';
import Segments from '../../../../components/Segments';
import Sheet from '../../../../components/Sheet';
import useSchemaForm from '../../../../src/hooks/useSchemaForm';
import useUnits from '../../../../src/hooks/useUnits';
import RangeStepper from '../RangeStepper';

const ItemSheet = ({ item, exercise, onChange, onSwap, onRemove, onClose }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const sheet = useRef(null);
    const typedLoad = units.toText(item.suggestedKg, 'mass');

    const apply = ({ type, ...target }, then) => {
        // The field shows a converted load rounded, which must not change one that she left alone.
        const { suggestedKg } = form.getValues('suggestedKg') === typedLoad ? item : target;
        onChange({ exerciseId: item.exerciseId, ...target, suggestedKg });
        sheet.current.close(then);
    };

    const form = useSchemaForm({
        schema: typedWorkoutItem(units.system),
        defaultValues: {
            type: item.seconds == null ? 'reps' : 'time',
            sets: String(item.sets),
            reps: String(item.reps ?? FIRST_TARGET.reps),
            seconds: String(item.seconds ?? FIRST_TARGET.seconds),
            restSec: String(item.restSec),
            suggestedKg: typedLoad,
            note: item.note ?? '',
        },
        onSubmit: values => apply(values),
    });
    const swap = () => form.handleSubmit(values => apply(values, onSwap))();

    const stepper = (name, range, step) => (
        <FormField
            key={name}
            form={form}
            name={name}
            as={RangeStepper}
            range={range}
            step={step}
            label={t(`library.item.${name}.label`)}
            unit={t(`library.item.${name}.unit`, { count: Number(form.watch(name)) || 0 })}
        />
    );

    return (
        <Sheet
            ref={sheet}
            title={exercise.name}
            hasChanges={form.isDirty}
            footer={<FormFooter form={form} label={t('library.item.apply')} />}
            onClose={onClose}
        >
            <FormField
                form={form}
                name="type"
                as={Segments}
                label={t('library.exercise.type.label')}
                options={EXERCISE_TYPES.map(value => ({ value, label: t(`library.exercise.type.${value}`) }))}
            />
            <Inline wrap gap="md" align="flex-start">
                {stepper('sets', SETS)}
                {form.watch('type') === 'time' ? stepper('seconds', SECONDS, 5) : stepper('reps', REPS)}
                {stepper('restSec', REST, 15)}
            </Inline>
            {exercise.loadKind !== 'bodyweight' || typedLoad ? (
                <FormField
                    form={form}
                    name="suggestedKg"
                    as={NumberField}
                    label={t(
                        exercise.loadKind === 'per_dumbbell'
                            ? 'library.item.loadPerDumbbell'
                            : 'library.item.load',
                    )}
                    hint={t('library.item.loadHint')}
                    unit={units.name('mass')}
                />
            ) : null}
            <FormField form={form} name="note" multiline label={t('library.item.note')} />
            <Inline wrap>
                <Button
                    grow
                    variant="tinted"
                    icon="swap-horizontal"
                    label={t('library.item.swap')}
                    onPress={swap}
                />
                <Button
                    grow
                    variant="danger"
                    icon="trash-outline"
                    label={t('common.remove')}
                    onPress={() => sheet.current.close(onRemove)}
                />
            </Inline>
        </Sheet>
    );
};

export default ItemSheet;
