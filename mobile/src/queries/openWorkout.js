import { finishWorkout, startWorkout } from '@damson/domain/openWorkout';
import { useMemo } from 'react';

import { useAccount } from '../context/AccountContext';
import useDraft, { useSaveDraft } from '../hooks/useDraft';
import useObservable from '../hooks/useObservable';
import useUnhurriedDraft from '../hooks/useUnhurriedDraft';
import { localDay } from '../i18n/dates';
import { newId } from '../ids';
import { useWorkoutActions } from './schedule';
import { useWriter } from './writes';

export const OPEN_WORKOUT = 'openWorkout';

const now = () => new Date().toISOString();

/**
 * For the one workout that she is doing, which is saved on every change. `change((workout, now) => next)`
 * applies a transition of domain/openWorkout. `finish(fields?)` saves its log and gives it.
 */
export const useOpenWorkoutActions = () => {
    const { user, drafts } = useAccount();
    const save = useSaveDraft(OPEN_WORKOUT);
    const logs = useWriter(user.id, 'workout-logs');
    const schedule = useWorkoutActions(user.id);

    return useMemo(() => {
        const latest = () => drafts.get()[OPEN_WORKOUT] ?? null;

        return {
            latest,
            /** Does nothing while another is open. */
            start: async scheduled => {
                if (!latest()) {
                    const today = localDay(Date.now());
                    await save(startWorkout(scheduled, { id: newId(), today, now: now() }));
                    await schedule.start(scheduled);
                }
            },
            change: transition => save(open => open && transition(open, now())),
            finish: async fields => {
                const log = { ...finishWorkout(latest(), now()), source: 'app', ...fields };
                // In this order, and under the draft's own id, so that a crash between the two loses nothing.
                await logs.put(log);
                await save(null);
                return log;
            },
            discard: async () => {
                await schedule.unstart({ id: latest().scheduledWorkoutId });
                await save(null);
            },
        };
    }, [drafts, save, logs, schedule]);
};

/** The open `workout`, or null, with its actions. */
export const useOpenWorkout = () => {
    const [workout] = useDraft(OPEN_WORKOUT);
    return { workout, ...useOpenWorkoutActions() };
};

export const useUnhurriedWorkout = select => useUnhurriedDraft(OPEN_WORKOUT, select);

/** The scheduled workout that is open, or null, for what need not render with each set. */
export const useOpenWorkoutId = () =>
    useObservable(useAccount().drafts, drafts => drafts[OPEN_WORKOUT]?.scheduledWorkoutId ?? null);
