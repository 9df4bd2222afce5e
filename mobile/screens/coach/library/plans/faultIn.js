import { trimPlan } from '@damson/domain/plans';
import { planInput } from '@damson/domain/schemas/plans';
import { t } from 'i18next';

import { nameWeekday } from '../../../../src/i18n/dates';

/** The first thing that keeps a plan from being saved: a `message`, and its `week` if it is in a workout. */
const faultIn = draft => {
    const plan = trimPlan(draft);
    const issue = planInput.safeParse(plan).error?.issues[0];
    const workout = plan.workouts[issue?.path[1]];
    if (!workout) {
        return issue && { message: issue.message };
    }

    const { week, dayOfWeek } = workout;
    const lack = issue.path.at(-1) === 'title' ? 'workoutNeedsName' : 'workoutNeedsExercises';
    return { week, message: t(`library.plan.${lack}`, { week, day: nameWeekday(dayOfWeek) }) };
};

export default faultIn;
