import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchInvite, renewInvite } from '../api/invite';
import { useAccount } from '../context/AccountContext';

const queryKey = ['coach', 'invite'];

/** A query of the coach's `{ code }`. */
export const useInvite = () => {
    const { http } = useAccount();
    return useQuery({ queryKey, queryFn: () => fetchInvite(http) });
};

export const useRenewInvite = () => {
    const { http, cache } = useAccount();
    return useMutation({
        mutationFn: () => renewInvite(http),
        onSuccess: async invite => {
            await cache.queryClient.cancelQueries({ queryKey });
            cache.queryClient.setQueryData(queryKey, invite);
        },
        // When only the reply was lost, the code on screen no longer works.
        onError: () => {
            cache.queryClient.invalidateQueries({ queryKey });
        },
    });
};
