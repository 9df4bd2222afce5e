import { z } from 'zod';

import { parseWhole, roundTo } from '../numbers.js';
import { problem } from '../problems.js';
import { fromMetric, toMetric } from '../units.js';
import { birthYearIn, HEIGHT } from './accounts.js';
import { typedNumberIn } from './numbers.js';

// A form holds a height as `{ cm, feet, inches }`, all text, and her units decide which of them count.

const FOOT = 12;

const inInches = cm => fromMetric(cm, 'length', 'imperial');

const inFeetAndInches = total => ({ feet: Math.floor(total / FOOT), inches: roundTo(total % FOOT, 2) });

/** Two decimals keep what she typed, such as 5.25 in; a converted height gets one. */
const asTyped = value => roundTo(value, Math.abs(value - roundTo(value, 2)) < 1e-9 ? 2 : 1);

export const heightAsText = heightCm => {
    if (heightCm == null) {
        return { cm: '', feet: '', inches: '' };
    }
    const { feet, inches } = inFeetAndInches(asTyped(inInches(heightCm)));
    return { cm: String(asTyped(heightCm)), feet: String(feet), inches: String(inches) };
};

const shortest = inFeetAndInches(Math.ceil(inInches(HEIGHT.min)));
const tallest = inFeetAndInches(Math.floor(inInches(HEIGHT.max)));

const outOfRange = problem(
    'height',
    'Enter a height from {{minFeet}} ft {{minInches}} in to {{maxFeet}} ft {{maxInches}} in.',
    {
        minFeet: shortest.feet,
        minInches: shortest.inches,
        maxFeet: tallest.feet,
        maxInches: tallest.inches,
    },
);

const toCm = ({ feet, inches }) => toMetric(feet * FOOT + (inches ?? 0), 'length', 'imperial');

const TYPED_HEIGHT = {
    metric: z.object({ cm: typedNumberIn(HEIGHT) }).transform(({ cm }) => cm),
    imperial: z
        .object({
            feet: typedNumberIn({ min: shortest.feet, max: tallest.feet, whole: true }),
            inches: typedNumberIn({ min: 0, max: 11.99 }, { optional: true }),
        })
        .transform(toCm)
        .refine(cm => cm >= HEIGHT.min && cm <= HEIGHT.max, { path: ['feet'], error: outOfRange }),
};

/** From a form's height to centimetres. */
export const typedHeightIn = units => TYPED_HEIGHT[units];

export const typedBirthYearIn = thisYear => z.string().transform(parseWhole).pipe(birthYearIn(thisYear));
