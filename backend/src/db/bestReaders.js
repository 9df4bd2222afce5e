import { BEST_METRICS } from '@damson/domain/bests';
import { and, desc, eq, gte, or, sql } from 'drizzle-orm';

import { loggedExerciseIds, startOfRecent } from './logReaders.js';
import { opaque, prepared } from './prepared.js';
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
