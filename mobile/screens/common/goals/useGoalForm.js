import { hasNewTarget, reaches } from '@damson/domain/goals';
import { roundTo } from '@damson/domain/numbers';
import { day, title } from '@damson/domain/schemas/fields';
import { GOAL_METRICS, GOAL_RANGES, goalUnit, targetDiffers } from '@damson/domain/schemas/goals';
import { typedNumberIn } from '@damson/domain/schemas/numbers';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import useSchemaForm from '../../../src/hooks/useSchemaForm';
import useUnits from '../../../src/hooks/useUnits';
import { formatGoalValue } from '../../../src/i18n/goals';
import { useGoalActions, useGoals } from '../../../src/queries/goals';

const schemaFor = (metric, units) => {
    const value = typedNumberIn(GOAL_RANGES[metric], { units });
    return z.object({
        metric: z.literal(metric),
        ...(metric === 'custom' && {
            title,
            unit: goalUnit,
            currentValue: typedNumberIn(GOAL_RANGES.custom, { optional: true }),
        }),
        startValue: value,
        targetValue: value,
        dueDate: day.nullable(),
    });
};

/** The form that edits `goal`, or sets a new one, which may follow on from the achieved goal `after`. */
const useGoalForm = ({ clientId, goal, after, onSaved }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const { currentOf } = useGoals(clientId);
    const { save } = useGoalActions(clientId);

    const asText = (metric, value) => units.toText(value, GOAL_RANGES[metric].quantity);

    // A week's workouts are counted from nothing every Monday.
    const startOf = metric =>
        ({
            workouts_per_week: 0,
            steps: roundTo(currentOf('steps') ?? 0, 0),
            custom: after?.currentValue ?? 0,
        })[metric] ?? currentOf(metric);

    // A field shows a rounded value, which must not replace the stored one unless it was changed.
    const keepUnchanged = fields => {
        const kept = name =>
            asText(fields.metric, fields[name]) === asText(fields.metric, goal?.[name])
                ? goal[name]
                : fields[name];
        return { ...fields, startValue: kept('startValue'), targetValue: kept('targetValue') };
    };

    const isAlreadyReached = fields =>
        Boolean(GOAL_RANGES[fields.metric].quantity) &&
        hasNewTarget(goal, fields) &&
        reaches(fields, currentOf(fields.metric));

    const model = goal ?? after;
    const firstMetric = model?.metric ?? 'weight';

    const form = useSchemaForm({
        schema: z
            .discriminatedUnion(
                'metric',
                GOAL_METRICS.map(metric => schemaFor(metric, units.system)),
            )
            .transform(keepUnchanged)
            .check(targetDiffers)
            .refine(fields => !isAlreadyReached(fields), {
                path: ['targetValue'],
                error: ({ input }) =>
                    t('goals.form.alreadyReached', {
                        amount: formatGoalValue(units, input, currentOf(input.metric)),
                    }),
            }),
        defaultValues: {
            metric: firstMetric,
            title: model?.title ?? '',
            unit: model?.unit ?? '',
            startValue: asText(firstMetric, goal?.startValue ?? startOf(firstMetric)),
            currentValue: asText(firstMetric, goal?.currentValue),
            targetValue: asText(firstMetric, goal?.targetValue),
            dueDate: goal?.dueDate ?? null,
        },
        onSubmit: async fields => {
            const typedValue = fields.metric === 'custom' && {
                currentValue: fields.currentValue ?? fields.startValue,
            };
            await save({ ...fields, ...typedValue }, goal);
            await onSaved();
        },
    });

    const chooseMetric = metric => {
        form.setValue('metric', metric);
        form.resetField('startValue', { defaultValue: asText(metric, startOf(metric)) });
        form.resetField('targetValue');
    };

    return { form, metric: form.watch('metric'), chooseMetric };
};

export default useGoalForm;
