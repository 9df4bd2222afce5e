import { z } from 'zod';

import { id, instant, oneOf } from './fields.js';

const BADGE_KINDS = ['first_workout', 'personal_best', 'streak_7', 'streak_30', 'streak_100'];

export const badgeKind = oneOf(BADGE_KINDS);

export const badgeRecord = z.object({
    id,
    clientId: id,
    kind: badgeKind,
    refId: id.nullable(),
    detail: z.looseObject({}),
    earnedAt: instant,
});
