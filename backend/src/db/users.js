import { and, eq, isNull } from 'drizzle-orm';

import { notFound, signedOut } from '../refusals.js';
import { prepared } from './prepared.js';
import { users } from './schema/accounts.js';

// A user's row is the lock on all her records, held until the transaction ends. Where both are needed, a
// coach's is taken before her client's, and both before any exercise or plan.

/** A request that was under way when she deleted her account must not bring any of it back. */
export const living = id => and(eq(users.id, id), isNull(users.deletedAt));

const orSignedOut = ([user]) => user ?? Promise.reject(signedOut());

const lockedUser = prepared((db, { id }) => db.select().from(users).where(living(id)).for('no key update'));

export const lockUser = (db, id) => lockedUser(db, { id }).then(orSignedOut);

export const updateUser = (db, id, changes) =>
    db
        .update(users)
        .set({ ...changes, id })
        .where(living(id))
        .returning()
        .then(orSignedOut);

const coachedClient = (db, { clientId, coachId }) =>
    db
        .select()
        .from(users)
        .where(and(eq(users.id, clientId), eq(users.coachId, coachId)));

const clientReachedBy = readCoached => async (db, user, clientId) => {
    const isHerself = user.role === 'client' && user.id === clientId;
    const [client] = isHerself ? [user] : await readCoached(db, { clientId, coachId: user.id });
    return client ?? Promise.reject(notFound());
};

/** Gives a client's row to herself or her current coach, and refuses anyone else. */
export const requireClient = clientReachedBy(prepared(coachedClient));

/** The same with a lock, for a `user` whose own row is already locked. */
export const lockClient = clientReachedBy(prepared((db, ids) => coachedClient(db, ids).for('no key update')));

export const clientsOf = prepared((db, { coachId }) =>
    db.select().from(users).where(eq(users.coachId, coachId)),
);
