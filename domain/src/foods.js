import { sortBy, sumBy } from './lists.js';
import { roundTo } from './numbers.js';
import { MAX_TITLE } from './schemas/fields.js';
import { NUTRIENTS } from './schemas/nutrition.js';
import { matchesSearch } from './text.js';

// A food is `{ code, name, also?, per100g, portions: [{ name, grams }] }`, where `also` holds its other
// names. A serving is `{ food, portion, count }`.

export const PORTION_COUNT = { min: 0, max: 50, aboveMin: true };
export const SERVING_GRAMS = { min: 1, max: 3000, whole: true };

const rounded = (amount, nutrient) => roundTo(amount, nutrient === 'kcal' ? 0 : 1);

const eachNutrient = amountOf => Object.fromEntries(NUTRIENTS.map(name => [name, amountOf(name)]));

const wordsOf = text =>
    text
        .toLowerCase()
        .split(/[\s,.-]+/)
        .filter(Boolean)
        .map(word => word.replace(/(..o)es$|(...)s$/, '$1$2'));

/** Of anything with a `name`. Whole words come before parts of words, and its own name before its others. */
export const searchByName = (items, search) => {
    const words = wordsOf(search);
    const namesOf = item => `${item.name} ${item.also ?? ''}`;
    const misses = (text, fits) => words.filter(word => !wordsOf(text).some(own => fits(own, word))).length;

    const found = items
        .filter(item => matchesSearch(namesOf(item), words.join(' ')))
        .map(item => ({
            item,
            inexact: misses(namesOf(item), (own, word) => own === word),
            outsideName: misses(item.name, (own, word) => own.startsWith(word)),
            length: wordsOf(item.name).length,
        }));

    return sortBy(
        found,
        match => match.inexact,
        match => match.outsideName,
        match => match.length,
    ).map(match => match.item);
};

const JOINING_WORDS = ['a', 'an', 'and', '&', 'in', 'of', 'on', 'the', 'with'];

/** For a dish that is not listed, such as "eggs on toast": the best few for each of its words. */
export const searchByEachWord = (items, search) => [
    ...new Set(
        wordsOf(search)
            .filter(word => !JOINING_WORDS.includes(word) && !/\d/.test(word))
            .flatMap(word => searchByName(items, word).slice(0, 4)),
    ),
];

export const gramsOf = ({ portion, count }) => portion.grams * count;

export const nutrientsOf = servings =>
    eachNutrient(nutrient =>
        rounded(
            sumBy(servings, serving => (serving.food.per100g[nutrient] * gramsOf(serving)) / 100),
            nutrient,
        ),
    );

const nameOf = servings =>
    [...new Set(servings.map(serving => serving.food.name))]
        .map((name, index) => (index === 0 ? name : name[0].toLowerCase() + name.slice(1)))
        .filter((_, index, names) => names.slice(0, index + 1).join(', ').length <= MAX_TITLE)
        .join(', ');

/**
 * A meal's name and figures once its servings have gone from `before` to `after`. What she typed stays:
 * her own name for it, her figures beneath the foods', and a macro that she left blank beside her calories.
 */
export const withServings = (meal, before, after) => {
    const [was, is] = [before, after].map(nutrientsOf);
    const own = eachNutrient(nutrient => Math.max((meal[nutrient] ?? 0) - was[nutrient], 0));

    return {
        name: ['', nameOf(before)].includes(meal.name.trim()) ? nameOf(after) : meal.name,
        ...eachNutrient(nutrient => {
            const isUnknown = own.kcal > 0 ? meal[nutrient] === null : after.length + own[nutrient] === 0;
            return isUnknown ? null : rounded(own[nutrient] + is[nutrient], nutrient);
        }),
    };
};
