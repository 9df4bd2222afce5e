import {
    addSet,
    canAddSet,
    endHold,
    EXTRA_REST_SEC,
    extendRest,
    goToStep,
    hasSetsLeft,
    isFull,
    nextStepIndex,
    proposeSet,
    stopTimers,
    unskipStep,
} from '@damson/domain/openWorkout';
import { tooManySets } from '@damson/domain/schemas/workoutLogs';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import { Inline } from '../../../../components/layout';
import Notice from '../../../../components/Notice';
import useUnits from '../../../../src/hooks/useUnits';
import Countdown from './Countdown';
import SetEntry from './SetEntry';

const Rest = ({ workout, change }) => {
    const { t } = useTranslation();
    const extra = { count: EXTRA_REST_SEC };
    return (
        <Inline wrap gap="xs">
            <Countdown
                label={t('training.rest.name')}
                endsAt={workout.restEndsAt}
                totalSec={workout.restSec}
            />
            <Button
                variant="plain"
                label={t('training.rest.extend', extra)}
                spokenLabel={t('training.rest.extendSpoken', extra)}
                onPress={() => change(extendRest)}
            />
            <Button
                variant="plain"
                label={t('training.rest.skip')}
                spokenLabel={t('training.rest.skipSpoken')}
                onPress={() => change(stopTimers)}
            />
        </Inline>
    );
};

const Hold = ({ workout: { hold }, change }) => {
    const { t } = useTranslation();
    return (
        <>
            <Inline wrap>
                <Countdown
                    variant="figure"
                    label={t('training.hold.name')}
                    endsAt={hold.endsAt}
                    totalSec={hold.set.seconds}
                />
                <Button variant="plain" label={t('common.cancel')} onPress={() => change(stopTimers)} />
            </Inline>
            <Button icon="stop" label={t('training.hold.stop')} onPress={() => change(endHold)} />
        </>
    );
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

const Controls = props => {
    const { workout, step, exercise, lastTime } = props;
    const proposed = proposeSet(step, { exercise, lastTime, units: useUnits().system });
    // Each set, and each change in what is proposed for it, starts a fresh form.
    const formKey = JSON.stringify([
        workout.current,
        step.exerciseId,
        exercise?.loadKind,
        step.sets.length,
        proposed,
    ]);

    return workout.hold ? (
        <Hold {...props} />
    ) : (
        <>
            {workout.restEndsAt ? <Rest {...props} /> : null}
            {hasSetsLeft(step) && !isFull(workout) ? (
                <SetEntry key={formKey} proposed={proposed} {...props} />
            ) : (
                <Onward {...props} />
            )}
        </>
    );
};

export default Controls;
