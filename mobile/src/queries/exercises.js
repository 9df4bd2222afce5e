import { sortBy } from '@damson/domain/lists';
import { alphabetical } from '@damson/domain/text';
import { weakMapMemoize } from 'reselect';

import { useShelf, useShelfWriter } from './library';
import { useSnapshot } from './records';

const byName = exercises => sortBy(exercises, exercise => alphabetical(exercise.name));

const mapById = weakMapMemoize(exercises => new Map(exercises?.map(exercise => [exercise.id, exercise])));

/** The coach's own, archived ones too: `data` by name, and `byId`. */
export const useLibraryExercises = () => {
    const { data, error, isLoading, refetch } = useShelf('exercises', { select: byName });
    return { data, error, isLoading, refetch, byId: mapById(data) };
};

export const useExerciseWriter = () => useShelfWriter('exercises');

/** Every exercise that her workouts and logs can name: a record list, and `byId`. */
export const useClientExercises = clientId => {
    const list = useSnapshot({ clientId, resource: 'exercises', select: byName });
    return { ...list, byId: mapById(list.items) };
};
