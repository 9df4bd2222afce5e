import { sortBy } from '@damson/domain/lists';

import { useShelf, useShelfWriter } from './library';

const byTitle = plans => sortBy(plans, plan => plan.title.normalize('NFKD').toLowerCase());

// In memory only: sixty plans can pass the size of a row that Android reads back.
export const usePlans = () => useShelf('plans', { select: byTitle, meta: { persist: false } });

export const usePlanWriter = () => useShelfWriter('plans');
