import { z } from 'zod';

import { id, mediaPath, note, oneOf, title } from './fields.js';

export const EXERCISE_TYPES = ['reps', 'time'];
export const LOAD_KINDS = ['single', 'per_dumbbell', 'bodyweight'];

export const exerciseInput = z.object({
    name: title,
    type: oneOf(EXERCISE_TYPES),
    cues: note.optional(),
    videoPath: mediaPath.nullish(),
    loadKind: oneOf(LOAD_KINDS).optional(),
    easierId: id.nullish(),
    archived: z.boolean().optional(),
});

export const exerciseRecord = exerciseInput.extend({
    id,
    coachId: id.nullable(),
    demonstration: z.string().nullable(),
    deletable: z.boolean(),
});
