import { eachDay } from '@damson/domain/dates';
import { isDone, isDueOn } from '@damson/domain/habits';
import { lookBackFrom } from '@damson/domain/roster';

import useToday from '../../../src/hooks/useToday';
import { useHabits } from '../../../src/queries/habits';

/** Her habits' `{ done, due }` over the same days as her workouts', or null until they have loaded. */
const useHabitTally = clientId => {
    const today = useToday(clientId);
    const habits = useHabits(clientId);
    if (habits.isLoading || habits.error) {
        return null;
    }

    const due = eachDay(lookBackFrom(today), today)
        .flatMap(date =>
            habits.items
                .filter(habit => isDueOn(habit, date))
                .map(habit => ({
                    date,
                    done: isDone(habit, { date, value: habit.valueByDay.get(date) ?? 0 }),
                })),
        )
        .filter(({ date, done }) => done || date < today);

    return { due: due.length, done: due.filter(({ done }) => done).length };
};

export default useHabitTally;
