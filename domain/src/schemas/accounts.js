import { z } from 'zod';

import { problem } from '../problems.js';
import { UNIT_SYSTEMS } from '../units.js';
import { id, instant, note, oneOf, required, textUpTo, timeOfDay, timeZone, title } from './fields.js';
import { numberIn } from './numbers.js';

export const ROLES = ['client', 'coach'];
export const MAIN_GOALS = ['fat_loss', 'muscle', 'tone'];
export const HEIGHT = { min: 100, max: 250, quantity: 'length' };

const badEmail = { error: problem('email', 'Enter an email address such as name@example.com.') };
const badPassword = { error: problem('password', 'Use 8 to 128 characters.') };

export const email = z.string(badEmail).trim().toLowerCase().max(254, badEmail).check(z.email(badEmail));

export const newPassword = z.string(badPassword).min(8, badPassword).max(128, badPassword).normalize('NFKC');

export const inviteCode = textUpTo(32)
    .toUpperCase()
    .overwrite(code => code.replace(/[\s\u2010-\u2015-]/g, ''))
    .min(1, { error: required });

export const signUpInput = z.object({ email, password: newPassword, role: oneOf(ROLES) });

export const signInInput = z.object({
    email,
    password: z.string().min(1, { error: required }).max(128, badPassword).normalize('NFKC'),
});

export const profileInput = z
    .object({
        displayName: title,
        birthYear: z.int().min(1900).max(2100),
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
    pushToken: note.nullable(),
    coachName: title.nullable(),
});
