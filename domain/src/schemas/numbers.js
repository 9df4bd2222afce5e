import { z } from 'zod';

import { formatNumber, parseDecimal, parseWhole } from '../numbers.js';
import { problem } from '../problems.js';
import { fromMetric, toMetric, unitOf } from '../units.js';

// A range is `{ min, max, whole?, aboveMin?, quantity? }`, in metric. It is declared once, and gives both
// the schema of the stored number (`numberIn`) and that of the text in a form (`typedNumberIn`).

const outOfRange = ({ min, max, whole, aboveMin, quantity }, units) => {
    // Rounded inwards, so that both ends named are accepted.
    const shown = (value, round) => formatNumber(round(fromMetric(value, quantity, units) * 10) / 10, 1);
    const unit = quantity ? ` ${unitOf(quantity, units)}`.replace(' %', '%') : '';
    const ends = { min: shown(min, Math.ceil), max: shown(max, Math.floor) + unit };

    if (whole) {
        return problem('wholeRange', 'Enter a whole number from {{min}} to {{max}}.', ends);
    }
    return aboveMin
        ? problem('openRange', 'Enter a number above {{min}}, up to {{max}}.', ends)
        : problem('range', 'Enter a number from {{min}} to {{max}}.', ends);
};

export const numberIn = (range, units = 'metric') => {
    const wording = { error: outOfRange(range, units), abort: true };
    const number = (range.whole ? z.int(wording) : z.number(wording)).max(range.max, wording);
    return range.aboveMin ? number.gt(range.min, wording) : number.min(range.min, wording);
};

/** Text typed in her units, to a metric number. Blank gives null when the field is optional. */
export const typedNumberIn = (range, { units = 'metric', optional = false } = {}) => {
    const parse = range.whole ? parseWhole : parseDecimal;
    const stored = numberIn(range, units);

    return z
        .string()
        .transform(text => (text.trim() === '' ? null : toMetric(parse(text), range.quantity, units)))
        .pipe(optional ? stored.nullable() : stored);
};
