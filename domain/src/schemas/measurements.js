import { z } from 'zod';

import { day, id, instant, oneOf, origin } from './fields.js';
import { numberIn } from './numbers.js';

const GIRTH = { min: 0, max: 500, aboveMin: true, quantity: 'length' };

export const SITE_RANGES = {
    weight: { min: 0, max: 500, aboveMin: true, quantity: 'mass' },
    waist: GIRTH,
    hips: GIRTH,
    chest: GIRTH,
    arm: GIRTH,
    thigh: GIRTH,
    body_fat: { min: 3, max: 70, quantity: 'percent' },
};

export const SITES = Object.keys(SITE_RANGES);

export const site = oneOf(SITES);

const provenance = origin.extend({ recordedAt: instant });

export const measurementInput = z.discriminatedUnion(
    'site',
    SITES.map(name =>
        provenance.partial().extend({ site: z.literal(name), date: day, value: numberIn(SITE_RANGES[name]) }),
    ),
);

export const measurementRecord = z.object({
    id,
    clientId: id,
    site,
    date: day,
    value: z.number(),
    ...provenance.shape,
});
