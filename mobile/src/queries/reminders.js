import { remindersOn } from '@damson/domain/reminders';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMe } from '../context/MeContext';
import { useServices } from '../context/ServicesContext';
import useToday from '../hooks/useToday';
import { useHabits } from './habits';
import { useScheduledWorkouts } from './schedule';

const queryKey = ['notifications'];

/** `{ granted, canAsk, token }`, read without asking her. Undefined until known, and without a PushService. */
export const useNotificationPermission = () => {
    const { push } = useServices();
    return useQuery({
        queryKey,
        queryFn: () => push.register({ ask: false }),
        enabled: Boolean(push),
        // She may be back from the system's settings.
        refetchOnWindowFocus: 'always',
        meta: { persist: false },
    }).data;
};

export const useAskForNotifications = () => {
    const { push } = useServices();
    const queryClient = useQueryClient();
    return async () => {
        await push.register();
        await queryClient.invalidateQueries({ queryKey });
    };
};

/** The agenda that domain/reminders takes. Null until it is whole, since half of it would cancel the rest. */
export const useReminderAgenda = () => {
    const { id, workoutReminderTime: defaultTime } = useMe();
    const lists = [useScheduledWorkouts(id), useHabits(id)];
    const [workouts, habits] = lists.map(list => list.items);
    const isWhole = lists.every(list => !list.isLoading && !list.error);
    return useMemo(
        () => (isWhole ? { workouts, habits, defaultTime } : null),
        [isWhole, workouts, habits, defaultTime],
    );
};

export const useTodaysReminders = () => {
    const today = useToday(useMe().id);
    const agenda = useReminderAgenda();
    return agenda ? remindersOn(agenda, today) : [];
};
