import { randomInt } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { users } from '../db/schema/accounts.js';
import { forbidden, invalid } from '../refusals.js';
import { updateUser } from './profiles.js';

const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const renewInviteCode = async (app, coachId) => {
    const inviteCode = Array.from({ length: 8 }, () => READABLE[randomInt(READABLE.length)]).join('');
    await updateUser(app, coachId, { inviteCode });
    return inviteCode;
};

const announceLink = ({ events }, clientId, coachId) =>
    events.emit('recordsChanged', { clientId, coachId, resource: 'profile' });

export const endCoachLink = async (app, client) => {
    const alone = await updateUser(app, client.id, { coachId: null, joinedCoachAt: null });
    announceLink(app, client.id, client.coachId);
    return alone;
};

export const joinCoach = async (app, client, code) => {
    if (client.role !== 'client') {
        throw forbidden('Only someone who is training can join a coach.');
    }
    const [coach] = await app.db.select().from(users).where(eq(users.inviteCode, code));
    if (!coach) {
        throw invalid({ code: 'No coach has this code. Check it with her.' });
    }
    const joined = await updateUser(app, client.id, {
        coachId: coach.id,
        joinedCoachAt: app.now().toISOString(),
    });
    announceLink(app, client.id, coach.id);
    return joined;
};
