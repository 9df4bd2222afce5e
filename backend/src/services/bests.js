import { isDeepStrictEqual } from 'node:util';

import { bestsFrom, resultsOf } from '@damson/domain/bests';
import { derivedId } from '@damson/domain/ids';
import {
    bestBadgeId,
    bestBadges,
    firstWorkoutBadge,
    firstWorkoutBadgeId,
} from '@damson/domain/workoutBadges';
import { and, eq, sql } from 'drizzle-orm';

import { bestsInExercises, risingResults } from '../db/bestReaders.js';
import { deleteAll, inserterOf } from '../db/bulk.js';
import { prepared } from '../db/prepared.js';
import { badges } from '../db/schema/badges.js';
import { exercises } from '../db/schema/library.js';
import { exerciseResults, personalBests, workoutLogs } from '../db/schema/training.js';

const [insertResults, insertBests, insertBadges] = [exerciseResults, personalBests, badges].map(inserterOf);

const exerciseNames = prepared((db, { ids }) =>
    db
        .select({ id: exercises.id, name: exercises.name })
        .from(exercises)
        .where(sql`${exercises.id} = any(${ids})`),
);

const fingerprint = best =>
    [best.logId, best.exerciseId, best.metric, best.value, best.previousValue, best.achievedAt].join();

const without = (bests, others) => {
    const known = new Set(others.map(fingerprint));
    return bests.filter(best => !known.has(fingerprint(best)));
};

const replaceBadges = async (db, clientId, { stale, added, bests }) => {
    const earning = [...stale, ...added].filter(best => best.previousValue !== null);
    if (earning.length === 0) {
        return;
    }
    const ids = new Set(earning.map(bestBadgeId));
    const named = await exerciseNames(db, { ids: earning.map(best => best.exerciseId) });
    const changed = bests.filter(best => ids.has(bestBadgeId(best)));

    await deleteAll(db, badges, [...ids]);
    await insertBadges(
        db,
        bestBadges(clientId, changed, id => named.find(row => row.id === id).name),
    );
};

/** Nothing before `since` can have changed, so a new workout costs the same however long her history. */
const reworkBests = async (db, clientId, exerciseIds, since) => {
    const stored = await bestsInExercises(db, { clientId, exerciseIds, since });
    const results = await risingResults(db, { clientId, exerciseIds, since });

    const later = stored.filter(best => best.achievedAt >= since);
    const bests = bestsFrom(results, without(stored, later));
    const [stale, added] = [without(later, bests), without(bests, later)];
    const toRow = best => ({ ...best, clientId, id: derivedId(best.logId, best.exerciseId, best.metric) });

    await deleteAll(
        db,
        personalBests,
        stale.map(best => best.id),
    );
    await insertBests(db, added.map(toRow));
    await replaceBadges(db, clientId, { stale, added, bests });
    return { trainedBefore: later.length < stored.length };
};

const reworkFirstWorkout = async (db, clientId) => {
    const { id, title, startedAt } = workoutLogs;
    const first = await db
        .select({ id, title, startedAt })
        .from(workoutLogs)
        .where(
            and(
                eq(workoutLogs.clientId, clientId),
                sql`exists (select from exercise_results where log_id = ${id})`,
            ),
        )
        .orderBy(startedAt, id)
        .limit(1);

    await deleteAll(db, badges, [firstWorkoutBadgeId(clientId)]);
    await insertBadges(
        db,
        first.map(log => firstWorkoutBadge(clientId, log)),
    );
};

const exercisesThatDiffer = (was, is) => {
    const isInBoth = result =>
        [was, is].every(results => results.some(other => isDeepStrictEqual(result, other)));
    return [...new Set([...was, ...is].filter(result => !isInBoth(result)).map(result => result.exerciseId))];
};

/**
 * Brings her results, bests and badges into line with one log, which was `before` (if it existed) and is
 * now `after` (unless it is about to be deleted). The caller holds her lock.
 */
export const followLog = async (db, clientId, { before, after }) => {
    const versions = [before, after].filter(log => log?.sets.length > 0);
    if (versions.length === 0) {
        return;
    }
    if (before) {
        await db.delete(exerciseResults).where(eq(exerciseResults.logId, before.id));
    }
    const [was, is] = [before, after].map(log => (log ? resultsOf(log) : []));
    await insertResults(
        db,
        is.map(({ marks, ...result }) => ({ ...result, ...marks, clientId })),
    );

    const exerciseIds = exercisesThatDiffer(was, is);
    const [since] = versions.map(log => log.startedAt).sort();
    const { trainedBefore } = await reworkBests(db, clientId, exerciseIds, since);
    if (!trainedBefore) {
        await reworkFirstWorkout(db, clientId);
    }
};
