import { z } from 'zod';

import { ALIGNMENT_OFFSET, ALIGNMENT_SCALE, PHOTO_VIEWS } from '../photos.js';
import { day, id, instant, mediaPath, oneOf } from './fields.js';
import { numberIn } from './numbers.js';

const alignment = z.object({
    scale: numberIn(ALIGNMENT_SCALE),
    x: numberIn(ALIGNMENT_OFFSET),
    y: numberIn(ALIGNMENT_OFFSET),
});

export const photoChanges = z.object({ onlyMe: z.boolean(), alignment: alignment.nullable() }).partial();

export const photoInput = photoChanges.extend({ date: day, view: oneOf(PHOTO_VIEWS), path: mediaPath });

export const photoRecord = photoInput.required().extend({ id, clientId: id, createdAt: instant });
