import { plansOn, statusOn } from '@damson/domain/assignments';
import { sortBy } from '@damson/domain/lists';
import { stateOn } from '@damson/domain/schedule';
import { useMemo } from 'react';
import { weakMapMemoize } from 'reselect';

import { useAccount } from '../context/AccountContext';
import useToday from '../hooks/useToday';
import { useSnapshot } from './records';
import { usePendingWrites, useWriter } from './writes';

const resource = 'scheduled-workouts';

/** A log completes its workout, and deleting it takes that back, before the server has heard of either. */
const withLog = (workout, logs, deletedLogIds) => {
    const log = logs.get(workout.id) ?? workout.log;
    if (!log) {
        return workout;
    }
    if (deletedLogIds.includes(log.id)) {
        return { ...workout, log: null, state: workout.pending?.fields.state ?? 'scheduled' };
    }
    return { ...workout, log, state: 'completed' };
};

const workoutsAsOf = weakMapMemoize((workouts, recentLogs, logWrites, today) => {
    const logs = new Map(recentLogs.map(log => [log.scheduledWorkoutId, log]));
    const deleted = logWrites.filter(write => write.action === 'delete').map(write => write.recordId);
    return sortBy(
        workouts,
        workout => workout.date,
        workout => workout.title,
    )
        .map(workout => withLog(workout, logs, deleted))
        .map(workout => ({ ...workout, state: stateOn(workout, today) }));
});

/** Every workout of her current and recent plans, by date, with its state as of today and any `log`. */
export const useScheduledWorkouts = clientId => {
    const today = useToday(clientId);
    const stored = useSnapshot({ clientId, resource });
    const recentLogs = useSnapshot({ clientId, resource: 'workout-logs' }).items;
    const logWrites = usePendingWrites(clientId, 'workout-logs');

    return { ...stored, items: workoutsAsOf(stored.items, recentLogs, logWrites, today) };
};

const plansAsOf = weakMapMemoize((assignments, workouts, today) =>
    sortBy(assignments, assignment => assignment.startDate).map(assignment => {
        const status = statusOn(assignment, today);
        const isOwn = workout => workout.assignmentId === assignment.id;
        const own = workouts.filter(isOwn);
        const completedCount = own.filter(workout => workout.state === 'completed').length;
        // A workout that she moved out of an earlier plan shows among the days of this one.
        const calendar = workouts.filter(
            workout => isOwn(workout) || (status !== 'done' && workout.date >= assignment.startDate),
        );
        return { ...assignment, status, workouts: own, calendar, completedCount, totalCount: own.length };
    }),
);

/**
 * Her current and recent `plans`, oldest first, with counts that include unsent logs, and among them her
 * `plan` and any `nextPlan`. `queries` are for a Loadable.
 */
export const useSchedule = clientId => {
    const today = useToday(clientId);
    const assignments = useSnapshot({ clientId, resource: 'assignments' });
    const workouts = useScheduledWorkouts(clientId);

    const hasWorkouts = !workouts.isLoading && !workouts.error;
    const plans = hasWorkouts ? plansAsOf(assignments.items, workouts.items, today) : [];
    const { current, next } = plansOn(plans, today);

    return {
        today,
        plans,
        plan: current,
        nextPlan: next,
        workouts: workouts.items,
        queries: [assignments, workouts],
    };
};

export const useWorkoutActions = clientId => {
    const writer = useWriter(clientId, resource);
    const { user, cache } = useAccount();
    const isHers = user.id === clientId;

    return useMemo(() => {
        // A coach's change can alter who needs her and which exercises are in use, and no event tells her so.
        const patch = async (id, fields) => {
            await writer.patch(id, fields);
            cache.queryClient.invalidateQueries({ queryKey: ['coach'] });
        };

        return {
            start: ({ id }) => patch(id, { state: 'in_progress' }),
            /** Also takes back a skip. */
            unstart: ({ id }) => patch(id, { state: 'scheduled' }),
            skip: ({ id }) => patch(id, { state: 'skipped' }),
            // Her own move names the state, to override a skip that is still waiting in the outbox.
            move: ({ id, state }, date) =>
                patch(id, isHers && state === 'skipped' ? { date, state: 'scheduled' } : { date }),
            /** Undoes a skip or a move, given the workout as it was before. */
            restore: ({ id, state, date }) =>
                patch(id, isHers ? { date, state: state === 'missed' ? 'scheduled' : state } : { date }),
            setReminder: ({ id }, { reminderTime, reminderOff }) => patch(id, { reminderTime, reminderOff }),
            tailor: ({ id }, { items, fromNowOn }) => patch(id, { items, fromNowOn }),
        };
    }, [writer, cache, isHers]);
};
