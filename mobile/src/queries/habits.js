import { entryIdOf, isDone, isDueOn, reviseSchedules } from '@damson/domain/habits';
import { groupBy, sortBy } from '@damson/domain/lists';
import { habitInput } from '@damson/domain/schemas/habits';
import { countStreaks, streakBadges } from '@damson/domain/streaks';
import { useCallback, useMemo } from 'react';
import { weakMapMemoize } from 'reselect';

import { recordsPath } from '../api/records';
import useToday from '../hooks/useToday';
import { useSnapshot, useWholeList } from './records';
import { useWriter } from './writes';

const oldestFirst = habits =>
    sortBy(
        habits,
        habit => !habit.createdAt,
        habit => habit.createdAt ?? habit.pending.order,
    );

// Its entries come one by one, so that a tick leaves the other habits as they were.
const asOf = weakMapMemoize((habit, today, ...entries) => {
    const valueByDay = new Map(entries.map(entry => [entry.date, entry.value]));
    const todayValue = valueByDay.get(today) ?? 0;
    return {
        ...habit,
        ...countStreaks(habit, entries, today),
        valueByDay,
        isDueToday: isDueOn(habit, today),
        isDoneToday: isDone(habit, { date: today, value: todayValue }),
    };
});

const allAsOf = weakMapMemoize((habits, entries, today) => {
    const entriesOf = groupBy(entries, entry => entry.habitId);
    return habits.map(habit => asOf(habit, today, ...(entriesOf.get(habit.id) ?? [])));
});

/** Her habits, retired ones too, each with its streaks, its recent values and how it stands today. */
export const useHabits = clientId => {
    const today = useToday(clientId);
    const habits = useSnapshot({ clientId, resource: 'habits', select: oldestFirst });
    const entries = useSnapshot({ clientId, resource: 'habit-entries' });

    return {
        items: allAsOf(habits.items, entries.items, today),
        isLoading: habits.isLoading || entries.isLoading,
        error: habits.error ?? entries.error,
        refetch: () => Promise.all([habits.refetch(), entries.refetch()]),
    };
};

export const useHabitEntries = ({ clientId, id: habitId }, from, to) =>
    useWholeList({
        clientId,
        resource: 'habit-entries',
        params: { habitId, from, to },
        select: useCallback(entries => entries.filter(entry => entry.habitId === habitId), [habitId]),
    });

export const useHabitActions = clientId => {
    const today = useToday(clientId);
    const habits = useWriter(clientId, 'habits');
    const entries = useWriter(clientId, 'habit-entries');

    return useMemo(
        () => ({
            save: ({ id, schedules = [], ...fields }) => {
                const habit = { active: true, startDate: today, ...habitInput.parse(fields) };
                return habits.put({ ...habit, id, schedules: reviseSchedules(schedules, habit, today) });
            },
            remove: habit => habits.remove(habit.id),
            setValue: ({ id: habitId }, date, value) =>
                entries.put(
                    { id: entryIdOf(habitId, date), habitId, date, value },
                    { path: `${recordsPath(clientId, 'habits')}/${habitId}/entries/${date}` },
                ),
        }),
        [habits, entries, clientId, today],
    );
};

/** `badges` with those that her unsent ticks have earned. */
export const useWithStreakBadges = (clientId, badges) => {
    const habits = useHabits(clientId).items;

    return useMemo(() => {
        const known = new Set(badges.map(badge => badge.id));
        const earned = habits.flatMap(habit => streakBadges(habit, new Date().toISOString()));
        return [...earned.filter(badge => !known.has(badge.id)), ...badges];
    }, [habits, badges]);
};
