import { searchByEachWord, searchByName } from '@damson/domain/foods';
import { energyOf } from '@damson/domain/nutritionTargets';
import { MEAL_SLOTS } from '@damson/domain/schemas/nutrition';

import { FOODS, MEAL_IDEAS } from '../src/foods';

test.each([
    ['zucchini', 'Courgette'],
    ['Courgettes ', 'Courgette'],
    ['eggplant', 'Aubergine'],
    ['shrimp', 'Prawns'],
    ['ground beef', 'Beef mince'],
    ['minced beef', 'Beef mince'],
    ['canned tuna', 'Tinned tuna'],
    ['greek yoghurt', 'Fat-free Greek yogurt'],
    ['eggs', 'Boiled egg'],
    ['tomatoes', 'Tomato'],
    ['chips', 'Chips'],
    ['potato chips', 'Crisps'],
    ['fries', 'Chips'],
    ["shepherd's pie", 'Shepherd’s pie'],
    ['whole wheat toast', 'Wholemeal bread'],
    ['chicken', 'Chicken breast'],
    ['tea', 'Black tea'],
    ['peas', 'Peas'],
    ['broc', 'Broccoli'],
])('a search for %j finds %s first', (search, name) => {
    expect(searchByName(FOODS, search)[0].name).toBe(name);
});

test('a dish that is not listed offers its ingredients', () => {
    const names = searchByEachWord(FOODS, '2 eggs on toast').map(food => food.name);

    expect(names).toEqual(expect.arrayContaining(['Scrambled eggs', 'Wholemeal bread']));
    expect(names.filter(name => !/egg|bread|dough/i.test(name))).toEqual([]);
});

test('every food has its own code and name, and a portion with a weight', () => {
    expect(new Set(FOODS.flatMap(food => [food.code, food.name])).size).toBe(2 * FOODS.length);
    expect(FOODS.filter(food => !(food.portions[0]?.grams > 0))).toEqual([]);
});

test('only alcohol has calories that its macros do not explain', () => {
    const unexplained = FOODS.filter(
        ({ per100g }) => Math.abs(energyOf(per100g) - per100g.kcal) > 10 + per100g.kcal / 10,
    );

    expect(unexplained.map(food => food.name)).toEqual(['Red wine', 'White wine', 'Beer', 'Gin and tonic']);
});

test.each(MEAL_SLOTS)('there are several vegetarian ideas for %s', slot => {
    expect(MEAL_IDEAS.filter(idea => idea.isVegetarian && idea.slots.includes(slot)).length).toBeGreaterThan(
        2,
    );
});
