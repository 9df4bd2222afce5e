import { BEST_METRICS } from '@damson/domain/bests';
import { addDays } from '@damson/domain/dates';
import { and, desc, eq, gte, inArray, lt, or, sql } from 'drizzle-orm';

import { listRecords } from './clientRecords.js';
import { exercises, keptExercises } from './schema/library.js';
import { exerciseResults, personalBests, workoutLogs } from './schema/training.js';

const MOST_RECENT_LOGS = 50;

const EACH_METRIC = sql.raw(`unnest('{${BEST_METRICS}}'::text[])`);

/** A subquery of each `exercise_id` that she has logged. It hops along the index, one step an exercise. */
const loggedExerciseIds = clientId => sql`(
    with recursive hop as (
        (select exercise_id from exercise_results where client_id = ${clientId} order by exercise_id limit 1)
        union all
        select (select exercise_id from exercise_results
                where client_id = ${clientId} and exercise_id > hop.exercise_id order by exercise_id limit 1)
        from hop where hop.exercise_id is not null
    )
    select exercise_id from hop where exercise_id is not null)`;

/** Matches her bests in the subquery `exerciseIds` that stood at the instant `since`, or were set from then. */
export const bestsSince = (clientId, exerciseIds, since) => sql`${personalBests.id} = any(array(
    with wanted (exercise_id) as ${exerciseIds}
    select standing.id
    from wanted, ${EACH_METRIC} as metrics (metric), lateral (
        select id from personal_bests
        where client_id = ${clientId} and exercise_id = wanted.exercise_id and metric = metrics.metric
            and achieved_at < ${since}
        order by value desc limit 1
    ) as standing
    union all
    select id from personal_bests
    where client_id = ${clientId} and achieved_at >= ${since} and exercise_id in (table wanted)))`;

/** The reads of a cold start, planned once. Each takes `{ clientId }`, and the recent ones `since` too. */
export const prepareTrainingReads = db => {
    // Behind a subquery the value is hidden from the planner, which would otherwise plan every call anew.
    const clientId = sql`(select ${sql.placeholder('clientId')}::uuid)`;
    const exerciseIds = loggedExerciseIds(clientId);
    const since = sql`(select greatest(${sql.placeholder('since')}::timestamptz, (
        select started_at from workout_logs where client_id = ${clientId}
        order by started_at desc offset ${sql.raw(String(MOST_RECENT_LOGS - 1))} limit 1)))`;

    const recentOrLastOfExercise = sql`${workoutLogs.id} = any(array(
        select id from workout_logs where client_id = ${clientId} and started_at >= ${since}
        union
        select (select log_id from exercise_results
                where client_id = ${clientId} and exercise_id = logged.exercise_id
                order by started_at desc limit 1)
        from ${exerciseIds} as logged))`;

    const bests = from =>
        db
            .select()
            .from(personalBests)
            .where(bestsSince(clientId, exerciseIds, from))
            .orderBy(desc(personalBests.achievedAt), personalBests.id);

    return {
        recentLogs: db.select().from(workoutLogs).where(recentOrLastOfExercise).prepare('recent_logs'),
        recentBests: bests(since).prepare('recent_bests'),
        standingBests: bests(sql`'infinity'`).prepare('standing_bests'),
    };
};

export const listLogs = (db, clientId, { exerciseId, id, ...query }) => {
    const { from, to } = query;
    // The bounds are wide enough for any zone; they only keep the search off the rest of her history.
    const logsOfExercise = () =>
        db
            .select({ id: exerciseResults.logId })
            .from(exerciseResults)
            .where(
                and(
                    eq(exerciseResults.clientId, clientId),
                    eq(exerciseResults.exerciseId, exerciseId),
                    from && gte(exerciseResults.startedAt, addDays(from, -2)),
                    to && lt(exerciseResults.startedAt, addDays(to, 3)),
                ),
            );
    const where = and(id && eq(workoutLogs.id, id), exerciseId && inArray(workoutLogs.id, logsOfExercise()));
    return listRecords(db, workoutLogs, clientId, query, { by: 'startedAt', dated: 'date', where });
};

/** Whether they are all her coach's, or kept from an earlier one: a log may arrive after a link has ended. */
export const areHerExercises = async (db, client, ids) => {
    const kept = db
        .select({ id: keptExercises.exerciseId })
        .from(keptExercises)
        .where(eq(keptExercises.clientId, client.id));
    const isHers = or(eq(exercises.coachId, client.coachId), inArray(exercises.id, kept));

    return (
        ids.length === 0 ||
        (await db.$count(exercises, and(inArray(exercises.id, ids), isHers))) === ids.length
    );
};
