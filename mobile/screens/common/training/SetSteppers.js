import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import FieldFrame from '../../../components/form/FieldFrame';
import FormField from '../../../components/form/FormField';
import Stepper from '../../../components/form/Stepper';
import { Inline } from '../../../components/layout';
import useUnits from '../../../src/hooks/useUnits';

/** `form` is the `steppers` of a `useSetForm`. */
const SetSteppers = ({ form }) => {
    const { t } = useTranslation();
    const unit = useUnits().name('mass');
    const amount = form.isTimed ? 'seconds' : 'reps';

    const field = name => ({
        form,
        name,
        as: Stepper,
        label: t(`training.set.label.${name}`),
        onStep: direction => form.step(name, direction),
    });

    return (
        <FieldFrame hint={form.isPerDumbbell ? t('training.set.perDumbbell') : null}>
            <Inline wrap gap="md" align="flex-start">
                {form.isLoaded ? (
                    <FormField
                        {...field('weightKg')}
                        unit={form.isPerDumbbell ? t('training.set.each', { unit }) : unit}
                    />
                ) : null}
                <FormField {...field(amount)} whole unit={t(`training.set.unit.${amount}`)} />
            </Inline>
        </FieldFrame>
    );
};

export default memo(SetSteppers);
