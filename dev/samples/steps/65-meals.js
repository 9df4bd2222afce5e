import { randomUUID } from 'node:crypto';

import { timeIn } from '@damson/domain/dates';
import { nutrientsOf } from '@damson/domain/foods';

import foods from '../../../mobile/src/foods/foods.json' with { type: 'json' };
import { drawPlate } from '../drawPlate.js';

const dish = (name, counts) => ({
    name,
    ...nutrientsOf(
        Object.entries(counts).map(([foodName, count]) => {
            const food = foods.find(candidate => candidate.name === foodName);
            return { food, portion: food.portions[0], count };
        }),
    ),
});

const SALMON = dish('Salmon with lentils', { Salmon: 1, Lentils: 1, Spinach: 2 });

const MENU = {
    breakfast: {
        time: '07:40',
        dishes: [
            dish('Greek yogurt, oats, berries', { 'Full-fat Greek yogurt': 1, Oats: 1, Blueberries: 1 }),
            dish('Scrambled eggs on toast', { 'Scrambled eggs': 2, 'Wholemeal bread': 2 }),
            dish('Porridge with banana', { 'Porridge with milk': 1, Banana: 1 }),
        ],
    },
    lunch: {
        time: '12:45',
        dishes: [
            dish('Chicken and quinoa salad', { 'Chicken breast': 1, Quinoa: 1, Avocado: 1 }),
            dish('Lentil soup and sourdough', { 'Lentil soup': 1, Sourdough: 2, Butter: 1 }),
            dish('Jacket potato with tuna', { 'Jacket potato': 1, 'Tinned tuna': 1, Mayonnaise: 1 }),
            dish('Chickpea and feta salad', { Chickpeas: 2, Feta: 1, Tomato: 1, 'Olive oil': 1 }),
        ],
    },
    snack: {
        time: '16:10',
        dishes: [
            dish('Apple and almonds', { Apple: 1, Almonds: 1 }),
            dish('Latte and shortbread', { Latte: 1, Shortbread: 1 }),
        ],
    },
    dinner: {
        time: '19:15',
        dishes: [
            dish('Chicken curry and rice', { 'Chicken curry': 1.5, 'White rice': 1 }),
            SALMON,
            dish('Spaghetti bolognese', { 'Spaghetti bolognese': 1, Parmesan: 2 }),
            dish('Steak, chips and red wine', { 'Sirloin steak': 1, Chips: 2, 'Red wine': 1 }),
            dish('Cod, new potatoes and peas', { Cod: 1, 'Boiled potatoes': 3, Peas: 1, Butter: 1 }),
        ],
    },
};

// Each target is keyed by how many days ago it was set.
const DIARIES = {
    helen: {
        days: 18,
        targets: {
            90: { kcal: 1650, proteinG: 100, carbsG: 189, fatG: 55 },
            10: { kcal: 1750, proteinG: 110, carbsG: 185, fatG: 63 },
        },
    },
    amara: { days: 7, targets: { 55: { kcal: 2000, proteinG: 120, carbsG: 230, fatG: 67 } } },
    priya: { days: 7, targets: { 70: { kcal: 1700, proteinG: 90, carbsG: 207, fatG: 57 } } },
    carol: { days: 4, targets: { 25: { kcal: 1850, proteinG: 100, carbsG: 223, fatG: 62 } } },
    ruth: { days: 3, quietDays: 12, targets: { 40: { kcal: 1550, proteinG: 105, carbsG: 166, fatG: 52 } } },
};

export default async ({ app, coach, clients, timeZone, daysAgo }) => {
    const timeNow = timeIn(timeZone, app.now());
    const { path: photoPath } = await clients.helen.upload('meal', await drawPlate());
    const showpiece = { photoPath, note: 'Twenty minutes, and everyone ate it. Not hungry afterwards.' };

    for (const [offset, [name, { days, quietDays = 0 }]] of Object.entries(DIARIES).entries()) {
        const client = clients[name];
        for (let age = quietDays; age < quietDays + days; age++) {
            const eaten = Object.entries(MENU).filter(
                ([slot, { time }]) => age > 0 || slot === 'breakfast' || time < timeNow,
            );
            await Promise.all(
                eaten.map(([slot, { time, dishes }]) => {
                    const meal = dishes[(age + offset) % dishes.length];
                    return client.put(`${client.path}/meals/${randomUUID()}`, {
                        ...meal,
                        ...(name === 'helen' && age === 1 && meal === SALMON && showpiece),
                        date: daysAgo(age),
                        slot,
                        time,
                    });
                }),
            );
        }
    }

    for (const [name, { targets }] of Object.entries(DIARIES)) {
        for (const [age, target] of Object.entries(targets)) {
            await coach.put(`${clients[name].path}/nutrition-targets/${randomUUID()}`, {
                ...target,
                startDate: daysAgo(Number(age)),
            });
        }
    }
};
