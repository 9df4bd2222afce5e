import { stepLoad } from '@damson/domain/loads';
import { clamp } from '@damson/domain/numbers';
import { REPS, SECONDS } from '@damson/domain/schemas/workoutItems';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import FieldFrame from '../../../components/form/FieldFrame';
import Stepper from '../../../components/form/Stepper';
import { Inline } from '../../../components/layout';
import useUnits from '../../../src/hooks/useUnits';

const SECONDS_STEP = 5;

const STEPPED = {
    weightKg: (kg, direction, units) => units.toText(stepLoad(kg, direction, units.system), 'mass'),
    reps: (reps, direction) => String(clamp(reps + direction, REPS.min, REPS.max)),
    seconds: (seconds, direction) =>
        String(clamp(seconds + direction * SECONDS_STEP, SECONDS_STEP, SECONDS.max)),
};

/** From text that is no number, a step starts at `fallback`. */
const SetStepper = memo(function SetStepper({ name, text, error, schema, fallback, isEach, onType }) {
    const { t } = useTranslation();
    const units = useUnits();
    const isWeight = name === 'weightKg';
    const unit = isWeight ? units.name('mass') : t(`training.set.unit.${name}`);

    return (
        <Stepper
            label={t(`training.set.label.${name}`)}
            unit={isEach ? t('training.set.each', { unit }) : unit}
            whole={!isWeight}
            value={text}
            error={error}
            onChange={typed => onType(name, typed)}
            onStep={direction =>
                onType(name, STEPPED[name](schema.safeParse(text).data ?? fallback, direction, units))
            }
        />
    );
});

/** Takes the `steppers` of a `useSetForm`. */
const SetSteppers = ({ weight, amount, isPerDumbbell }) => {
    const { t } = useTranslation();
    return (
        <FieldFrame hint={isPerDumbbell ? t('training.set.perDumbbell') : null}>
            <Inline wrap gap="md" align="flex-start">
                {weight ? <SetStepper {...weight} isEach={isPerDumbbell} /> : null}
                <SetStepper {...amount} />
            </Inline>
        </FieldFrame>
    );
};

export default SetSteppers;
