import { lastDayOf, statusOn } from '@damson/domain/assignments';
import { addDays } from '@damson/domain/dates';
import { stateOn } from '@damson/domain/schedule';
import { and, desc, eq, getTableColumns, gte, inArray, ne, or, sql } from 'drizzle-orm';
import { listRecords } from './clientRecords.js';
import { users } from './schema/accounts.js';
import { assignments, scheduledWorkouts } from './schema/schedule.js';
import { workoutLogs } from './schema/training.js';

const RECENT_DAYS = 14;

const countedAssignments = db => {
    const counts = db
        .select({
            completedCount: sql`count(*) filter (where ${scheduledWorkouts.state} = 'completed')::int`.as(
                'completed_count',
            ),
            totalCount: sql`count(*)::int`.as('total_count'),
        })
        .from(scheduledWorkouts)
        .where(eq(scheduledWorkouts.assignmentId, assignments.id))
        .as('counts');
    const { completedCount, totalCount } = counts;
    return db
        .select({ ...getTableColumns(assignments), completedCount, totalCount })
        .from(assignments)
        .crossJoinLateral(counts)
        .as('counted');
};

const workoutsWithPause = db =>
    db
        .select({ ...getTableColumns(scheduledWorkouts), pausedOn: assignments.pausedOn })
        .from(scheduledWorkouts)
        .innerJoin(assignments, eq(assignments.id, scheduledWorkouts.assignmentId))
        .as('workouts');

/** Matches her live plan, her last one, and any other with a workout since two weeks ago. */
const isRecentAssignment = (db, idColumn, clientId, today) => {
    const hers = eq(assignments.clientId, clientId);
    const lastEnd = db
        .select({ endDate: assignments.endDate })
        .from(assignments)
        .where(hers)
        .orderBy(desc(assignments.endDate))
        .limit(1);
    const inUse = db
        .select({ id: scheduledWorkouts.assignmentId })
        .from(scheduledWorkouts)
        .where(
            and(
                eq(scheduledWorkouts.clientId, clientId),
                gte(scheduledWorkouts.date, addDays(today, -RECENT_DAYS)),
            ),
        );
    const ids = db
        .select({ id: assignments.id })
        .from(assignments)
        .where(
            and(
                hers,
                or(
                    ne(assignments.status, 'done'),
                    eq(assignments.endDate, lastEnd),
                    inArray(assignments.id, inUse),
                ),
            ),
        );
    // As an array it is worked out first, so that the index is used however long her history is.
    return sql`${idColumn} = any(array${ids})`;
};

const logsOf = (db, clientId, workouts) => {
    const ids = workouts.filter(({ state }) => state === 'completed').map(({ id }) => id);
    const { id, scheduledWorkoutId, date, startedAt, endedAt } = workoutLogs;
    return ids.length === 0
        ? []
        : db
              .select({ id, scheduledWorkoutId, date, startedAt, endedAt })
              .from(workoutLogs)
              .where(and(eq(workoutLogs.clientId, clientId), inArray(scheduledWorkoutId, ids)));
};

// Both lists take a page's query, and may be narrowed to one `id` or to her `recent` plans.
const EVERYTHING = { limit: Number.MAX_SAFE_INTEGER - 1 };

export const listAssignments = async (db, { client, today }, { id, recent, ...query }) => {
    const counted = countedAssignments(db);
    const where = and(
        id && eq(counted.id, id),
        recent && isRecentAssignment(db, counted.id, client.id, today),
    );
    const page = await listRecords(
        db,
        counted,
        client.id,
        { ...EVERYTHING, ...query },
        { by: 'startDate', where },
    );
    return { ...page, items: page.items.map(row => ({ ...row, status: statusOn(row, today) })) };
};

export const listWorkouts = async (db, { client, today }, { id, recent, ...query }) => {
    const workouts = workoutsWithPause(db);
    const where = and(
        id && eq(workouts.id, id),
        recent && isRecentAssignment(db, workouts.assignmentId, client.id, today),
    );
    const page = await listRecords(db, workouts, client.id, { ...EVERYTHING, ...query }, { where });
    const logs = new Map((await logsOf(db, client.id, page.items)).map(log => [log.scheduledWorkoutId, log]));
    return {
        ...page,
        items: page.items.map(row => ({ ...row, state: stateOn(row, today), log: logs.get(row.id) ?? null })),
    };
};

/** A transaction in which no one else changes her schedule. */
export const withScheduleOf = (db, clientId, work) =>
    db.transaction(async tx => {
        await tx.select({ id: users.id }).from(users).where(eq(users.id, clientId)).for('no key update');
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
