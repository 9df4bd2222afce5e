import { BEST_METRICS } from '@damson/domain/bests';
import { addDays } from '@damson/domain/dates';
import { and, desc, eq, getTableColumns, gte, inArray, lt, or, sql } from 'drizzle-orm';

import { listRecords } from './clientRecords.js';
import { opaque, prepared } from './prepared.js';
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
const bestsSince = (clientId, exerciseIds, since) => sql`${personalBests.id} = any(array(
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

const startOfRecent = (clientId, since) => sql`(select greatest(${since}::timestamptz, (
    select started_at from workout_logs where client_id = ${clientId}
    order by started_at desc offset ${sql.raw(String(MOST_RECENT_LOGS - 1))} limit 1)))`;

/** Her logs from `since`, and the last one of each exercise. */
export const recentLogs = prepared((db, given) => {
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

const readerOfBests = matching =>
    prepared((db, given) =>
        db
            .select()
            .from(personalBests)
            .where(matching(opaque(given.clientId, 'uuid'), given))
            .orderBy(desc(personalBests.achievedAt), personalBests.id),
    );

export const recentBests = readerOfBests((clientId, { since }) =>
    bestsSince(clientId, loggedExerciseIds(clientId), startOfRecent(clientId, since)),
);

export const standingBests = readerOfBests(clientId =>
    bestsSince(clientId, loggedExerciseIds(clientId), sql`'infinity'`),
);

export const bestsInExercises = readerOfBests((clientId, { exerciseIds, since }) =>
    bestsSince(
        clientId,
        sql`(select unnest(${opaque(exerciseIds, 'uuid[]')}))`,
        opaque(since, 'timestamptz'),
    ),
);

/** Her results in `exerciseIds` from `since`, less those that cannot be bests: nearly all, over years. */
export const risingResults = prepared((db, { clientId, exerciseIds, since }) => {
    const { logId, exerciseId, startedAt, marks } = exerciseResults;
    const earlier = sql`(partition by ${exerciseId} order by ${startedAt}, ${logId}
        rows between unbounded preceding and 1 preceding)`;
    const rises = metric => {
        const mark = sql`(${marks} -> ${metric}::text)::float`;
        return sql`${mark} > coalesce(max(${mark}) over ${earlier}, 0)`;
    };
    const results = db
        .select({
            logId,
            exerciseId,
            startedAt,
            marks,
            isRising: or(...BEST_METRICS.map(rises)).as('is_rising'),
        })
        .from(exerciseResults)
        .where(
            and(
                eq(exerciseResults.clientId, opaque(clientId, 'uuid')),
                sql`${exerciseId} = any(${opaque(exerciseIds, 'uuid[]')}::uuid[])`,
                gte(startedAt, opaque(since, 'timestamptz')),
            ),
        )
        .as('results');
    return db
        .select()
        .from(results)
        .where(sql`${results.isRising}`);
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

const herExercisesAmong = prepared((db, { clientId, coachId, ids }) => {
    const kept = db
        .select({ id: keptExercises.exerciseId })
        .from(keptExercises)
        .where(eq(keptExercises.clientId, clientId));
    const isHers = or(eq(exercises.coachId, coachId), inArray(exercises.id, kept));
    return db
        .select({ id: exercises.id })
        .from(exercises)
        .where(and(sql`${exercises.id} = any(${ids})`, isHers));
});

/** Whether they are all her coach's, or kept from an earlier one: a log may arrive after a link has ended. */
export const areHerExercises = async (db, { id: clientId, coachId }, ids) =>
    ids.length === 0 || (await herExercisesAmong(db, { clientId, coachId, ids })).length === ids.length;
