import { isUnlikelyLoad } from '@damson/domain/loads';
import { typedSet } from '@damson/domain/schemas/workoutLogs';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenError } from 'zod';

import { useConfirm } from '../../../src/hooks/useConfirm';
import useUnits from '../../../src/hooks/useUnits';

const UNTOUCHED = { typed: {}, errors: {} };

/**
 * What she has typed over `set`, with the `steppers` for SetSteppers. It is not a `useSchemaForm`, whose
 * submit renders three times: this one is submitted after every set, and has to feel instant.
 */
const useSetForm = ({ set, exercise, lastKg }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const confirm = useConfirm();
    const [{ typed, errors }, setEdits] = useState(UNTOUCHED);

    const isTimed = set.reps == null && set.seconds != null;
    const isLoaded = exercise?.loadKind !== 'bodyweight' || set.weightKg > 0;
    const schema = useMemo(
        () => typedSet({ isTimed, isLoaded, units: units.system }),
        [isTimed, isLoaded, units],
    );
    const opening = {
        weightKg: isLoaded ? units.toText(set.weightKg ?? 0, 'mass') : '',
        reps: units.toText(set.reps),
        seconds: units.toText(set.seconds),
    };
    const texts = { ...opening, ...typed };
    const isChanged = name => texts[name] !== opening[name];

    const onType = useCallback(
        (name, text) =>
            setEdits(edits => ({
                typed: { ...edits.typed, [name]: text },
                errors: { ...edits.errors, [name]: undefined },
            })),
        [],
    );

    const field = name => ({
        name,
        text: texts[name],
        error: errors[name]?.[0],
        schema: schema.shape[name],
        fallback: set[name] ?? 0,
        onType,
    });

    const isMeant = weightKg =>
        !isUnlikelyLoad(weightKg, lastKg) ||
        confirm(
            t('training.set.unlikely', {
                returnObjects: true,
                weight: units.format(weightKg, 'mass'),
                last: units.format(lastKg, 'mass'),
            }),
        );

    return {
        isTimed,
        isDirty: Object.keys(typed).some(isChanged),
        steppers: {
            weight: isLoaded ? field('weightKg') : null,
            amount: field(isTimed ? 'seconds' : 'reps'),
            isPerDumbbell: exercise?.loadKind === 'per_dumbbell',
        },
        reset: () => setEdits(UNTOUCHED),

        /** Hands `{ weightKg, reps, seconds }` to `save`, once she has confirmed a weight far from `lastKg`. */
        submit: async save => {
            const { data, error } = schema.safeParse(texts);
            if (error) {
                setEdits({ typed, errors: flattenError(error).fieldErrors });
            } else if (!isChanged('weightKg')) {
                // A weight that she left alone keeps its exact value, of which the field shows a rounding.
                await save({ ...data, weightKg: set.weightKg ?? null });
            } else if (await isMeant(data.weightKg)) {
                await save(data);
            }
        },
    };
};

export default useSetForm;
