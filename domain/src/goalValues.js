import { dailySteps, distinctWorkouts } from './activity.js';
import { addDays, mondayOf } from './dates.js';
import { sumBy } from './lists.js';
import { oneADay } from './measurements.js';

// A gauge tells where a goal's metric stands: `valueOn(day)` is a number or null, and `currentDay` is the
// day that gives the current value.

const STEP_DAYS = 7;
const STEP_LOOKBACK = 14;

const LOOKING_BACK = { workouts_per_week: mondayOf, steps: day => addDays(day, -STEP_LOOKBACK) };

/** The first day whose records bear on a metric's value on `day`. */
export const firstDayBehind = (metric, day) => LOOKING_BACK[metric]?.(day) ?? day;

const readingGauge = ({ metric }, { readings }, today) => {
    const daily = oneADay(readings.filter(reading => reading.site === metric));
    const values = new Map(daily.map(reading => [reading.date, reading.value]));
    return { currentDay: daily.at(-1)?.date ?? today, valueOn: day => values.get(day) ?? null };
};

const workoutGauge = ({ metric }, { logs }, today) => {
    const workouts = distinctWorkouts(logs);
    const valueOn = day => {
        const from = firstDayBehind(metric, day);
        return workouts.filter(({ date }) => date >= from && date <= day).length;
    };
    return { currentDay: today, valueOn };
};

const stepGauge = ({ metric }, { stats }, today) => {
    const days = dailySteps(stats);
    const valueOn = day => {
        const from = firstDayBehind(metric, day);
        const counted = days.filter(({ date }) => date >= from && date < day).slice(-STEP_DAYS);
        return counted.length > 0 ? sumBy(counted, stat => stat.steps) / counted.length : null;
    };
    return { currentDay: today, valueOn };
};

const typedGauge = (goal, records, today) => {
    const currentDay = goal.achievedOn ?? today;
    return { currentDay, valueOn: day => (day === currentDay ? (goal.currentValue ?? null) : null) };
};

const GAUGES = {
    weight: readingGauge,
    waist: readingGauge,
    workouts_per_week: workoutGauge,
    steps: stepGauge,
    custom: typedGauge,
};

/** `records` are her `{ readings, logs, stats }`. */
export const gaugeOf = (goal, records, today) => GAUGES[goal.metric](goal, records, today);

export const currentValueOf = (metric, records, today) => {
    const { currentDay, valueOn } = gaugeOf({ metric }, records, today);
    return valueOn(currentDay);
};
