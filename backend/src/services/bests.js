import { bestsFrom, resultsOf } from '@damson/domain/bests';
import { derivedId } from '@damson/domain/ids';
import {
    bestBadgeId,
    bestBadges,
    firstWorkoutBadge,
    firstWorkoutBadgeId,
} from '@damson/domain/workoutBadges';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';

import { badges } from '../db/schema/badges.js';
import { exercises } from '../db/schema/library.js';
import { exerciseResults, personalBests, workoutLogs } from '../db/schema/training.js';
import { bestsSince } from '../db/training.js';

const insertAll = (tx, table, rows) => rows.length > 0 && tx.insert(table).values(rows);

const deleteAll = (tx, table, ids) =>
    ids.length > 0 && tx.delete(table).where(sql`${table.id} = any(${sql.param(ids)}::uuid[])`);

const fingerprint = best =>
    [best.logId, best.exerciseId, best.metric, best.value, best.previousValue, best.achievedAt].join();

const without = (bests, others) => {
    const known = new Set(others.map(fingerprint));
    return bests.filter(best => !known.has(fingerprint(best)));
};

const replaceBadges = async (tx, clientId, { stale, added, bests }) => {
    const earning = [...stale, ...added].filter(best => best.previousValue !== null);
    if (earning.length === 0) {
        return;
    }
    const ids = new Set(earning.map(bestBadgeId));
    const named = await tx
        .select({ id: exercises.id, name: exercises.name })
        .from(exercises)
        .where(inArray(exercises.id, [...new Set(earning.map(best => best.exerciseId))]));
    const changed = bests.filter(best => ids.has(bestBadgeId(best)));

    await deleteAll(tx, badges, [...ids]);
    await insertAll(
        tx,
        badges,
        bestBadges(clientId, changed, id => named.find(row => row.id === id).name),
    );
};

/** Nothing before `since` can have changed, so a new workout costs the same however long her history. */
const reworkBests = async (tx, clientId, exerciseIds, since) => {
    const stored = await tx
        .select()
        .from(personalBests)
        .where(bestsSince(clientId, sql`(select unnest(${sql.param(exerciseIds)}::uuid[]))`, since));
    const results = await tx
        .select()
        .from(exerciseResults)
        .where(
            and(
                eq(exerciseResults.clientId, clientId),
                inArray(exerciseResults.exerciseId, exerciseIds),
                gte(exerciseResults.startedAt, since),
            ),
        );

    const later = stored.filter(best => best.achievedAt >= since);
    const bests = bestsFrom(results, without(stored, later));
    const [stale, added] = [without(later, bests), without(bests, later)];
    const toRow = best => ({ ...best, clientId, id: derivedId(best.logId, best.exerciseId, best.metric) });

    await deleteAll(
        tx,
        personalBests,
        stale.map(best => best.id),
    );
    await insertAll(tx, personalBests, added.map(toRow));
    await replaceBadges(tx, clientId, { stale, added, bests });
    return { trainedBefore: later.length < stored.length };
};

const reworkFirstWorkout = async (tx, clientId) => {
    const { id, title, startedAt } = workoutLogs;
    const first = await tx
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

    await deleteAll(tx, badges, [firstWorkoutBadgeId(clientId)]);
    await insertAll(
        tx,
        badges,
        first.map(log => firstWorkoutBadge(clientId, log)),
    );
};

/**
 * Brings her results, bests and badges into line with one log, which was `before` (if it existed) and is
 * now `after` (unless it is about to be deleted). The caller holds her lock.
 */
export const followLog = async (tx, clientId, { before, after }) => {
    const versions = [before, after].filter(log => log?.sets.length > 0);
    if (versions.length === 0) {
        return;
    }
    if (before) {
        await tx.delete(exerciseResults).where(eq(exerciseResults.logId, before.id));
    }
    await insertAll(
        tx,
        exerciseResults,
        after ? resultsOf(after).map(result => ({ ...result, clientId })) : [],
    );

    const exerciseIds = [...new Set(versions.flatMap(log => log.sets.map(set => set.exerciseId)))];
    const [since] = versions.map(log => log.startedAt).sort();
    const { trainedBefore } = await reworkBests(tx, clientId, exerciseIds, since);
    if (!trainedBefore) {
        await reworkFirstWorkout(tx, clientId);
    }
};
