import { isUnlikelyLoad, stepLoad } from '@damson/domain/loads';
import { clamp } from '@damson/domain/numbers';
import { REPS, SECONDS } from '@damson/domain/schemas/workoutItems';
import { typedSet } from '@damson/domain/schemas/workoutLogs';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../src/hooks/useConfirm';
import useSchemaForm from '../../../src/hooks/useSchemaForm';
import useUnits from '../../../src/hooks/useUnits';

const SECONDS_STEP = 5;

/**
 * The form of one set, whose `steppers` are for SetSteppers.
 * `onSubmit` gets `{ weightKg, reps, seconds }`, once she has confirmed a weight that is far from `lastKg`.
 */
const useSetForm = ({ set, exercise, lastKg, onSubmit }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const confirm = useConfirm();

    const isTimed = set.reps == null && set.seconds != null;
    const isLoaded = exercise?.loadKind !== 'bodyweight' || set.weightKg > 0;
    const schema = useMemo(
        () => typedSet({ isTimed, isLoaded, units: units.system }),
        [isTimed, isLoaded, units],
    );
    const defaultValues = {
        weightKg: isLoaded ? units.toText(set.weightKg ?? 0, 'mass') : '',
        reps: units.toText(set.reps),
        seconds: units.toText(set.seconds),
    };

    const isMeant = weightKg =>
        !isUnlikelyLoad(weightKg, lastKg) ||
        confirm(
            t('training.set.unlikely', {
                returnObjects: true,
                weight: units.format(weightKg, 'mass'),
                last: units.format(lastKg, 'mass'),
            }),
        );

    const form = useSchemaForm({
        schema,
        defaultValues,
        onSubmit: async values => {
            // A weight that she left alone keeps its exact value, of which the field shows a rounding.
            if (form.getValues('weightKg') === defaultValues.weightKg) {
                await onSubmit({ ...values, weightKg: set.weightKg ?? null });
            } else if (await isMeant(values.weightKg)) {
                await onSubmit(values);
            }
        },
    });

    const { control, getValues, setValue, clearErrors } = form;
    const isPerDumbbell = exercise?.loadKind === 'per_dumbbell';
    const [opening] = useState(set);

    // A form renders as it opens and as it is submitted, neither of which changes its steppers.
    const steppers = useMemo(() => {
        const step = (name, direction) => {
            const value = schema.shape[name].safeParse(getValues(name)).data ?? opening[name] ?? 0;
            const stepped = {
                weightKg: () => units.toText(stepLoad(value, direction, units.system), 'mass'),
                reps: () => units.toText(clamp(value + direction, REPS.min, REPS.max)),
                seconds: () =>
                    units.toText(clamp(value + direction * SECONDS_STEP, SECONDS_STEP, SECONDS.max)),
            };
            setValue(name, stepped[name](), { shouldDirty: true });
            clearErrors(name);
        };
        return { control, isTimed, isLoaded, isPerDumbbell, step };
    }, [control, getValues, setValue, clearErrors, schema, opening, units, isTimed, isLoaded, isPerDumbbell]);

    return { ...form, isTimed, steppers };
};

export default useSetForm;
