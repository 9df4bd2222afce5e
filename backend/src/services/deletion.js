import { eq, inArray } from 'drizzle-orm';

import { inTransaction } from '../db/inTransaction.js';
import { attempts, mailedCodes, signIns, users } from '../db/schema/accounts.js';
import { endCoachLink, linkedClients } from './coachLinks.js';
import { lockUser } from './profiles.js';
import { endSignIns } from './signIns.js';

/** Puts all of hers out of everyone's reach, and frees her address. The job `eraseDeletedAccounts` does the rest. */
export const closeAccount = (app, id) =>
    inTransaction(app, async within => {
        const { db } = within;
        const user = await lockUser(within, id);

        for (const client of await linkedClients(within, user)) {
            await endCoachLink(within, client);
        }
        await endSignIns(within, eq(signIns.userId, id));
        await db.delete(mailedCodes).where(eq(mailedCodes.email, user.email));
        await db.delete(attempts).where(inArray(attempts.subject, [id, user.email]));
        await db
            .update(users)
            .set({
                email: id,
                passwordHash: null,
                inviteCode: null,
                pushToken: null,
                deletedAt: app.now().toISOString(),
            })
            .where(eq(users.id, id));
    });
