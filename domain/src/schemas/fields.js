import { z } from 'zod';

import { isTimeZone } from '../dates.js';
import { formatNumber } from '../numbers.js';
import { problem } from '../problems.js';

export const MAX_TITLE = 120;
const MAX_NOTE = 4000;

export const required = problem('required', 'Fill this in.');
export const notInFuture = problem('future', 'Choose today or an earlier day.');

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const textUpTo = max =>
    z
        .string({ error: required })
        .trim()
        .max(max, {
            error: problem('tooLong', 'Use at most {{max}} characters.', { max: formatNumber(max) }),
        })
        .refine(text => !UNSTORABLE.test(text), {
            error: problem('unreadable', 'This holds a character that cannot be saved. Type it again.'),
        });

export const title = textUpTo(MAX_TITLE).min(1, { error: required });

export const note = textUpTo(MAX_NOTE);

export const id = z.uuid().toLowerCase();

export const oneOf = values => z.enum(values, { error: problem('choose', 'Choose one of the options.') });

const badDate = { error: problem('date', 'Enter a real date between 1900 and 2199.'), abort: true };
const inLivingMemory = text => text >= '1900' && text < '2200';

export const day = z.iso.date(badDate).refine(inLivingMemory, badDate);

/** Kept as UTC with milliseconds, so that instants compare and sort as strings. */
export const instant = z.iso
    .datetime({ offset: true, ...badDate })
    .refine(inLivingMemory, badDate)
    .overwrite(text => new Date(text).toISOString());

export const timeOfDay = z.iso.time({ precision: -1, error: problem('time', 'Enter a time such as 18:00.') });

export const timeZone = z
    .string()
    .regex(/^[A-Z][\w/+-]{1,63}$/, { abort: true })
    .refine(isTimeZone, { error: problem('timeZone', 'Use a time zone such as Europe/London.') });

export const mediaPath = z.string().regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const externalId = textUpTo(255);

/** The fields of a record that can be imported. Undoing its deletion sends them back. */
export const origin = z.object({
    source: oneOf(['app', 'import']),
    provider: title.nullable(),
    externalId: externalId.nullable(),
});
