import { birthYearIn } from '@damson/domain/schemas/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import { inTransaction } from '../db/inTransaction.js';
import { prepared } from '../db/prepared.js';
import { users } from '../db/schema/accounts.js';
import { invalid, invalidFrom, signedOut } from '../refusals.js';
import { addStarterLibrary } from '../starters/addStarterLibrary.js';

const coachOf = prepared((db, { coachId }) =>
    db.select({ name: users.displayName }).from(users).where(eq(users.id, coachId)),
);

export const ownProfileOf = async ({ db }, user) => {
    const [coach] = user.coachId ? await coachOf(db, user) : [];
    return { ...user, coachName: coach?.name ?? null, hasPassword: user.passwordHash !== null };
};

// A request that was under way when she deleted her account must not bring any of it back.
export const living = id => and(eq(users.id, id), isNull(users.deletedAt));

const onlyUser = ([user]) => user ?? Promise.reject(signedOut());

/** Her row as it is now, which nobody else can change until the transaction ends. */
export const lockUser = ({ db }, id) =>
    db.select().from(users).where(living(id)).for('no key update').then(onlyUser);

export const updateUser = ({ db }, id, changes) =>
    db
        .update(users)
        .set({ ...changes, id })
        .where(living(id))
        .returning()
        .then(onlyUser);

const requirePossibleBirthYear = (app, changes) => {
    const { error } = z.object({ birthYear: birthYearIn(app.now().getUTCFullYear()) }).safeParse(changes);
    if (error) {
        throw invalidFrom(error);
    }
};

const updateWithRole = (app, id, changes) =>
    inTransaction(app, async within => {
        const { role } = await lockUser(within, id);
        if (role && role !== changes.role) {
            throw invalid({ role: 'Your role was chosen when you joined, and stays.' });
        }
        if (!role && changes.role === 'coach') {
            await addStarterLibrary(within, id);
        }
        return updateUser(within, id, changes);
    });

export const updateProfile = async (app, user, signInId, changes) => {
    // The phone sends its time zone on every start.
    if (Object.entries(changes).every(([field, value]) => user[field] === value)) {
        return user;
    }
    if (changes.birthYear !== undefined) {
        requirePossibleBirthYear(app, changes);
    }
    const updated = await (changes.role ? updateWithRole : updateUser)(app, user.id, changes);
    app.events.emit('recordsChanged', {
        clientId: user.id,
        coachId: updated.coachId,
        resource: 'profile',
        signInId,
    });
    return updated;
};
