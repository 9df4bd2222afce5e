import { newestFirst } from '@damson/domain/workoutLogs';
import { useCallback, useMemo } from 'react';

import { useAccount } from '../context/AccountContext';
import { ROSTER_KEY } from '../offline/resources';
import { usePagedList, useSnapshot, useWholeList } from './records';
import { usePendingWrites, useWriter } from './writes';

const resource = 'workout-logs';

/** Her logs of the last three weeks and the last one of each exercise, newest first. */
export const useRecentLogs = clientId => useSnapshot({ clientId, resource, select: newestFirst });

/** Until a longer list has loaded, which without signal is never, her recent logs stand in for it. */
const orRecent = (list, recent) =>
    (list.isLoading || list.error) && recent.items.length > 0
        ? { ...recent, refetch: list.refetch, isPartial: Boolean(list.error) }
        : list;

export const useLogHistory = clientId =>
    orRecent(usePagedList({ clientId, resource, select: newestFirst }), useRecentLogs(clientId));

/** The logs of one exercise, newest first, about a year a page. They lack her other sets: never save one. */
export const useExerciseLogs = (clientId, exerciseId) => {
    const select = useCallback(
        logs => newestFirst(logs.filter(log => log.sets.some(set => set.exerciseId === exerciseId))),
        [exerciseId],
    );
    return orRecent(
        usePagedList({ clientId, resource, params: { exerciseId, detail: 'exercise', limit: 100 }, select }),
        useSnapshot({ clientId, resource, select }),
    );
};

/** One `log`, from a list that is already here if it can be. Undefined once it has been deleted. */
export const useWorkoutLog = (clientId, id) => {
    const select = useCallback(logs => logs.filter(log => log.id === id), [id]);
    const recent = useSnapshot({ clientId, resource, select });
    const listed = usePagedList({ clientId, resource, select, enabled: false });
    const enabled = Boolean(id) && !recent.isLoading && recent.items.length === 0;
    const fetched = useWholeList({
        clientId,
        resource,
        params: { id },
        select,
        enabled,
        meta: { persist: false },
    });

    const hasAnswer = !fetched.isLoading && !fetched.error;
    const log = recent.items[0] ?? (hasAnswer ? fetched : listed).items[0];
    return log || !id ? { log } : fetched;
};

export const useLogActions = clientId => {
    const { queryClient } = useAccount().cache;
    const logs = useWriter(clientId, resource);
    const workouts = useWriter(clientId, 'scheduled-workouts');
    const workoutWrites = usePendingWrites(clientId, 'scheduled-workouts');

    return useMemo(
        () => ({
            save: logs.put,
            remove: async ({ id, scheduledWorkoutId }) => {
                await logs.remove(id);
                // A start that is still unsent would leave the workout in progress for good.
                if (workoutWrites.some(write => write.recordId === scheduledWorkoutId)) {
                    await workouts.patch(scheduledWorkoutId, { state: 'scheduled' });
                }
            },
            markPainSeen: async id => {
                await logs.patch(id, { painSeen: true });
                await queryClient.invalidateQueries({ queryKey: ROSTER_KEY });
            },
        }),
        [logs, workouts, workoutWrites, queryClient],
    );
};
