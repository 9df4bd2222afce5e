import { dayIn } from '@damson/domain/dates';
import { notInFuture } from '@damson/domain/schemas/fields';
import { exerciseIdsOf } from '@damson/domain/workoutLogs';
import { and, eq, notExists, sql } from 'drizzle-orm';

import { recordOf, saveRecord } from '../db/clientRecords.js';
import { withScheduleOf } from '../db/schedule.js';
import { prepared } from '../db/prepared.js';
import { scheduledWorkouts } from '../db/schema/schedule.js';
import { workoutLogs } from '../db/schema/training.js';
import { areHerExercises } from '../db/training.js';
import { invalid, notFound } from '../refusals.js';
import { followLog } from './bests.js';

const logWithId = prepared((db, { id }) => db.select().from(workoutLogs).where(eq(workoutLogs.id, id)));

const markCompleted = prepared((db, { clientId, id }) =>
    db
        .update(scheduledWorkouts)
        .set({ state: 'completed' })
        .where(recordOf(scheduledWorkouts, clientId, id))
        .returning({ title: scheduledWorkouts.title, planned: scheduledWorkouts.items }),
);

const findLog = async (tx, clientId, id) => {
    const [log] = await logWithId(tx, { id });
    if (log && log.clientId !== clientId) {
        throw notFound();
    }
    return log;
};

const requireHerExercises = async (db, client, ids) => {
    if (!(await areHerExercises(db, client, ids))) {
        throw notFound();
    }
};

/** Refuses a search for someone else's log or exercise. */
export const requireOwnFilters = async ({ db }, client, { id, exerciseId }) => {
    await requireHerExercises(db, client, exerciseId ? [exerciseId] : []);
    if (id) {
        await findLog(db, client.id, id);
    }
};

/** Gives what a new log takes from its workout: nothing, if that was removed while she trained. */
const completeWorkout = async (tx, clientId, id) => {
    const [workout] = await markCompleted(tx, { clientId, id });
    if (!workout && (await tx.$count(scheduledWorkouts, eq(scheduledWorkouts.id, id))) > 0) {
        throw notFound();
    }
    return workout;
};

const reopenUnlessLogged = (tx, { clientId, scheduledWorkoutId: id }) =>
    tx
        .update(scheduledWorkouts)
        .set({ state: 'scheduled' })
        .where(
            and(
                recordOf(scheduledWorkouts, clientId, id),
                notExists(tx.select().from(workoutLogs).where(eq(workoutLogs.scheduledWorkoutId, id))),
            ),
        );

/** What is already stored passes, since her today goes back when she flies west. */
const refuseFuture = (app, { timeZone }, log, before) => {
    const today = dayIn(timeZone, app.now());
    const days = {
        startedAt: dayIn(timeZone, log.startedAt),
        endedAt: dayIn(timeZone, log.endedAt),
        date: log.date,
    };
    const field = Object.keys(days).find(name => days[name] > today && log[name] !== before?.[name]);
    if (field) {
        throw invalid({ [field]: notInFuture() });
    }
};

/**
 * Creates or corrects a log, with its workout's state and her bests and badges. `log` is a parsed
 * `workoutLogInput` with its `id`, and with `provider` and `externalId` when it was imported.
 */
export const saveWorkoutLog = (app, client, log) =>
    withScheduleOf(app.db, client.id, async tx => {
        const before = await findLog(tx, client.id, log.id);
        refuseFuture(app, client, log, before);
        const checked = before ? exerciseIdsOf(before) : [];
        await requireHerExercises(
            tx,
            client,
            exerciseIdsOf(log).filter(id => !checked.includes(id)),
        );

        const fromWorkout = log.scheduledWorkoutId
            ? await completeWorkout(tx, client.id, log.scheduledWorkoutId)
            : {};
        // The day stays as it was when she corrects a log from another time zone.
        const usualDate =
            before?.startedAt === log.startedAt ? before.date : dayIn(client.timeZone, log.startedAt);
        const saysMore = ['pain', 'note'].some(field => log[field] && log[field] !== before?.[field]);
        const after = await saveRecord(
            tx,
            workoutLogs,
            {
                ...log,
                clientId: client.id,
                date: log.date ?? usualDate,
                ...(saysMore && { painSeenAt: null }),
            },
            fromWorkout,
        );

        if (before?.scheduledWorkoutId && before.scheduledWorkoutId !== after.scheduledWorkoutId) {
            await reopenUnlessLogged(tx, before);
        }
        await followLog(tx, client.id, { before, after });
        return after;
    });

export const deleteWorkoutLog = (app, clientId, id) =>
    withScheduleOf(app.db, clientId, async tx => {
        const before = await findLog(tx, clientId, id);
        if (!before) {
            return;
        }
        await followLog(tx, clientId, { before });
        await tx.delete(workoutLogs).where(eq(workoutLogs.id, id));
        if (before.scheduledWorkoutId) {
            await reopenUnlessLogged(tx, before);
        }
    });

export const markPainSeen = async (app, clientId, id) => {
    const [log] = await app.db
        .update(workoutLogs)
        .set({ painSeenAt: sql`coalesce(${workoutLogs.painSeenAt}, ${app.now().toISOString()})` })
        .where(recordOf(workoutLogs, clientId, id))
        .returning();
    if (!log) {
        throw notFound();
    }
    return log;
};
