import { addDays } from '@damson/domain/dates';
import { and, eq, getTableColumns, gte, inArray, lt, sql } from 'drizzle-orm';

import { opaque, preparedList } from './prepared.js';
import { listRecords } from './records.js';
import { exerciseResults, workoutLogs } from './schema/training.js';

const MOST_RECENT_LOGS = 50;

/** A subquery of each `exercise_id` that she has logged. It hops along the index, one step an exercise. */
export const loggedExerciseIds = clientId => sql`(
    with recursive hop as (
        (select exercise_id from exercise_results where client_id = ${clientId} order by exercise_id limit 1)
        union all
        select (select exercise_id from exercise_results
                where client_id = ${clientId} and exercise_id > hop.exercise_id order by exercise_id limit 1)
        from hop where hop.exercise_id is not null
    )
    select exercise_id from hop where exercise_id is not null)`;

/** `since`, or later if she has more logs from then than a snapshot holds. */
export const startOfRecent = (clientId, since) => sql`(select greatest(${since}::timestamptz, (
    select started_at from workout_logs where client_id = ${clientId}
    order by started_at desc offset ${sql.raw(String(MOST_RECENT_LOGS - 1))} limit 1)))`;

/** Her logs from `since`, and the last one of each exercise. */
export const recentLogs = preparedList((db, given) => {
    const clientId = opaque(given.clientId, 'uuid');
    const isWanted = sql`${workoutLogs.id} = any(array(
        select id from workout_logs
        where client_id = ${clientId} and started_at >= ${startOfRecent(clientId, given.since)}
        union
        select (select log_id from exercise_results
                where client_id = ${clientId} and exercise_id = logged.exercise_id
                order by started_at desc limit 1)
        from ${loggedExerciseIds(clientId)} as logged))`;
    return db.select().from(workoutLogs).where(isWanted);
});

/** A log cut down to one exercise: a year of whole ones is mostly the other exercises. */
const fieldsAbout = exerciseId => ({
    ...getTableColumns(workoutLogs),
    sets: sql`jsonb_path_query_array(${workoutLogs.sets}, '$[*] ? (@.exerciseId == $exerciseId)', ${JSON.stringify({ exerciseId })})`,
    planned: sql`'[]'::json`,
});

export const listLogs = (db, clientId, { exerciseId, id, detail, ...query }) => {
    const { from, to } = query;
    // The bounds are wide enough for any zone; they only keep the search off the rest of her history.
    const startedInRange = ({ startedAt }) =>
        and(from && gte(startedAt, addDays(from, -2)), to && lt(startedAt, addDays(to, 3)));
    const logsOfExercise = () =>
        db
            .select({ id: exerciseResults.logId })
            .from(exerciseResults)
            .where(
                and(
                    eq(exerciseResults.clientId, clientId),
                    eq(exerciseResults.exerciseId, exerciseId),
                    startedInRange(exerciseResults),
                ),
            );
    const where = and(
        id && eq(workoutLogs.id, id),
        exerciseId && and(startedInRange(workoutLogs), inArray(workoutLogs.id, logsOfExercise())),
    );
    const fields = exerciseId && detail === 'exercise' ? fieldsAbout(exerciseId) : undefined;
    return listRecords(db, workoutLogs, clientId, query, { by: 'startedAt', dated: 'date', where, fields });
};
