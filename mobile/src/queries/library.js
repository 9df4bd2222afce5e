import { useQuery } from '@tanstack/react-query';

import { deleteFromShelf, fetchShelf, putOnShelf } from '../api/library';
import { useAccount } from '../context/AccountContext';

const shelfKey = shelf => ['coach', shelf];

/** One of the two lists in a coach's library: 'exercises' or 'plans'. */
export const useShelf = (shelf, options) => {
    const { http } = useAccount();
    return useQuery({ queryKey: shelfKey(shelf), queryFn: () => fetchShelf(http, shelf), ...options });
};

/** `save(record)` and `remove(id)` need a connection. The list shows the change by the time they resolve. */
export const useShelfWriter = shelf => {
    const { http, cache } = useAccount();
    const { queryClient } = cache;
    const queryKey = shelfKey(shelf);

    const replace = async (id, records) => {
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(
            queryKey,
            list => list && [...records, ...list.filter(other => other.id !== id)],
        );
        queryClient.invalidateQueries({ queryKey });
        // An exercise that a plan uses can no longer be deleted.
        queryClient.invalidateQueries({ queryKey: shelfKey('exercises') }, { cancelRefetch: false });
        // Her clients' own lists of exercises follow from hers.
        queryClient.invalidateQueries({
            queryKey: ['clients'],
            predicate: query => query.queryKey.includes(shelf),
        });
    };

    return {
        save: async record => {
            const saved = await putOnShelf(http, shelf, record);
            await replace(saved.id, [saved]);
            return saved;
        },
        remove: async id => {
            await deleteFromShelf(http, shelf, id);
            await replace(id, []);
        },
    };
};
