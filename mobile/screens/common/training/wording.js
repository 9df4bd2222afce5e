import { minutesOf } from '@damson/domain/workoutLogs';
import { t } from 'i18next';

import { describeSeconds } from '../../../src/i18n/targets';

export const nameExercise = exercise => exercise?.name ?? t('training.unknownExercise');

export const nameLog = log => log.title ?? t('training.untitled');

export const describeLength = log => t('training.minutes', { count: minutesOf(log) });

const describeReps = reps => t('training.set.reps', { count: reps });

/** '25 lb × 10', '10 reps', '30 s' or '8 kg × 30 s'. `units` come from `useUnits`. */
export const describeSet = ({ weightKg, reps, seconds }, units) => {
    if (!reps && !seconds) {
        return units.format(weightKg, 'mass');
    }
    if (!weightKg) {
        return reps ? describeReps(reps) : describeSeconds(seconds);
    }
    return t('training.set.loaded', {
        weight: units.format(weightKg, 'mass'),
        amount: reps ?? describeSeconds(seconds),
    });
};

export const describeMark = (metric, value, units) => {
    const describe = { max_reps: describeReps, max_seconds: describeSeconds }[metric];
    return describe ? describe(Math.round(value)) : units.format(value, 'mass');
};

/** 'Heaviest 30 lb, up from 25 lb' */
export const describeBest = ({ metric, value, previousValue }, units) =>
    t('training.best.change', {
        metric: t(`training.best.${metric}`),
        value: describeMark(metric, value, units),
        previous: describeMark(metric, previousValue, units),
    });
