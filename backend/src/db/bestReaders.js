import { BEST_METRICS } from '@damson/domain/bests';
import { desc, sql } from 'drizzle-orm';

import { loggedExerciseIds, startOfRecent } from './logReaders.js';
import { opaque, prepared, preparedList } from './prepared.js';
import { exerciseResults, personalBests } from './schema/training.js';

const EACH_METRIC = sql.raw(`unnest('{${BEST_METRICS}}'::text[])`);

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

const readerOfBests = matching =>
    preparedList((db, given) =>
        db
            .select()
            .from(personalBests)
            .where(matching(opaque(given.clientId, 'uuid'), given))
            .orderBy(desc(personalBests.achievedAt), personalBests.id),
    );

export const recentBests = readerOfBests((clientId, { since }) =>
    bestsSince(clientId, loggedExerciseIds(clientId), startOfRecent(clientId, since)),
);

export const standingBestsOf = readerOfBests(clientId =>
    bestsSince(clientId, loggedExerciseIds(clientId), sql`'infinity'`),
);

export const bestsInExercises = readerOfBests((clientId, { exerciseIds, since }) =>
    bestsSince(
        clientId,
        sql`(select unnest(${opaque(exerciseIds, 'uuid[]')}))`,
        opaque(since, 'timestamptz'),
    ),
);

const eachMetric = (toSql, separator = ', ') => sql.raw(BEST_METRICS.map(toSql).join(separator));

/**
 * Her results in `exerciseIds` from `since`, less those that cannot be bests: nearly all, over years. It hops
 * along the index to each result that raises a mark, and gives that result the highest marks so far.
 */
export const risingResults = prepared((db, { clientId, exerciseIds, since }) =>
    db.select({
        logId: sql`log_id`,
        exerciseId: sql`exercise_id`,
        startedAt: sql`started_at`.mapWith(exerciseResults.startedAt),
        marks: sql`json_build_object(${eachMetric(metric => `'${metric}', ${metric}`)})`,
    }).from(sql`(
        with recursive highest as (
            select exercise_id, ${opaque(since, 'timestamptz(3)')} as started_at, null::uuid as log_id,
                ${eachMetric(metric => `0::float as ${metric}`)}
            from unnest(${opaque(exerciseIds, 'uuid[]')}) as exercise_id
            union all
            select higher.* from highest, lateral (
                select exercise_id, started_at, log_id,
                    ${eachMetric(metric => `greatest(${metric}, highest.${metric})`)}
                from exercise_results
                where client_id = ${opaque(clientId, 'uuid')} and exercise_id = highest.exercise_id
                    and started_at >= highest.started_at
                    and (${eachMetric(metric => `${metric} > highest.${metric}`, ' or ')})
                order by started_at, log_id limit 1
            ) as higher
        )
        select * from highest where log_id is not null
    ) as rising`),
);
