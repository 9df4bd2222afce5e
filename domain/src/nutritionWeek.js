import { addDays, eachDay } from './dates.js';
import { groupBy, sumBy } from './lists.js';
import { totalsOf } from './meals.js';
import { targetOn } from './nutritionTargets.js';

/** The seven days that end on `lastDay`, each `{ date, meals, totals, target }`. */
export const sevenDaysTo = (lastDay, meals, targets) => {
    const byDate = groupBy(meals, meal => meal.date);

    return eachDay(addDays(lastDay, -6), lastDay).map(date => {
        const eaten = byDate.get(date) ?? [];
        return { date, meals: eaten, totals: totalsOf(eaten), target: targetOn(targets, date) };
    });
};

/** Null on a day with no figure for it: a day that she did not log is not a day that she did not eat. */
export const amountOn = (day, nutrient) => (day.meals.length > 0 ? day.totals[nutrient] : null);

/** The mean of the logged days, and their `count`. Today is unfinished, so it counts only when it is alone. */
export const dailyMean = (days, nutrient, today) => {
    const logged = days.filter(day => amountOn(day, nutrient) !== null);
    const counted = logged.length > 1 ? logged.filter(day => day.date !== today) : logged;
    const count = counted.length;

    return { count, mean: count > 0 ? sumBy(counted, day => day.totals[nutrient]) / count : null };
};
