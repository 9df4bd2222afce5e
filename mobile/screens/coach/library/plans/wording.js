import { trimPlan } from '@damson/domain/plans';
import { t } from 'i18next';

import { joinDetails } from '../../../../src/i18n/details';

export const namePlan = plan => plan.title.trim() || t('library.plan.untitled');

export const nameWorkout = workout => workout.title.trim() || t('library.workout.untitled');

/** '8 weeks · 24 workouts' */
export const describePlan = plan =>
    joinDetails(
        t('library.plan.weekCount', { count: plan.weeks }),
        t('library.plan.workoutCount', { count: trimPlan(plan).workouts.length }),
    );

/** What to ask before saving a draft whose workouts go past its last week or stop short of it, if they do. */
export const questionAboutLength = ({ weeks, workouts }) => {
    const last = Math.max(0, ...workouts.map(({ week }) => week));
    if (last > weeks) {
        const count = workouts.filter(({ week }) => week > weeks).length;
        return {
            title: t('library.plan.cut.title'),
            message: t('library.plan.cut.message', { count, week: weeks }),
            confirmLabel: t('library.plan.cut.confirm'),
            destructive: true,
        };
    }
    return last > 0 && last < weeks ? t('library.plan.unfilled', { returnObjects: true, last, weeks }) : null;
};
