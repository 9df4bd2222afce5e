import { carryTailoring, exerciseIdsIn, isStarted, repeatsOf } from '@damson/domain/schedule';

import { changeRecord, findRecord } from '../db/records.js';
import { saveWithLastDay, storeWorkouts, workoutsOf } from '../db/schedule.js';
import { assignments, scheduledWorkouts } from '../db/schema/schedule.js';
import { Refusal } from '../refusals.js';
import { putExercisesToUse } from './exercises.js';

const tailor = async (db, { workout, assignment, today }, { items, fromNowOn }) => {
    if (isStarted(workout)) {
        throw new Refusal(409, 'already_started', 'She has started this workout, so it stays as it is.');
    }

    const others = fromNowOn ? await workoutsOf(db, assignment) : [];
    const withPause = others.map(other => ({ ...other, pausedOn: assignment.pausedOn }));
    const repeats = repeatsOf(workout, withPause, today).map(repeat => ({
        ...repeat,
        items: carryTailoring({ before: workout.items, after: items }, repeat.items),
    }));
    const stored = [{ ...workout, items }, ...repeats].map(each => ({ ...each, tailored: true }));
    await storeWorkouts(db, stored);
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
export const changeWorkout = async (app, { client, today }, changes) => {
    const { db } = app;
    const { id, clientId } = changes;
    const workout = await findRecord(db, scheduledWorkouts, changes);
    if (!workout) {
        return;
    }
    const assignment = await findRecord(db, assignments, { id: workout.assignmentId, clientId });

    if (changes.items) {
        await putExercisesToUse(app, client, exerciseIdsIn([changes]));
        await tailor(db, { workout, assignment, today }, changes);
    }
    await changeRecord(db, scheduledWorkouts, {
        id,
        clientId,
        ...placingAfter(workout, changes),
        ...reminderAfter(workout, changes),
    });
    if (changes.date && assignment.status !== 'done') {
        await saveWithLastDay(db, assignment);
    }
};
