import { randomInt } from 'node:crypto';

import { dayIn } from '@damson/domain/dates';
import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';

import { inTransaction } from '../db/inTransaction.js';
import { users } from '../db/schema/accounts.js';
import { plans } from '../db/schema/library.js';
import { assignments } from '../db/schema/schedule.js';
import { forbidden, invalid } from '../refusals.js';
import { endActiveAssignment } from './assignments.js';
import { limitGuesses } from './attempts.js';
import { keepUsedExercises } from './clientExercises.js';
import { lockUser, updateUser } from './profiles.js';

const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const newInviteCode = () => Array.from({ length: 8 }, () => READABLE[randomInt(READABLE.length)]).join('');

const storeInviteCode = async (app, coach, inviteCode) =>
    (await updateUser(app, coach.id, { inviteCode })).inviteCode;

export const inviteCodeOf = async (app, coach) =>
    coach.inviteCode ?? storeInviteCode(app, coach, sql`coalesce(${users.inviteCode}, ${newInviteCode()})`);

export const renewInviteCode = (app, coach) => storeInviteCode(app, coach, newInviteCode());

const announceLink = ({ events }, clientId, coachId) =>
    events.emit('recordsChanged', { clientId, coachId, resource: 'profile' });

/** The client's side of each link that a user has: herself, or everyone she coaches. */
export const linkedClients = ({ db }, { id }) =>
    db
        .select()
        .from(users)
        .where(or(eq(users.coachId, id), and(eq(users.id, id), isNotNull(users.coachId))))
        .for('no key update');

/** Ends the link alone, and leaves her plan as it is. */
export const cutLink = async (app, client) => {
    await keepUsedExercises(app, client.id);
    const alone = await updateUser(app, client.id, { coachId: null, joinedCoachAt: null });
    announceLink(app, client.id, client.coachId);
    return alone;
};

const endPlan = (app, client) => endActiveAssignment(app, client.id, dayIn(client.timeZone, app.now()));

/** Her plan ends with the link, since nobody could adjust it and its videos are the coach's. Her history stays. */
export const endCoachLink = (app, { id, coachId }) =>
    inTransaction(app, async within => {
        const client = await lockUser(within, id);
        if (!coachId || client.coachId !== coachId) {
            return client;
        }
        // In this order, so that she keeps the exercises of a workout that she may be doing without signal.
        const alone = await cutLink(within, client);
        await endPlan(within, client);
        return alone;
    });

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

    return inTransaction(app, async within => {
        // Locked, so that the coach cannot be deleted between being found and being joined.
        const [coach] = await within.db.select().from(users).where(hasCode).for('share');
        if (!coach) {
            throw unknownCode();
        }
        const client = await lockUser(within, id);
        if (client.coachId === coach.id) {
            return client;
        }
        if (client.coachId) {
            await cutLink(within, client);
        }
        if (!(await followsPlanOf(within, client, coach))) {
            await endPlan(within, client);
        }
        announceLink(within, id, coach.id);
        return updateUser(within, id, { coachId: coach.id, joinedCoachAt: app.now().toISOString() });
    });
};
