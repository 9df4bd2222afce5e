import { birthYearIn } from '@damson/domain/schemas/accounts';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { prepared } from '../db/prepared.js';
import { users } from '../db/schema/accounts.js';
import { updateUser } from '../db/users.js';
import { invalid, invalidFrom } from '../refusals.js';
import { addStarterLibrary } from '../starters/addStarterLibrary.js';

const coachOf = prepared((db, { coachId }) =>
    db.select({ name: users.displayName }).from(users).where(eq(users.id, coachId)),
);

export const ownProfileOf = async ({ db }, user) => {
    const [coach] = user.coachId ? await coachOf(db, user) : [];
    return { ...user, coachName: coach?.name ?? null, hasPassword: user.passwordHash !== null };
};

const requirePossibleBirthYear = (app, changes) => {
    const { error } = z.object({ birthYear: birthYearIn(app.now().getUTCFullYear()) }).safeParse(changes);
    if (error) {
        throw invalidFrom(error);
    }
};

export const updateProfile = async (app, user, signInId, changes) => {
    if (Object.entries(changes).every(([field, value]) => user[field] === value)) {
        return user;
    }
    if (changes.birthYear !== undefined) {
        requirePossibleBirthYear(app, changes);
    }
    if (user.role && changes.role && changes.role !== user.role) {
        throw invalid({ role: 'Your role was chosen when you joined, and stays.' });
    }
    if (!user.role && changes.role === 'coach') {
        await addStarterLibrary(app, user.id);
    }
    const updated = await updateUser(app.db, user.id, changes);
    app.events.emit('recordsChanged', {
        clientId: user.id,
        coachId: updated.coachId,
        resource: 'profile',
        signInId,
    });
    return updated;
};
