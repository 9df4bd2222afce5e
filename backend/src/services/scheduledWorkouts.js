import { carryTailoring, isStarted, repeatsOf } from '@damson/domain/schedule';
import { eq } from 'drizzle-orm';
import { lockWorkoutsOf, replaceWorkouts, saveWithLastDay, withScheduleOf } from '../db/schedule.js';
import { assignments, scheduledWorkouts } from '../db/schema/schedule.js';
import { notFound, Refusal } from '../refusals.js';
import { requireOwnExercises } from './exercises.js';

const exerciseIdsOf = items => items.map(item => item.exerciseId);

const tailor = async (tx, { client, today }, { workout, assignment }, { items, fromNowOn }) => {
    // What is already in it may be an earlier coach's.
    const added = exerciseIdsOf(items).filter(id => !exerciseIdsOf(workout.items).includes(id));
    await requireOwnExercises({ db: tx }, client.coachId, added);
    if (isStarted(workout)) {
        throw new Refusal(409, 'already_started', 'She has started this workout, so it stays as it is.');
    }

    const others = fromNowOn ? await lockWorkoutsOf(tx, assignment.id) : [];
    const withPause = others.map(other => ({ ...other, pausedOn: assignment.pausedOn }));
    const repeats = repeatsOf(workout, withPause, today).map(repeat => ({
        ...repeat,
        items: carryTailoring({ before: workout.items, after: items }, repeat.items),
    }));
    const stored = [{ ...workout, items }, ...repeats].map(each => ({ ...each, tailored: true }));
    await replaceWorkouts(tx, assignment, { stored });
};

/** A completed workout keeps its state and day, and a skipped one is back on when it is moved. */
const placingAfter = (workout, { state, date = workout.date }) => {
    if (workout.state === 'completed') {
        return {};
    }
    const isBackOn = workout.state === 'skipped' && date !== workout.date;
    return { date, state: state ?? (isBackOn ? 'scheduled' : workout.state) };
};

const reminderAfter = (workout, { reminderTime, reminderOff }) => ({
    reminderTime,
    reminderOff: reminderOff ?? (reminderTime ? false : workout.reminderOff),
});

/** Does nothing when no one has a workout of this id. */
export const changeWorkout = ({ db }, { client, today }, { id, ...changes }) =>
    withScheduleOf(db, client.id, async tx => {
        const [found] = await tx
            .select({ workout: scheduledWorkouts, assignment: assignments })
            .from(scheduledWorkouts)
            .innerJoin(assignments, eq(assignments.id, scheduledWorkouts.assignmentId))
            .where(eq(scheduledWorkouts.id, id))
            .for('update');
        if (!found) {
            return;
        }
        const { workout, assignment } = found;
        if (workout.clientId !== client.id) {
            throw notFound();
        }

        if (changes.items) {
            await tailor(tx, { client, today }, found, changes);
        }
        await tx
            .update(scheduledWorkouts)
            .set({ ...placingAfter(workout, changes), ...reminderAfter(workout, changes) })
            .where(eq(scheduledWorkouts.id, id));
        if (changes.date && assignment.status !== 'done') {
            await saveWithLastDay(tx, assignment);
        }
    });
