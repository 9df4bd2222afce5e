import { finishWorkout, startWorkout } from '@damson/domain/openWorkout';
import moment from 'moment';
import { useMemo } from 'react';

import { useAccount } from '../context/AccountContext';
import useDraft from '../hooks/useDraft';
import useObservable from '../hooks/useObservable';
import { newId } from '../ids';
import { useWorkoutActions } from './schedule';
import { useWriter } from './writes';

export const OPEN_WORKOUT = 'openWorkout';

const now = () => new Date().toISOString();

/**
 * The one `workout` that she is doing, or null, saved on every change. `change((workout, now) => next)`
 * applies a transition of domain/openWorkout. `finish(fields?)` saves its log and gives it.
 */
export const useOpenWorkout = () => {
    const { user, drafts } = useAccount();
    const [workout, save] = useDraft(OPEN_WORKOUT);
    const logs = useWriter(user.id, 'workout-logs');
    const schedule = useWorkoutActions(user.id);

    const actions = useMemo(() => {
        const latest = () => drafts.get()[OPEN_WORKOUT] ?? null;

        return {
            /** Does nothing while another is open. */
            start: async scheduled => {
                if (!latest()) {
                    const today = moment().format('YYYY-MM-DD');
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

    return { workout, ...actions };
};

/** The scheduled workout that is open, or null, for what need not render with each set. */
export const useOpenWorkoutId = () =>
    useObservable(useAccount().drafts, drafts => drafts[OPEN_WORKOUT]?.scheduledWorkoutId ?? null);
