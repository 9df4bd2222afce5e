import { z } from 'zod';

import { day, id, instant, mediaPath, note, oneOf, origin, timeOfDay, title } from './fields.js';
import { numberIn, typedNumberIn } from './numbers.js';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'];

export const MACROS = ['proteinG', 'carbsG', 'fatG'];

export const NUTRIENTS = ['kcal', ...MACROS];

const MEAL_KCAL = { min: 0, max: 5000, whole: true };
const MEAL_MACRO = { min: 0, max: 500 };
const TARGET_KCAL = { min: 500, max: 10_000, whole: true };
const TARGET_MACRO = { min: 0, max: 1000 };

const eachMacro = schema => Object.fromEntries(MACROS.map(macro => [macro, schema]));

const essentials = z.object({ date: day, slot: oneOf(MEAL_SLOTS), name: title });

export const mealInput = essentials.extend({
    kcal: numberIn(MEAL_KCAL),
    // Null is a macro that she left blank, which is not the same as none.
    ...eachMacro(numberIn(MEAL_MACRO).nullish()),
    time: timeOfDay.nullish(),
    note: note.nullish(),
    photoPath: mediaPath.nullish(),
    ...origin.partial().shape,
});

export const mealRecord = mealInput.required().extend({ id, clientId: id });

export const mealForm = essentials.extend({
    kcal: typedNumberIn(MEAL_KCAL),
    ...eachMacro(typedNumberIn(MEAL_MACRO, { optional: true })),
    time: timeOfDay.nullable(),
    note: note.transform(text => text || null),
});

export const targetInput = z.object({
    kcal: numberIn(TARGET_KCAL),
    ...eachMacro(numberIn(TARGET_MACRO)),
    startDate: day.optional(),
});

export const targetRecord = targetInput.required().extend({ id, clientId: id, createdAt: instant });

export const targetForm = z.object({
    kcal: typedNumberIn(TARGET_KCAL),
    ...eachMacro(typedNumberIn(TARGET_MACRO)),
});
