import { lastDayOf } from '@damson/domain/assignments';
import { eq, inArray } from 'drizzle-orm';
import { prepared } from './prepared.js';
import { users } from './schema/accounts.js';
import { assignments, scheduledWorkouts } from './schema/schedule.js';

const lockClient = prepared((db, { clientId }) =>
    db.select({ id: users.id }).from(users).where(eq(users.id, clientId)).for('no key update'),
);

/** A transaction in which no one else changes her schedule. */
export const withScheduleOf = (db, clientId, work) =>
    db.transaction(async tx => {
        await lockClient(tx, { clientId });
        return work(tx);
    });

/** Locked, so that a log cannot complete one between being read and being changed. */
export const lockWorkoutsOf = (tx, assignmentId) =>
    tx.select().from(scheduledWorkouts).where(eq(scheduledWorkouts.assignmentId, assignmentId)).for('update');

/** Stores whole rows in place of those with the same ids, in two queries however many there are. */
export const replaceWorkouts = async (tx, { id: assignmentId, clientId }, { removed = [], stored }) => {
    const ids = [...removed, ...stored].flatMap(workout => workout.id ?? []);
    await tx.delete(scheduledWorkouts).where(inArray(scheduledWorkouts.id, ids));
    if (stored.length > 0) {
        await tx
            .insert(scheduledWorkouts)
            .values(stored.map(workout => ({ ...workout, assignmentId, clientId })));
    }
};

/** Saves changes to an assignment, with the last day that follows from them and from its workouts. */
export const saveWithLastDay = async (tx, assignment, changes) => {
    const dates = await tx
        .select({ date: scheduledWorkouts.date })
        .from(scheduledWorkouts)
        .where(eq(scheduledWorkouts.assignmentId, assignment.id));
    await tx
        .update(assignments)
        .set({ ...changes, endDate: lastDayOf({ ...assignment, ...changes }, dates) })
        .where(eq(assignments.id, assignment.id));
};
