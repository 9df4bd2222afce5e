import { lastDayOf } from '@damson/domain/assignments';
import { eq, sql } from 'drizzle-orm';

import { saveRecords } from './bulk.js';
import { keepExercisesIn } from './keptExercises.js';
import { preparedList } from './prepared.js';
import { assignments, scheduledWorkouts } from './schema/schedule.js';

export const workoutsOf = (db, assignment, fields) =>
    db.select(fields).from(scheduledWorkouts).where(eq(scheduledWorkouts.assignmentId, assignment.id));

export const workoutsOfAll = preparedList((db, { assignmentIds }) =>
    db
        .select()
        .from(scheduledWorkouts)
        .where(sql`${scheduledWorkouts.assignmentId} = any(${assignmentIds})`),
);

export const asWorkoutsOf = ({ id: assignmentId, clientId }, placed) =>
    placed.map(workout => ({ ...workout, assignmentId, clientId }));

/** Takes either new workouts or whole rows, and two queries however many there are. */
export const storeWorkouts = async (db, workouts) => {
    if (workouts.length > 0) {
        await saveRecords(db, scheduledWorkouts, workouts);
        await keepExercisesIn(db, workouts);
    }
};

export const updateAssignment = (db, { id }, changes) =>
    db.update(assignments).set(changes).where(eq(assignments.id, id));

/** Saves changes to an assignment, with the last day that follows from them and from its workouts. */
export const saveWithLastDay = async (db, assignment, changes) => {
    const dates = await workoutsOf(db, assignment, { date: scheduledWorkouts.date });
    const endDate = lastDayOf({ ...assignment, ...changes }, dates);
    await updateAssignment(db, assignment, { ...changes, endDate });
};
