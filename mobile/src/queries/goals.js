import { addDays } from '@damson/domain/dates';
import { freshStart, hasNewTarget, isTowardGoal, reviewGoal } from '@damson/domain/goals';
import { currentValueOf } from '@damson/domain/goalValues';
import { sortBy } from '@damson/domain/lists';
import { GOAL_METRICS } from '@damson/domain/schemas/goals';
import { useMemo } from 'react';
import { weakMapMemoize } from 'reselect';

import useToday from '../hooks/useToday';
import { newId } from '../ids';
import { useDailyStats } from './dailyStats';
import { useSnapshot } from './records';
import { useClient } from './roster';
import { useRecentLogs } from './workoutLogs';
import { useWriter } from './writes';

const DAYS_WITHOUT_SIGNAL = 14;

// The snapshot may lack the records behind an older achievement, so only the server takes that back.
const CORRECTABLE_DAYS = 7;

const goalsAsOf = weakMapMemoize((goals, readings, logs, stats, hasRecords, today) => {
    const period = {
        today,
        since: addDays(today, -DAYS_WITHOUT_SIGNAL),
        trustsBefore: addDays(today, -CORRECTABLE_DAYS),
    };
    return sortBy(
        goals.map(goal =>
            hasRecords || goal.pending ? reviewGoal(goal, { readings, logs, stats }, period) : goal,
        ),
        goal => GOAL_METRICS.indexOf(goal.metric),
        goal => Math.abs(goal.targetValue - goal.startValue),
        goal => goal.id,
    );
});

/** Her goals as they stand with her unsent records. `currentOf(metric)` is for one that is not yet set. */
export const useGoals = clientId => {
    const today = useToday(clientId);
    const sources = [
        useSnapshot({ clientId, resource: 'measurements' }),
        useRecentLogs(clientId),
        useDailyStats(clientId),
    ];
    const [readings, logs, stats] = sources.map(source => source.items);
    const hasRecords = sources.every(source => !source.isLoading && !source.error);
    const goals = useSnapshot({ clientId, resource: 'goals' });

    return {
        ...goals,
        items: goalsAsOf(goals.items, readings, logs, stats, hasRecords, today),
        currentOf: metric => currentValueOf(metric, { readings, logs, stats }, today),
    };
};

/** Gives `(site, change) => boolean`: whether a change earns the colour of success. */
export const useIsTowardGoal = clientId => {
    const aims = { goals: useGoals(clientId).items, mainGoal: useClient(clientId)?.goal };
    return (site, change) => isTowardGoal(aims, site, change);
};

export const useGoalActions = clientId => {
    const writer = useWriter(clientId, 'goals');
    const today = useToday(clientId);

    return useMemo(
        () => ({
            /** `before` is the goal being edited, if any. */
            save: (fields, before) =>
                writer.put({
                    id: before?.id ?? newId(),
                    ...(hasNewTarget(before, fields) && freshStart(today)),
                    ...fields,
                }),
            abandon: goal => writer.patch(goal.id, { status: 'abandoned' }),
            takeUpAgain: ({ id, metric, startValue, targetValue }) =>
                writer.put({ id, metric, startValue, targetValue, status: 'active', ...freshStart(today) }),
            markCelebrated: goal =>
                writer.patch(goal.id, { celebratedOn: goal.achievedOn > today ? goal.achievedOn : today }),
            remove: goal => writer.remove(goal.id),
        }),
        [writer, today],
    );
};
