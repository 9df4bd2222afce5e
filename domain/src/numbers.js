export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

export const roundTo = (value, decimals) => Number(value.toFixed(decimals));

/** 6240 → '6,240'; 72.50 → '72.5'. */
export const formatNumber = (value, decimals = 0) =>
    String(roundTo(value, decimals)).replace(/\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));

const tidy = text => text.normalize('NFKC').trim();

/** Takes a point or a comma. Gives NaN for anything that is not plainly a number. */
export const parseDecimal = text =>
    /^(\d+[.,]?\d*|[.,]\d+)$/.test(tidy(text)) ? Number(tidy(text).replace(',', '.')) : NaN;

/** Takes any usual thousands separator. Other text is read as a decimal, for the caller to judge. */
export const parseWhole = text =>
    /^[1-9]\d{0,2}([,. '’])\d{3}(\1\d{3})*$/.test(tidy(text))
        ? Number(tidy(text).replace(/\D/g, ''))
        : parseDecimal(text);
