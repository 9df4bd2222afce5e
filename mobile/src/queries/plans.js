import { sortBy } from '@damson/domain/lists';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useShelf, useShelfWriter } from './library';

const byTitle = plans => sortBy(plans, plan => plan.title.normalize('NFKD').toLowerCase());

// In memory only: sixty plans are megabytes to write at each fetch and to read at each start.
export const usePlans = () => useShelf('plans', { select: byTitle, meta: { persist: false } });

/** Fetched again whenever the screen comes to the front, since who is on a plan changes elsewhere. */
export const useFreshPlans = () => {
    const plans = usePlans();
    const { refetch } = plans;
    useFocusEffect(
        useCallback(() => {
            refetch({ cancelRefetch: false });
        }, [refetch]),
    );
    return plans;
};

export const usePlanWriter = () => useShelfWriter('plans');
