import { eachDay } from './dates.js';
import { gaugeOf } from './goalValues.js';
import { clamp } from './numbers.js';

const fractionOf = ({ startValue, targetValue }, value) =>
    value == null ? 0 : (value - startValue) / (targetValue - startValue);

export const reaches = (goal, value) => fractionOf(goal, value) > 1 - 1e-9;

/** A whole percentage. Rounding never makes it 100. */
export const progressOf = (goal, value) =>
    reaches(goal, value) ? 100 : clamp(Math.round(fractionOf(goal, value) * 100), 0, 99);

/**
 * The goal with its `currentValue`, `progress`, `status` and `achievedOn` as they follow from `records`,
 * which are searched from the day `since`. It is achieved while any day since it was set reaches the target,
 * so a later lapse leaves it be and a correction takes it back. An achievement from before
 * `trustsBefore` stands without its records.
 */
export const reviewGoal = (goal, records, { today, since, trustsBefore = '' }) => {
    const { currentDay, valueOn } = gaugeOf(goal, records, today);
    const currentValue = valueOn(currentDay);
    const reviewed = { ...goal, currentValue, progress: progressOf(goal, currentValue) };
    if (goal.status === 'abandoned') {
        return reviewed;
    }

    const days = [
        goal.achievedOn,
        ...eachDay(goal.startDate > since ? goal.startDate : since, today),
        currentDay,
    ];
    const achievedOn =
        goal.achievedOn && goal.achievedOn < trustsBefore
            ? goal.achievedOn
            : days.find(day => day && reaches(goal, valueOn(day)));

    return achievedOn
        ? { ...reviewed, status: 'achieved', achievedOn, progress: 100 }
        : { ...reviewed, status: 'active', achievedOn: null };
};

/** What a goal forgets when it gets a new target or is taken up again. */
export const freshStart = today => ({ startDate: today, achievedOn: null, celebratedOn: null });

export const hasNewTarget = (before, after) =>
    before?.metric !== after.metric || before.targetValue !== after.targetValue;

/** A celebration set off by a mistyped reading does not use up that of the real one, on a later day. */
export const awaitsCelebration = ({ status, achievedOn, celebratedOn }) =>
    status === 'achieved' && (!celebratedOn || celebratedOn < achievedOn);

export const activeGoalFor = (goals, metric) =>
    goals.find(goal => goal.metric === metric && goal.status === 'active');

const WANTED_BY_MAIN_GOAL = {
    fat_loss: { weight: -1, body_fat: -1, waist: -1, hips: -1, chest: -1, arm: -1, thigh: -1 },
    muscle: { body_fat: -1, arm: 1, thigh: 1 },
    tone: { body_fat: -1, waist: -1, hips: -1 },
};

/** Whether a `change` at `site` moves toward her goal for it or, without one, toward her main goal. */
export const isTowardGoal = ({ goals, mainGoal }, site, change) => {
    const goal = activeGoalFor(goals, site);
    const wanted = goal ? goal.targetValue - goal.startValue : WANTED_BY_MAIN_GOAL[mainGoal]?.[site];
    return change * wanted > 0;
};
