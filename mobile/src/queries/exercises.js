import { sortBy } from '@damson/domain/lists';
import { useMemo } from 'react';

import { useShelf, useShelfWriter } from './library';
import { useSnapshot } from './records';

const byName = exercises => sortBy(exercises, exercise => exercise.name.normalize('NFKD').toLowerCase());

const useById = exercises =>
    useMemo(() => new Map(exercises?.map(exercise => [exercise.id, exercise])), [exercises]);

/** The coach's own, archived ones too: `data` by name, and `byId`. */
export const useLibraryExercises = () => {
    const { data, error, isLoading, refetch } = useShelf('exercises', { select: byName });
    return { data, error, isLoading, refetch, byId: useById(data) };
};

export const useExerciseWriter = () => useShelfWriter('exercises');

/** Every exercise that her workouts and logs can name: a record list, and `byId`. */
export const useClientExercises = clientId => {
    const list = useSnapshot({ clientId, resource: 'exercises', select: byName });
    return { ...list, byId: useById(list.items) };
};
