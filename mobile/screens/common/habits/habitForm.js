import { WEEKDAYS } from '@damson/domain/dates';
import { HABIT_TARGET, habitInput } from '@damson/domain/schemas/habits';
import { typedNumberIn } from '@damson/domain/schemas/numbers';
import { z } from 'zod';

export const READY_MADE = {
    protein: { icon: 'egg-outline' },
    water: { icon: 'water-outline', kind: 'count', targetCount: 8 },
    walk: { icon: 'walk-outline' },
    pelvicFloor: { icon: 'body-outline' },
    windDown: { icon: 'moon-outline', reminderTime: '21:30' },
    plants: { icon: 'nutrition-outline', kind: 'count', targetCount: 5 },
};

const shared = habitInput.pick({ title: true, days: true, unit: true, reminderTime: true });
const dropped = z.unknown().transform(() => null);

export const habitFormSchema = z.discriminatedUnion('kind', [
    shared.extend({ kind: z.literal('check'), targetCount: dropped, unit: dropped }),
    shared.extend({ kind: z.literal('count'), targetCount: typedNumberIn(HABIT_TARGET) }),
]);

export const toFormValues = ({
    title = '',
    kind = 'check',
    targetCount,
    unit,
    days = WEEKDAYS,
    reminderTime = null,
} = {}) => ({
    title,
    kind,
    targetCount: String(targetCount ?? ''),
    unit: unit ?? '',
    days,
    reminderTime,
});
