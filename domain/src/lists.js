const compare = (a, b) => Number(a > b) - Number(a < b);

/** A sorted copy, ascending by each key in turn. */
export const sortBy = (items, ...keys) =>
    [...items].sort((a, b) => keys.reduce((order, keyOf) => order || compare(keyOf(a), keyOf(b)), 0));

/** A Map from each key to its items, in their order. Hermes has no `Map.groupBy`. */
export const groupBy = (items, keyOf) => {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key) ?? [];
        group.push(item);
        groups.set(key, group);
    }
    return groups;
};

export const sumBy = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);
