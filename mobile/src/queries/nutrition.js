import { addDays, addMonths } from '@damson/domain/dates';
import { firstRecentDay, inEatenOrder } from '@damson/domain/meals';
import { sevenDaysTo } from '@damson/domain/nutritionWeek';
import { useMemo } from 'react';

import { useAccount } from '../context/AccountContext';
import useToday from '../hooks/useToday';
import { newId } from '../ids';
import { useAttachImage } from './media';
import { useSnapshot, useWholeList } from './records';
import { useQueuedWriter, useWriter } from './writes';

// Older days load a month at a time, so that stepping through them seldom waits.
const monthAround = date => {
    const first = `${date.slice(0, 7)}-01`;
    return { from: addDays(first, -6), to: addDays(addMonths(first, 1), -1) };
};

// One that she set just before joining a coach must not pass for the coach's.
const withoutForbidden = targets => targets.filter(target => target.pending?.refusal?.status !== 403);

const useRecentOrOlder = ({ isOlder, params, ...list }) => {
    const recent = useSnapshot(list);
    const older = useWholeList({ ...list, params, enabled: isOlder });
    return isOlder ? older : recent;
};

/** The seven `days` that end on `date`, the last of them as `day`, and the `lists` to wait for. */
export const useNutrition = (clientId, date) => {
    const isOlder = addDays(date, -6) < firstRecentDay(useToday(clientId));
    const meals = useRecentOrOlder({
        clientId,
        isOlder,
        resource: 'meals',
        params: monthAround(date),
        select: inEatenOrder,
    });
    const targets = useRecentOrOlder({
        clientId,
        isOlder,
        resource: 'nutrition-targets',
        select: withoutForbidden,
    });
    const days = useMemo(
        () => sevenDaysTo(date, meals.items, targets.items),
        [date, meals.items, targets.items],
    );

    return { days, day: days.at(-1), lists: [meals, targets] };
};

export const useRecentMeals = clientId => useSnapshot({ clientId, resource: 'meals' });

/** For her own meals. Each resolves once the change is safe on the phone. */
export const useMealActions = () => {
    const writer = useQueuedWriter(useAccount().user.id, 'meals');
    const attach = useAttachImage();

    return {
        /** Gives the meal's id. Once she has corrected an import, it is hers, and no import overwrites it. */
        save: async ({ id = newId(), ...fields }, picked) => {
            const photo = picked && (await attach(picked, { purpose: 'meal', field: 'photoPath' }));
            const meal = { ...fields, ...(photo && { photoPath: photo.path }), id, source: 'app' };
            await writer.put(meal, { file: photo?.file });
            return id;
        },
        remove: id => writer.remove(id),
        restore: meal => writer.put(meal),
    };
};

/** `setTarget(figures, current)` applies from her today. A second change on one day replaces the first. */
export const useSetTarget = clientId => {
    const writer = useWriter(clientId, 'nutrition-targets');
    const startDate = useToday(clientId);

    return (figures, current) =>
        writer.put({ ...figures, startDate, id: current?.startDate === startDate ? current.id : newId() });
};
