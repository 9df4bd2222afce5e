import { z } from 'zod';

import { problem } from '../problems.js';
import { UNIT_SYSTEMS } from '../units.js';
import { id, instant, note, oneOf, required, textUpTo, timeOfDay, timeZone, title } from './fields.js';
import { numberIn } from './numbers.js';

export const ROLES = ['client', 'coach'];
export const MAIN_GOALS = ['fat_loss', 'muscle', 'tone'];
export const HEIGHT = { min: 100, max: 250, quantity: 'length' };
const MIN_AGE = 16;

const badEmail = { error: problem('email', 'Enter an email address such as name@example.com.') };
const badPassword = { error: problem('password', 'Use 8 to 128 characters.') };

export const email = z.string(badEmail).trim().toLowerCase().max(254, badEmail).check(z.email(badEmail));

export const newPassword = z.string(badPassword).min(8, badPassword).max(128, badPassword).normalize('NFKC');

const knownPassword = z
    .string({ error: required })
    .min(1, { error: required })
    .max(128, badPassword)
    .normalize('NFKC');

// Spaces, dashes, and the invisible marks that come along when a code is copied from a message.
const withoutSeparators = code => code.replace(/[\s\u200b-\u2015\u202a-\u202e-]/g, '');

export const inviteCode = textUpTo(32)
    .normalize('NFKC')
    .toUpperCase()
    .overwrite(withoutSeparators)
    .min(1, { error: required });

const badCode = { error: problem('mailedCode', 'Enter the six digits from the email.') };

export const mailedCode = z
    .string(badCode)
    .normalize('NFKC')
    .overwrite(withoutSeparators)
    .regex(/^\d{6}$/, badCode);

export const birthYearIn = thisYear => {
    const years = { min: 1900, max: thisYear - MIN_AGE };
    const wording = {
        error: problem('birthYear', 'Enter a year from {{min}} to {{max}}.', years),
        abort: true,
    };
    return z.int(wording).min(years.min, wording).max(years.max, wording);
};

export const signUpInput = z.object({ email, password: newPassword, role: oneOf(ROLES) });

export const signInInput = z.object({ email, password: knownPassword });

export const addressInput = z.object({ email });

export const codeInput = z.object({ code: mailedCode });

export const passwordResetInput = z.object({ email, code: mailedCode, password: newPassword });

/** Someone who has only ever signed in by mail has no current password to give. */
export const passwordChangeInput = z.object({
    currentPassword: knownPassword.optional(),
    password: newPassword,
});

export const joinCoachInput = z.object({ code: inviteCode });

export const profileInput = z
    .object({
        role: oneOf(ROLES),
        displayName: title,
        // Its range moves with the calendar: see `birthYearIn`.
        birthYear: z.number(),
        heightCm: numberIn(HEIGHT),
        units: oneOf(UNIT_SYSTEMS),
        goal: oneOf(MAIN_GOALS),
        timeZone,
        healthNote: note.nullable(),
        workoutReminderTime: timeOfDay.nullable(),
        pushToken: note.nullable(),
    })
    .partial();

/** What a client's coach may know of her. */
export const clientProfile = z.object({
    id,
    displayName: title.nullable(),
    birthYear: z.int().nullable(),
    heightCm: z.number().nullable(),
    units: oneOf(UNIT_SYSTEMS),
    goal: oneOf(MAIN_GOALS).nullable(),
    timeZone,
    healthNote: note.nullable(),
    workoutReminderTime: timeOfDay.nullable(),
    coachId: id.nullable(),
    joinedCoachAt: instant.nullable(),
    createdAt: instant,
});

export const ownProfile = clientProfile.extend({
    role: oneOf(ROLES).nullable(),
    email,
    emailConfirmed: z.boolean(),
    hasPassword: z.boolean(),
    pushToken: note.nullable(),
    coachName: title.nullable(),
});

export const signInRecord = z.object({ accessToken: z.string(), refreshToken: z.string(), user: ownProfile });
