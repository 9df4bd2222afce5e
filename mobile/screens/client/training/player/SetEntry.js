import { lastLoadOf, logSet, startHold } from '@damson/domain/openWorkout';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../../../components/Button';
import { Inline } from '../../../../components/layout';
import SetSteppers from '../../../common/training/SetSteppers';
import useSetForm from '../../../common/training/useSetForm';

const DOUBLE_TAP_MS = 350;

/** True for a moment after a set, so that a double tap does not log the next one too. */
const useIsJustLogged = ({ startedAt, lastSetAt }) => {
    const [isJustLogged, setIsJustLogged] = useState(
        () => lastSetAt !== startedAt && Date.now() - Date.parse(lastSetAt) < DOUBLE_TAP_MS,
    );
    useEffect(() => {
        const timer = isJustLogged ? setTimeout(() => setIsJustLogged(false), DOUBLE_TAP_MS) : null;
        return () => clearTimeout(timer);
    }, [isJustLogged]);
    return isJustLogged;
};

/** Her next set, filled in with `proposed`. A timed one can be run against the clock, or simply logged. */
const SetEntry = ({ workout, step, exercise, lastTime, proposed, change }) => {
    const { t } = useTranslation();
    const isJustLogged = useIsJustLogged(workout);
    const chosen = useRef(null);

    const form = useSetForm({
        set: proposed,
        exercise,
        lastKg: lastLoadOf(step, lastTime) ?? proposed.weightKg,
        onSubmit: set => {
            Keyboard.dismiss();
            change((open, now) => chosen.current(open, set, now));
        },
    });

    const submitTo = transition => () => {
        chosen.current = transition;
        form.submit();
    };

    return (
        <>
            <SetSteppers form={form.steppers} />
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
