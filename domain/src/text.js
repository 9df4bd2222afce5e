export const firstName = displayName => displayName?.split(/\s+/)[0] ?? '';

/** Sorts a name by its letters, whatever the case and accents. */
export const alphabetical = text =>
    text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();

const fold = text => alphabetical(text).replace(/['’]/g, '').replace(/-/g, ' ');

/** Whether `text` holds every word of `search`, in any order, whatever the case and accents. */
export const matchesSearch = (text, search) => {
    const folded = fold(text).replace(/\s/g, '');
    return fold(search)
        .split(/\s+/)
        .every(word => folded.includes(word));
};
