import { z } from 'zod';

import { ACTIVITY_KINDS, REASONS } from '../roster.js';
import { clientProfile } from './accounts.js';
import { day, id, note, oneOf, title } from './fields.js';
import { assignmentRecord } from './schedule.js';

export const rosterEntry = clientProfile.extend({
    joinedOn: day,
    lastActivity: z.object({ kind: oneOf(ACTIVITY_KINDS), date: day }).nullable(),
    week: z.object({ due: z.int(), done: z.int(), missed: z.int() }),
    plan: assignmentRecord.pick({ title: true, status: true, endDate: true }).nullable(),
    unseenPain: z.object({ logId: id, date: day, title: title.nullable(), note: note.nullable() }).nullable(),
    reasons: z.array(oneOf(REASONS)),
});
