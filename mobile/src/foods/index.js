import { nutrientsOf } from '@damson/domain/foods';

import foods from './foods.json';
import ideas from './ideas.json';

/** Figures and portion weights are from USDA's FNDDS 2021–2023, where `code` names the food. */
export const FOODS = foods;

const toServing = ({ code, count }) => {
    const food = foods.find(candidate => candidate.code === code);
    return { food, portion: food.portions[0], count };
};

export const MEAL_IDEAS = ideas.map(idea => {
    const servings = idea.servings.map(toServing);
    return { ...idea, servings, ...nutrientsOf(servings) };
});
