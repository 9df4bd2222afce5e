import { addDays, mondayOf } from './dates.js';
import { isAhead, isOnHold } from './schedule.js';

// These take her workouts by date, each with its state as of today and any `log`.

/** A workout that she did early or late counts on the day she did it. */
const dayOf = workout => workout.log?.date ?? workout.date;

export const agendaFor = (workouts, today) => {
    const todays = workouts.filter(workout => workout.date === today && !isOnHold(workout));
    return {
        due: todays.filter(({ state }) => state === 'scheduled' || state === 'in_progress'),
        /** Planned for today, but skipped or done on another day. */
        settled: todays.filter(workout => workout.state === 'skipped' || dayOf(workout) !== today),
        missed: workouts.filter(
            ({ date, state, pausedOn }) => state === 'missed' && date === addDays(today, -1) && !pausedOn,
        ),
        next: workouts.find(workout => workout.date > today && isAhead(workout)),
        isRestDay: todays.length === 0 && !workouts.some(workout => dayOf(workout) === today),
    };
};

/** Monday to Sunday. */
export const progressThisWeek = (workouts, today) => {
    const week = workouts.filter(
        workout => mondayOf(dayOf(workout)) === mondayOf(today) && !isOnHold(workout),
    );
    return { done: week.filter(({ state }) => state === 'completed').length, total: week.length };
};
