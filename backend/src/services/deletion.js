import { eq, inArray } from 'drizzle-orm';

import { attempts, mailedCodes, signIns } from '../db/schema/accounts.js';
import { updateUser } from '../db/users.js';
import { endCoachLink, lockLinkedClients } from './coachLinks.js';
import { endSignIns } from './signIns.js';

/** Puts all of hers out of everyone's reach, and frees her address. The job `eraseDeletedAccounts` does the rest. */
export const closeAccount = async (app, user) => {
    const { id, email } = user;
    for (const client of await lockLinkedClients(app, user)) {
        await endCoachLink(app, client);
    }
    await endSignIns(app, eq(signIns.userId, id));
    await app.db.delete(mailedCodes).where(eq(mailedCodes.email, email));
    await app.db.delete(attempts).where(inArray(attempts.subject, [id, email]));
    await updateUser(app.db, id, {
        email: id,
        passwordHash: null,
        inviteCode: null,
        pushToken: null,
        deletedAt: app.now().toISOString(),
    });
};
