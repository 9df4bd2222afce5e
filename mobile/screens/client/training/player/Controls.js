import {
    addSet,
    canAddSet,
    currentStep,
    goToStep,
    hasSetsLeft,
    isFull,
    nextStepIndex,
    unskipStep,
} from '@damson/domain/openWorkout';
import { tooManySets } from '@damson/domain/schemas/workoutLogs';
import { lastTimeOf } from '@damson/domain/workoutLogs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Notice from '../../../../components/Notice';
import { useOpenWorkout } from '../../../../src/queries/openWorkout';
import SetEntry from './SetEntry';
import { Hold, Rest } from './timers';

const DOUBLE_TAP_MS = 350;

/** True for a moment after a set, so that a double tap does not log the next one too. */
const useIsJustLogged = ({ lastSetAt }) => {
    const [settled, setSettled] = useState(lastSetAt);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(lastSetAt), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [lastSetAt]);
    return settled !== lastSetAt;
};

/** For an exercise with no set left to do. */
const Onward = ({ workout, step, change, onFinish }) => {
    const { t } = useTranslation();
    const hasRoom = !isFull(workout);
    const next = hasRoom ? nextStepIndex(workout) : -1;

    return (
        <>
            <Notice tone="accent" message={hasRoom ? null : tooManySets()} />
            {hasRoom && (step.skipped || canAddSet(step)) ? (
                <Button
                    variant="tinted"
                    label={t(step.skipped ? 'training.player.unskip' : 'training.set.add')}
                    onPress={() => change(step.skipped ? unskipStep : addSet)}
                />
            ) : null}
            {next < 0 ? (
                <Button icon="flag" label={t('training.player.finishWorkout')} onPress={onFinish} />
            ) : (
                <Button
                    icon="arrow-forward"
                    label={t('training.player.next')}
                    onPress={() => change(open => goToStep(open, next))}
                />
            )}
        </>
    );
};

const Controls = ({ exercises, logs, onFinish }) => {
    const { workout, change } = useOpenWorkout();
    const isJustLogged = useIsJustLogged(workout);
    const step = currentStep(workout);
    const shared = { workout, step, change };

    return workout.hold ? (
        <Hold {...shared} />
    ) : (
        <>
            {workout.restEndsAt ? <Rest {...shared} /> : null}
            {hasSetsLeft(step) && !isFull(workout) ? (
                <SetEntry
                    {...shared}
                    exercise={exercises.get(step.exerciseId)}
                    lastTime={lastTimeOf(logs, step.exerciseId)}
                    isJustLogged={isJustLogged}
                />
            ) : (
                <Onward {...shared} onFinish={onFinish} />
            )}
        </>
    );
};

export default Controls;
