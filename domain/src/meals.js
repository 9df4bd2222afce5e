import { addDays } from './dates.js';
import { groupBy, sortBy, sumBy } from './lists.js';
import { MACROS, NUTRIENTS } from './schemas/nutrition.js';

export const MAX_RECENT_MEALS = 1000;

const USUAL_TIMES = { breakfast: '08:00', lunch: '13:00', dinner: '19:00', snack: '16:00' };

const SLOT_ENDS = [
    ['04:00', 'snack'],
    ['11:00', 'breakfast'],
    ['15:00', 'lunch'],
    ['17:00', 'snack'],
    ['21:30', 'dinner'],
    ['24:00', 'snack'],
];

/** Her phone always holds the meals from this day on: three weeks of them. */
export const firstRecentDay = today => addDays(today, -20);

export const slotAt = time => SLOT_ENDS.find(([end]) => time < end)[1];

/** Those of breakfast, lunch and dinner whose hours have not passed. */
export const mainSlotsFrom = time =>
    SLOT_ENDS.filter(([end, slot]) => time < end && slot !== 'snack').map(([, slot]) => slot);

/** The time to offer: the present for what she is eating now, else when that meal is usually eaten. */
export const likelyTime = ({ date, slot }, now, earlierMeal) =>
    date === now.date && [slotAt(now.time), 'snack'].includes(slot)
        ? now.time
        : (earlierMeal?.slot === slot && earlierMeal.time) || USUAL_TIMES[slot];

export const inEatenOrder = meals =>
    sortBy(
        meals,
        meal => meal.date,
        meal => meal.time ?? USUAL_TIMES[meal.slot],
        meal => meal.id,
    );

export const isBlank = amount => amount === null || amount === undefined;

/** A macro that every meal leaves blank stays blank. `incomplete` counts the meals with a blank. */
export const totalsOf = meals => {
    const totalOf = nutrient =>
        meals.length > 0 && meals.every(meal => isBlank(meal[nutrient]))
            ? null
            : sumBy(meals, meal => meal[nutrient] ?? 0);

    return {
        ...Object.fromEntries(NUTRIENTS.map(nutrient => [nutrient, totalOf(nutrient)])),
        incomplete: meals.filter(meal => MACROS.some(macro => isBlank(meal[macro]))).length,
    };
};

/** The same food at another `{ date, slot }`. The note and photo belong to the first time. */
export const repeatOf = (meal, place, now) => ({
    ...place,
    ...Object.fromEntries(NUTRIENTS.map(nutrient => [nutrient, meal[nutrient] ?? null])),
    name: meal.name,
    time: likelyTime(place, now, meal),
});

/** Each meal once, as she last had it: those she has most often in this slot first, then the latest. */
export const usualMeals = (meals, slot) => {
    const byName = groupBy(inEatenOrder(meals).reverse(), meal => meal.name.toLowerCase());
    const inSlot = servings => servings.filter(meal => meal.slot === slot);

    return sortBy([...byName.values()], servings => -inSlot(servings).length).map(
        servings => inSlot(servings)[0] ?? servings[0],
    );
};
