import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

const queryKey = ['membership'];

/** Only for where `services.billing` was handed in. */
export const useMembership = () => {
    const { billing } = useServices();
    return useQuery({ queryKey, queryFn: () => billing.getStatus() });
};

export const useMembershipActions = () => {
    const { billing } = useServices();
    const queryClient = useQueryClient();
    const keep = status => queryClient.setQueryData(queryKey, status);

    return {
        purchase: planId => billing.purchase(planId).then(keep),
        restore: () => billing.restore().then(keep),
    };
};
