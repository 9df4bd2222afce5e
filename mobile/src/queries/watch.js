import { takeWatchEvent, unsentSteps, withStepsSent } from '@damson/domain/watchEvents';
import { watchFace } from '@damson/domain/watchFace';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { sendImports } from '../api/imports';
import { useAccount } from '../context/AccountContext';
import { useMe } from '../context/MeContext';
import { useServices } from '../context/ServicesContext';
import useDraft from '../hooks/useDraft';
import useToday from '../hooks/useToday';
import useUnhurriedDraft from '../hooks/useUnhurriedDraft';
import { recordsKey } from '../offline/resources';
import { waitingWatchEvents } from '../offline/watchInbox';
import { useClientExercises } from './exercises';
import { useHabitActions, useHabits } from './habits';
import { OPEN_WORKOUT } from './openWorkout';
import { readSnapshot } from './records';
import { useScheduledWorkouts, useWorkoutActions } from './schedule';
import { useRecentLogs } from './workoutLogs';
import { useWriter } from './writes';

const LEDGER = 'watchLedger';

/** The text of what the watch should show. Null until her records are here. */
export const useWatchFace = () => {
    const { id: userId, units } = useMe();
    const today = useToday(userId);
    const open = useUnhurriedDraft(OPEN_WORKOUT);
    const ledger = useUnhurriedDraft(LEDGER);
    const lists = [
        useScheduledWorkouts(userId),
        useRecentLogs(userId),
        useHabits(userId),
        useClientExercises(userId),
    ];
    const [{ items: scheduled }, { items: logs }, { items: habits }, { byId: exercises }] = lists;
    const isReady = lists.every(list => !list.isLoading && !list.error);

    return useMemo(() => {
        const records = { open, scheduled, logs, habits, exercises, ledger: ledger ?? [] };
        return isReady ? JSON.stringify(watchFace({ userId, units, today, ...records })) : null;
    }, [isReady, userId, units, today, open, scheduled, logs, habits, exercises, ledger]);
};

/** Gives `take(event)`: true once its effect is on disk, false if it must wait. Rejects if the disk refuses. */
export const useTakeWatchEvent = () => {
    const account = useAccount();
    const { user, drafts } = account;
    const logs = useWriter(user.id, 'workout-logs');
    const workouts = useWorkoutActions(user.id);
    const habits = useHabitActions(user.id);

    return async event => {
        // Read afresh, since React may not have rendered what the event before this one changed.
        const changes = takeWatchEvent(event, {
            ledger: drafts.get()[LEDGER] ?? [],
            open: drafts.get()[OPEN_WORKOUT],
            logs: readSnapshot(account, 'workout-logs'),
            scheduled: readSnapshot(account, 'scheduled-workouts'),
            habits: readSnapshot(account, 'habits'),
            entries: readSnapshot(account, 'habit-entries'),
        });
        if (!changes) {
            return false;
        }

        // In this order, so that after a crash at any point, taking the event again completes it.
        const { open, log, started, unstarted, entry, ledger } = changes;
        await Promise.all([
            started && workouts.start(started),
            unstarted && workouts.unstart(unstarted),
            open && drafts.save(OPEN_WORKOUT, open),
            log && logs.put(log),
            entry && habits.setValue({ id: entry.habitId }, entry.date, entry.value),
        ]);
        if (open === null) {
            await drafts.save(OPEN_WORKOUT, null);
        }
        await drafts.save(LEDGER, ledger);
        return true;
    };
};

/** Gives a way to ask whether the phone holds anything from her watch that is not yet a record or a write. */
export const useHasUnsavedFromWatch = () => {
    const { user, drafts } = useAccount();
    const { watch } = useServices();

    return async () =>
        [...(await waitingWatchEvents(watch, user.id)), ...unsentSteps(drafts.get()[LEDGER] ?? [])].length >
        0;
};

/** Sends the watch's steps. As a query, it tries again when signal returns or the app comes to the front. */
export const useSendWatchSteps = () => {
    const { user, http, cache } = useAccount();
    const [ledger, saveLedger] = useDraft(LEDGER);
    const waiting = unsentSteps(ledger ?? []);
    const records = waiting.map(({ unsent }) => ({ kind: 'daily_stat', externalId: unsent.date, ...unsent }));

    const { isFetching, refetch } = useQuery({
        queryKey: recordsKey(user.id, 'watch-steps'),
        queryFn: async () => {
            await sendImports(http, { clientId: user.id, provider: 'Watch', records });
            await saveLedger(latest => withStepsSent(latest, waiting));
            await cache.refresh(user.id, 'imports');
            return null;
        },
        enabled: records.length > 0,
        staleTime: 0,
        meta: { persist: false },
    });

    // One request at a time, so that an older count can never land on top of a newer one.
    const newest = waiting.at(-1)?.eventId;
    const tried = useRef(null);
    useEffect(() => {
        if (newest && !isFetching && tried.current !== newest) {
            tried.current = newest;
            refetch({ cancelRefetch: false });
        }
    }, [newest, isFetching, refetch]);
};
