import { eq } from 'drizzle-orm';

import { users } from '../db/schema/accounts.js';

export const withCoachName = async ({ db }, user) => {
    const [coach] = user.coachId
        ? await db.select({ name: users.displayName }).from(users).where(eq(users.id, user.coachId))
        : [];
    return { ...user, coachName: coach?.name ?? null };
};

export const updateUser = async ({ db }, id, changes) => {
    const [user] = await db
        .update(users)
        .set({ ...changes, id })
        .where(eq(users.id, id))
        .returning();
    return user;
};
