import { randomInt } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { users } from '../db/schema/accounts.js';
import { updateUser } from '../db/users.js';

const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const newInviteCode = () => Array.from({ length: 8 }, () => READABLE[randomInt(READABLE.length)]).join('');

const storeInviteCode = async ({ db }, coach, inviteCode) =>
    (await updateUser(db, coach.id, { inviteCode })).inviteCode;

export const inviteCodeOf = async (app, coach) =>
    coach.inviteCode ?? storeInviteCode(app, coach, sql`coalesce(${users.inviteCode}, ${newInviteCode()})`);

export const renewInviteCode = (app, coach) => storeInviteCode(app, coach, newInviteCode());
