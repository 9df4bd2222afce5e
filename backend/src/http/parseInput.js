import { formatNumber } from '@damson/domain/numbers';

import { invalidFrom, Refusal } from '../refusals.js';

// More than any good request has. Describing each of the half million bad ones that fit in 1 MB takes seconds.
const MAX_LIST_ITEMS = 20_000;

const countListItems = input => {
    const values = [input];
    let count = 0;
    for (const value of values) {
        if (value && typeof value === 'object' && !ArrayBuffer.isView(value)) {
            count += Array.isArray(value) ? value.length : 0;
            Object.values(value).forEach(inner => values.push(inner));
        }
    }
    return count;
};

/** Gives `{ value }`, or `{ error }` with a refusal. */
export const parseInput = (schema, input) => {
    if (countListItems(input) > MAX_LIST_ITEMS) {
        const message = `A request can hold at most ${formatNumber(MAX_LIST_ITEMS)} list items.`;
        return { error: new Refusal(413, 'too_large', message) };
    }
    const { data, error } = schema.safeParse(input);
    return error ? { error: invalidFrom(error) } : { value: data };
};
