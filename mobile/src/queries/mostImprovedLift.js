import { mostImprovedLift } from '@damson/domain/lifts';
import { useMemo } from 'react';

import { useClientExercises } from './exercises';
import { useWholeList } from './records';

/** `{ name, from, to }` in kilograms, or null. Years of logs are too much to keep, so it needs a connection. */
export const useMostImprovedLift = (clientId, from, to) => {
    const { byId } = useClientExercises(clientId);
    const { items, isLoading, error } = useWholeList({
        clientId,
        resource: 'workout-logs',
        params: { from, to },
        meta: { persist: false },
        gcTime: 60_000,
    });

    const lift = useMemo(() => mostImprovedLift(items, from, to), [items, from, to]);
    const exercise = byId.get(lift?.exerciseId);
    return exercise && !isLoading && !error
        ? { name: exercise.name, from: lift.fromKg, to: lift.toKg }
        : null;
};
