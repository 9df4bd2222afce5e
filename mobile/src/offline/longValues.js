// Android stores a row of any size, but cannot read back one over 2 MB. A long text is therefore kept in
// the rows `key#0`, `key#1` and so on, and its own row holds their number as `#2`, which is not JSON.

// A character takes at most three bytes.
const PART_LENGTH = 500_000;

export const isPartKey = key => /#\d+$/.test(key);

export const partKeysOf = (key, row) =>
    Array.from({ length: row?.startsWith('#') ? Number(row.slice(1)) : 0 }, (_, index) => `${key}#${index}`);

export const writeText = (storage, key, text) => {
    if (text.length <= PART_LENGTH) {
        return storage.setItem(key, text);
    }
    const row = `#${Math.ceil(text.length / PART_LENGTH)}`;
    // Each part is JSON again, so that a cut through an emoji survives the way to UTF-8 and back.
    const parts = partKeysOf(key, row).map((partKey, index) => [
        partKey,
        JSON.stringify(text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)),
    ]);
    return storage.setMany({ ...Object.fromEntries(parts), [key]: row });
};

/** The text that `row`, read from `key`, holds or stands for. */
export const wholeText = async (storage, key, row) => {
    const partKeys = partKeysOf(key, row);
    if (partKeys.length === 0) {
        return row;
    }
    const parts = await storage.getMany(partKeys);
    return partKeys.map(partKey => JSON.parse(parts[partKey])).join('');
};
