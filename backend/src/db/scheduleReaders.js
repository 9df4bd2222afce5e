import { statusOn } from '@damson/domain/assignments';
import { addDays } from '@damson/domain/dates';
import { stateOn } from '@damson/domain/schedule';
import { and, desc, eq, getTableColumns, gte, inArray, ne, or, sql } from 'drizzle-orm';

import { toIsoInstant } from './columns.js';
import { opaque, prepared, preparedList } from './prepared.js';
import { listRecords, recordOf } from './records.js';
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

const describedWorkouts = db => {
    const { id, date, startedAt, endedAt } = workoutLogs;
    const log = db
        .select({
            log: sql`json_build_object('id', ${id}, 'date', ${date}, 'span', array[${startedAt}, ${endedAt}])`,
        })
        .from(workoutLogs)
        .where(eq(workoutLogs.scheduledWorkoutId, scheduledWorkouts.id))
        .limit(1);
    return db
        .select({
            ...getTableColumns(scheduledWorkouts),
            pausedOn: assignments.pausedOn,
            log: sql`${log}`.as('log'),
        })
        .from(scheduledWorkouts)
        .innerJoin(assignments, eq(assignments.id, scheduledWorkouts.assignmentId))
        .as('workouts');
};

const logFrom = ({ id, date, span }) => {
    const [startedAt, endedAt] = span.map(toIsoInstant);
    return { id, date, startedAt, endedAt };
};

/** Her live plan, her last one, and any other with a workout on or after `since`. */
const recentAssignmentIds = (db, clientId, since) => {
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
        .where(and(eq(scheduledWorkouts.clientId, clientId), gte(scheduledWorkouts.date, since)));
    const isRecent = or(
        ne(assignments.status, 'done'),
        eq(assignments.endDate, lastEnd),
        inArray(assignments.id, inUse),
    );
    return db.select({ id: assignments.id }).from(assignments).where(and(hers, isRecent));
};

/** `page`, `recent` and `one` each take `(db, request)`, and give records as they stand on her day. */
const readerOf = (sourceIn, { by, assignmentId, asOf }) => {
    const recent = preparedList((db, { clientId, since }) => {
        const source = sourceIn(db);
        const ids = recentAssignmentIds(db, opaque(clientId, 'uuid'), opaque(since, 'date'));
        // As an array the ids are worked out first, so that an index is used however long her history is.
        return db
            .select()
            .from(source)
            .where(sql`${source[assignmentId]} = any(array${ids})`)
            .orderBy(desc(source[by]));
    });
    const one = prepared((db, record) => {
        const source = sourceIn(db);
        return db.select().from(source).where(recordOf(source, record));
    });

    return {
        page: async (db, { client, query, today }) => {
            const { items, next } = await listRecords(db, sourceIn(db), client.id, query, { by });
            return { items: items.map(row => asOf(row, today)), next };
        },
        recent: async (db, { client, today }) => {
            const rows = await recent(db, { clientId: client.id, since: addDays(today, -RECENT_DAYS) });
            return rows.map(row => asOf(row, today));
        },
        one: async (db, { params, today }) => {
            const [row] = await one(db, params);
            return row && asOf(row, today);
        },
    };
};

export const readAssignments = readerOf(countedAssignments, {
    by: 'startDate',
    assignmentId: 'id',
    asOf: (row, today) => ({ ...row, status: statusOn(row, today) }),
});

export const readWorkouts = readerOf(describedWorkouts, {
    by: 'date',
    assignmentId: 'assignmentId',
    asOf: (row, today) => ({ ...row, state: stateOn(row, today), log: row.log && logFrom(row.log) }),
});
