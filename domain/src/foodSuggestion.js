import { sortBy } from './lists.js';
import { isBlank, mainSlotsFrom, totalsOf } from './meals.js';

const CHOICES = 3;

// Less than this is within the error of any food diary.
const PROTEIN_WORTH_ADDING_G = 5;
const KCAL_WORTH_ADDING = 200;

// Falling short of the aim counts for more than passing it.
const distanceFrom = (aim, amount) => (amount < aim ? (aim - amount) * 4 : amount - aim);

const withVegetarianChoice = ranked => {
    const best = ranked.slice(0, CHOICES);
    const vegetarian = ranked.find(idea => idea.isVegetarian);
    return !vegetarian || best.includes(vegetarian) ? best : [...best.slice(0, -1), vegetarian];
};

/**
 * What to add to the rest of her day: the `nutrient` that is short (protein before calories), how much is
 * `left`, her next `slot`, and the `ideas` that fit her calories, best first. Null when there is nothing to add.
 */
export const suggestFood = ({ meals, target, time, ideas }) => {
    const eaten = totalsOf(meals);
    const leftOf = nutrient => Math.round(target[nutrient]) - Math.round(eaten[nutrient] ?? 0);
    const nutrient = leftOf('proteinG') >= PROTEIN_WORTH_ADDING_G ? 'proteinG' : 'kcal';
    if (nutrient === 'kcal' && leftOf('kcal') < KCAL_WORTH_ADDING) {
        return null;
    }

    const toCome = mainSlotsFrom(time).filter(slot => !meals.some(meal => meal.slot === slot));
    const fitting = slot => ideas.filter(idea => idea.slots.includes(slot) && idea.kcal <= leftOf('kcal'));
    const slot = [...toCome, 'snack'].find(next => fitting(next).length > 0);
    if (!slot) {
        return null;
    }

    const aim = leftOf(nutrient) / Math.max(toCome.length, 1);
    const hasHad = idea => meals.some(meal => meal.name.toLowerCase() === idea.name.toLowerCase());
    return {
        nutrient,
        left: leftOf(nutrient),
        isAtMost: meals.some(meal => isBlank(meal[nutrient])),
        slot,
        ideas: withVegetarianChoice(sortBy(fitting(slot), hasHad, idea => distanceFrom(aim, idea[nutrient]))),
    };
};
