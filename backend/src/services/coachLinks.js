import { dayIn } from '@damson/domain/dates';
import { and, eq, isNotNull, ne, or } from 'drizzle-orm';

import { inTransaction } from '../db/inTransaction.js';
import { users } from '../db/schema/accounts.js';
import { plans } from '../db/schema/library.js';
import { assignments } from '../db/schema/schedule.js';
import { lockUser, updateUser } from '../db/users.js';
import { forbidden, invalid } from '../refusals.js';
import { endPlansFrom } from './assignments.js';
import { limitGuesses } from './attempts.js';

const announceLink = ({ events }, clientId, coachId) =>
    events.emit('recordsChanged', { clientId, coachId, resource: 'profile' });

/** The client's side of each link that a user has: herself, or everyone she coaches. */
export const lockLinkedClients = ({ db }, { id }) =>
    db
        .select()
        .from(users)
        .where(or(eq(users.coachId, id), and(eq(users.id, id), isNotNull(users.coachId))))
        .for('no key update');

/** Ends the link alone, and leaves her plan as it is. */
export const cutLink = async (app, client) => {
    const alone = await updateUser(app.db, client.id, { coachId: null, joinedCoachAt: null });
    announceLink(app, client.id, client.coachId);
    return alone;
};

const endPlan = ({ db, now }, client) => endPlansFrom(db, client.id, dayIn(client.timeZone, now()));

/** Her plan ends with the link, since nobody could adjust it and its videos are the coach's. Her history stays. */
export const endCoachLink = async (app, client) => {
    if (!client.coachId) {
        return client;
    }
    await endPlan(app, client);
    return cutLink(app, client);
};

const followsPlanOf = async ({ db }, client, coach) => {
    const followed = await db
        .select({ id: assignments.id })
        .from(assignments)
        .innerJoin(plans, eq(plans.id, assignments.planId))
        .where(
            and(
                eq(assignments.clientId, client.id),
                ne(assignments.status, 'done'),
                eq(plans.coachId, coach.id),
            ),
        );
    return followed.length > 0;
};

const unknownCode = () => invalid({ code: 'No coach has this code. Check it with her.' });

export const joinCoach = async (app, { id, role }, code) => {
    if (role !== 'client') {
        throw forbidden('Only someone who is training can join a coach.');
    }
    const hasCode = eq(users.inviteCode, code);
    if (!(await limitGuesses(app, 'invite', id, () => app.db.$count(users, hasCode)))) {
        throw unknownCode();
    }

    return inTransaction(app, async app => {
        // Locked, so that the coach cannot be deleted between being found and being joined.
        const [coach] = await app.db.select().from(users).where(hasCode).for('share');
        if (!coach) {
            throw unknownCode();
        }
        const client = await lockUser(app.db, id);
        if (client.coachId === coach.id) {
            return client;
        }
        if (client.coachId) {
            await cutLink(app, client);
        }
        if (!(await followsPlanOf(app, client, coach))) {
            await endPlan(app, client);
        }
        announceLink(app, id, coach.id);
        return updateUser(app.db, id, { coachId: coach.id, joinedCoachAt: app.now().toISOString() });
    });
};
