import { lastDayOf } from '@damson/domain/assignments';
import { exerciseIdsIn } from '@damson/domain/schedule';
import { eq, inArray } from 'drizzle-orm';

import { keepExercises } from './keptExercises.js';
import { assignments, scheduledWorkouts } from './schema/schedule.js';

export const workoutsOf = (db, assignment, fields) =>
    db.select(fields).from(scheduledWorkouts).where(eq(scheduledWorkouts.assignmentId, assignment.id));

/** Stores whole rows in place of those with the same ids, in three queries however many there are. */
export const replaceWorkouts = async (db, { id: assignmentId, clientId }, { removed = [], stored }) => {
    const ids = [...removed, ...stored].flatMap(workout => workout.id ?? []);
    await db.delete(scheduledWorkouts).where(inArray(scheduledWorkouts.id, ids));
    if (stored.length > 0) {
        await db
            .insert(scheduledWorkouts)
            .values(stored.map(workout => ({ ...workout, assignmentId, clientId })));
        await keepExercises(db, clientId, exerciseIdsIn(stored));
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
