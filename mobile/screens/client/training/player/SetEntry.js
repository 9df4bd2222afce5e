import { lastLoadOf, logSet, proposeSet, startHold } from '@damson/domain/openWorkout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../../../components/Button';
import { Inline } from '../../../../components/layout';
import useUnits from '../../../../src/hooks/useUnits';
import SetSteppers from '../../../common/training/SetSteppers';
import useSetForm from '../../../common/training/useSetForm';

/** Her next set, ready filled in. A timed one can be run against the clock, or simply logged. */
const SetEntry = ({ workout, step, exercise, lastTime, isJustLogged, change }) => {
    const { t } = useTranslation();
    const set = proposeSet(step, { exercise, lastTime, units: useUnits().system });
    const form = useSetForm({ set, exercise, lastKg: lastLoadOf(step, lastTime) ?? set.weightKg });

    // What she typed belongs to one set, and to what was proposed for it.
    const subject = JSON.stringify([
        workout.current,
        step.exerciseId,
        exercise?.loadKind,
        step.sets.length,
        set,
    ]);
    const [typedFor, setTypedFor] = useState(subject);
    if (typedFor !== subject) {
        setTypedFor(subject);
        form.reset();
    }

    const submitTo = transition => () =>
        form.submit(values => {
            Keyboard.dismiss();
            // A second tap can arrive before the first has rendered.
            change((open, now) =>
                open.lastSetAt === workout.lastSetAt ? transition(open, values, now) : open,
            );
        });

    return (
        <>
            <SetSteppers {...form.steppers} />
            <Inline wrap>
                {form.isTimed ? (
                    <Button
                        grow
                        variant="tinted"
                        icon="play"
                        label={t('training.hold.start')}
                        onPress={submitTo(startHold)}
                    />
                ) : null}
                <Button
                    grow
                    icon="checkmark"
                    label={t('training.set.log', { number: step.sets.length + 1 })}
                    disabled={isJustLogged}
                    onPress={submitTo(logSet)}
                />
            </Inline>
        </>
    );
};

export default SetEntry;
