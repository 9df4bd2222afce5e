import { sortBy } from '@damson/domain/lists';
import { alphabetical } from '@damson/domain/text';

import useFreshOnFocus from '../hooks/useFreshOnFocus';
import { useShelf, useShelfWriter } from './library';

const byTitle = plans => sortBy(plans, plan => alphabetical(plan.title));

// In memory only: sixty plans are megabytes to write at each fetch and to read at each start.
export const usePlans = () => useShelf('plans', { select: byTitle, meta: { persist: false } });

/** For screens that say who is on a plan, which changes elsewhere. */
export const useFreshPlans = () => useFreshOnFocus(usePlans());

export const usePlanWriter = () => useShelfWriter('plans');
