import { and, eq, ne } from 'drizzle-orm';

import { inTransaction } from '../db/inTransaction.js';
import { signIns, users } from '../db/schema/accounts.js';
import { lockUser, updateUser } from '../db/users.js';
import { invalid, Refusal, signedOut } from '../refusals.js';
import { addStarterLibrary } from '../starters/addStarterLibrary.js';
import { cutLink, lockLinkedClients } from './coachLinks.js';
import { mailWelcomeCode } from './mailedCodes.js';
import { hashPassword, isHerPassword } from './passwords.js';
import { endSignIns, startSignIn } from './signIns.js';

export const signUp = async (app, { email, password, role }) => {
    const passwordHash = await hashPassword(password);

    const signIn = await inTransaction(app, async app => {
        const [user] = await app.db
            .insert(users)
            .values({ email, role, passwordHash, createdAt: app.now().toISOString() })
            .onConflictDoNothing()
            .returning();
        if (!user) {
            const message = 'This address already has an account. Sign in instead.';
            throw new Refusal(409, 'email_taken', message, { email: message });
        }
        if (role === 'coach') {
            await addStarterLibrary(app, user.id);
        }
        return startSignIn(app, user);
    });

    await mailWelcomeCode(app, email);
    return signIn;
};

const mismatch = () => new Refusal(401, 'wrong_password', 'That email and password do not match.');

export const signInWithPassword = async (app, { email, password }) => {
    const [known] = await app.db.select().from(users).where(eq(users.email, email));
    if (!(await isHerPassword(app, known ?? { email }, password))) {
        throw mismatch();
    }
    return inTransaction(app, async app => {
        // A reset may have ended this password while it was being checked.
        const user = await lockUser(app.db, known.id);
        if (user.passwordHash !== known.passwordHash) {
            throw mismatch();
        }
        return startSignIn(app, user);
    });
};

/**
 * Somebody else may have registered an address that was never confirmed, so whatever gave them a way in
 * ends. Plans stay, for the usual case in which it was she and her links are made again. Without a name,
 * she goes through Onboarding.
 */
const reclaim = async (app, user) => {
    await endSignIns(app, eq(signIns.userId, user.id));
    for (const client of await lockLinkedClients(app, user)) {
        await cutLink(app, client);
    }
    return updateUser(app.db, user.id, {
        emailConfirmed: true,
        passwordHash: null,
        displayName: null,
        inviteCode: null,
        pushToken: null,
    });
};

const ownerOf = async (app, email) => {
    const [user] = await app.db
        .insert(users)
        .values({ email, emailConfirmed: true, createdAt: app.now().toISOString() })
        // Only to lock her row. Setting a unique column would also block a message to her, and deadlock.
        .onConflictDoUpdate({ target: users.email, set: { role: users.role } })
        .returning();
    return user.emailConfirmed ? user : reclaim(app, user);
};

/** For someone who has just spent a code or link that was mailed to `email`. */
export const signInAsOwnerOf = (app, email) =>
    inTransaction(app, async app => startSignIn(app, await ownerOf(app, email)));

export const resetPassword = async (app, { email, password }) => {
    const passwordHash = await hashPassword(password);
    return inTransaction(app, async app => {
        const { id } = await ownerOf(app, email);
        await endSignIns(app, eq(signIns.userId, id));
        return startSignIn(app, await updateUser(app.db, id, { passwordHash }));
    });
};

/** Ends every sign-in but the one that asks. */
export const changePassword = async (app, user, signInId, { currentPassword = '', password }) => {
    if (user.passwordHash && !(await isHerPassword(app, user, currentPassword))) {
        throw invalid({ currentPassword: 'That is not your current password.' });
    }
    const passwordHash = await hashPassword(password);
    await inTransaction(app, async app => {
        await updateUser(app.db, user.id, { passwordHash });
        // A reset may have ended this sign-in while the password was being hashed.
        if ((await app.db.$count(signIns, eq(signIns.id, signInId))) === 0) {
            throw signedOut();
        }
        await endSignIns(app, and(eq(signIns.userId, user.id), ne(signIns.id, signInId)));
    });
    return { ...user, passwordHash };
};
