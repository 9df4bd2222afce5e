import fc from 'fast-check';

import { withServings } from '../src/foods.js';
import { suggestFood } from '../src/foodSuggestion.js';
import { likelyTime, totalsOf, usualMeals } from '../src/meals.js';
import { energyOf, suggestTarget, targetOn } from '../src/nutritionTargets.js';
import { dailyMean, sevenDaysTo } from '../src/nutritionWeek.js';
import { MACROS, MEAL_SLOTS, mealForm, NUTRIENTS, targetInput } from '../src/schemas/nutrition.js';

const TODAY = '2027-01-11';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 65, numRuns: 500 });
const between = (min, max) => fc.integer({ min, max });

const anyName = fc.constantFrom('Soup', 'Salad', 'Eggs');

const anyMeal = fc.record({
    name: anyName,
    slot: fc.constantFrom(...MEAL_SLOTS),
    kcal: between(0, 900),
    ...Object.fromEntries(MACROS.map(macro => [macro, fc.option(between(0, 60), { freq: 3 })])),
});

describe('Meal Entry', () => {
    const typed = {
        date: TODAY,
        slot: 'lunch',
        name: 'Soup',
        time: null,
        note: '',
        proteinG: '12,5',
        carbsG: ' ',
        fatG: '0',
    };

    test.each(['1,200', '1.200', '1 200', ' 1200 '])(
        'reads %j as 1200 calories, and a blank macro as blank',
        kcal => {
            expect(mealForm.parse({ ...typed, kcal })).toMatchObject({
                kcal: 1200,
                proteinG: 12.5,
                carbsG: null,
                fatG: 0,
            });
        },
    );

    test.each(['12abc', '1e3', '-5', '', '8.5', '6000'])(
        'refuses %j as calories, beside that field alone',
        kcal => {
            expect(mealForm.safeParse({ ...typed, kcal }).error.issues).toMatchObject([
                { path: ['kcal'], message: 'Enter a whole number from 0 to 5,000.' },
            ]);
        },
    );

    test('offers the present time for the meal of the hour, and the usual time for any other', () => {
        const now = { date: TODAY, time: '21:00' };
        const timeOf = (slot, earlier) => likelyTime({ date: TODAY, slot }, now, earlier);

        expect([
            timeOf('dinner'),
            timeOf('breakfast'),
            timeOf('breakfast', { slot: 'breakfast', time: '07:30' }),
        ]).toEqual(['21:00', '08:00', '07:30']);
    });

    test('offers each recent meal once, her most frequent of that slot first', () => {
        const meals = [
            ['01', 'breakfast', 'porridge', 300],
            ['02', 'breakfast', 'Porridge', 340],
            ['03', 'breakfast', 'Eggs', 200],
            ['04', 'lunch', 'Soup', 250],
            ['05', 'dinner', 'Curry', 600],
        ].map(([id, slot, name, kcal]) => ({ id, date: `2027-01-${id}`, slot, name, kcal }));

        expect(usualMeals(meals, 'breakfast').map(meal => meal.kcal)).toEqual([340, 200, 600, 250]);
    });

    test('adds a food to what she typed, and takes it away again', () => {
        const food = { name: 'Egg', per100g: { kcal: 150, proteinG: 12, carbsG: 1, fatG: 10 } };
        const eggs = [{ food, portion: { grams: 50 }, count: 2 }];
        const empty = { name: '', kcal: null, proteinG: null, carbsG: null, fatG: null };
        const toast = { name: 'Toast', kcal: 90, proteinG: 4, carbsG: null, fatG: 0 };

        expect(withServings(empty, [], eggs)).toEqual({ name: 'Egg', ...food.per100g });
        expect(withServings(toast, [], eggs)).toEqual({
            name: 'Toast',
            kcal: 240,
            proteinG: 16,
            carbsG: null,
            fatG: 10,
        });
        for (const meal of [empty, toast]) {
            expect(withServings(withServings(meal, [], eggs), eggs, [])).toEqual(meal);
        }
    });
});

test('a total is the sum of what was entered, and blank only when no meal gives it', () => {
    holds(fc.array(anyMeal, { minLength: 1 }), meals => {
        for (const nutrient of NUTRIENTS) {
            const entered = meals.map(meal => meal[nutrient]).filter(amount => amount !== null);
            expect(totalsOf(meals)[nutrient]).toBe(
                entered.length > 0 ? entered.reduce((a, b) => a + b) : null,
            );
        }
        expect(totalsOf(meals).incomplete).toBe(
            meals.filter(meal => Object.values(meal).includes(null)).length,
        );
    });
});

test('the mean of seven days leaves out unlogged days, blanks and an unfinished today', () => {
    const meals = [
        { date: '2027-01-04', kcal: 5000, proteinG: 500 },
        { date: '2027-01-05', kcal: 1600, proteinG: 100 },
        { date: '2027-01-09', kcal: 1800, proteinG: null },
        { date: TODAY, kcal: 300, proteinG: 20 },
    ];
    const days = sevenDaysTo(TODAY, meals, []);

    expect(dailyMean(days, 'kcal', TODAY)).toEqual({ mean: 1700, count: 2 });
    expect(dailyMean(days, 'proteinG', TODAY)).toEqual({ mean: 100, count: 1 });
});

test('of two targets from one day the later applies, also before it is sent', () => {
    const stored = { startDate: TODAY, createdAt: `${TODAY}T08:00:00.000Z` };
    const unsent = { startDate: TODAY };

    expect(targetOn([unsent, stored], TODAY)).toBe(unsent);
});

describe('the suggested target', () => {
    test('of a woman of 53, 166 cm and 70 kg is 1,803 kcal, or 1,533 for fat loss', () => {
        const woman = { weightKg: 70, heightCm: 166, age: 53 };

        expect(suggestTarget({ ...woman, goal: 'tone' })).toEqual({
            kcal: 1803,
            proteinG: 98,
            carbsG: 218,
            fatG: 60,
        });
        expect(suggestTarget({ ...woman, goal: 'fat_loss' }).kcal).toBe(1533);
    });

    test('can be saved, is never under 1,200 kcal, and has macros that add up to it', () => {
        const goal = fc.constantFrom('fat_loss', 'muscle', 'tone');
        holds(
            fc.record({
                weightKg: between(35, 300),
                heightCm: between(120, 210),
                age: between(18, 100),
                goal,
            }),
            woman => {
                const target = targetInput.parse(suggestTarget(woman));

                expect(target.kcal).toBeGreaterThanOrEqual(1200);
                expect(Math.abs(energyOf(target) - target.kcal)).toBeLessThanOrEqual(2);
                expect((target.fatG * 9) / target.kcal).toBeCloseTo(0.3, 2);
                expect(target.proteinG / woman.weightKg).toBeCloseTo(1.4, 1);
            },
        );
    });
});

describe('the food suggestion', () => {
    const target = { kcal: 1750, proteinG: 110 };

    test('names only what fits her calories, for a meal that she has not had, with a vegetarian choice', () => {
        const anyIdea = fc.record({
            name: anyName,
            slots: fc.subarray(MEAL_SLOTS, { minLength: 1 }),
            kcal: between(100, 700),
            proteinG: between(5, 55),
            isVegetarian: fc.boolean(),
        });
        const day = fc.record({
            meals: fc.array(anyMeal, { maxLength: 4 }),
            time: fc.constantFrom('00:30', '07:00', '12:00', '16:00', '19:00', '23:59'),
            ideas: fc.array(anyIdea, { minLength: 5 }),
        });
        let suggestions = 0;

        holds(day, ({ meals, time, ideas }) => {
            const eaten = totalsOf(meals);
            const fitting = slot =>
                ideas.filter(idea => idea.slots.includes(slot) && eaten.kcal + idea.kcal <= target.kcal);
            const suggestion = suggestFood({ meals, target, time, ideas });
            if (!suggestion) {
                expect(eaten.proteinG > target.proteinG - 5 || fitting('snack').length === 0).toBe(true);
                return;
            }
            suggestions += 1;
            const hasVegetarian = list => list.some(idea => idea.isVegetarian);

            expect(suggestion.left).toBe(target[suggestion.nutrient] - eaten[suggestion.nutrient]);
            expect(suggestion.left).toBeGreaterThan(0);
            expect(fitting(suggestion.slot)).toEqual(expect.arrayContaining(suggestion.ideas));
            expect(hasVegetarian(suggestion.ideas)).toBe(hasVegetarian(fitting(suggestion.slot)));
            expect(meals.map(meal => meal.slot).filter(slot => slot !== 'snack')).not.toContain(
                suggestion.slot,
            );
        });
        expect(suggestions).toBeGreaterThan(250);
    });

    test('spreads her protein over the meals to come, and covers it with a last one that is no repeat', () => {
        const ideas = [20, 38, 60].map(proteinG => ({
            name: `Dish ${proteinG}`,
            slots: MEAL_SLOTS,
            kcal: 400,
            proteinG,
        }));
        const lunch = { slot: 'lunch', kcal: 600, proteinG: 55 };
        const best = (time, meals) => {
            const suggestion = suggestFood({ meals, target, time, ideas });
            return [suggestion.slot, suggestion.ideas[0].proteinG];
        };

        expect(best('07:00', [])).toEqual(['breakfast', 38]);
        expect(best('18:00', [{ ...lunch, name: 'Soup' }])).toEqual(['dinner', 60]);
        expect(best('18:00', [{ ...lunch, name: 'dish 60' }])).toEqual(['dinner', 38]);
    });
});
