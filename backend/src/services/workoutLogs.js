import { dayIn } from '@damson/domain/dates';
import { exerciseIdsOf } from '@damson/domain/workoutLogs';
import { and, eq, notExists, sql } from 'drizzle-orm';

import { listLogs } from '../db/logReaders.js';
import { prepared } from '../db/prepared.js';
import { changeRecord, deleteRecord, findRecord, recordOf, saveRecord } from '../db/records.js';
import { scheduledWorkouts } from '../db/schema/schedule.js';
import { workoutLogs } from '../db/schema/training.js';
import { inFuture, notFound } from '../refusals.js';
import { followLog } from './bests.js';
import { exercisesOf, putExercisesToUse } from './exercises.js';

/** A search for someone else's log or exercise is refused. */
export const listWorkoutLogs = async (app, client, query) => {
    const { id, exerciseId } = query;
    const page = await listLogs(app.db, client.id, query);
    if (page.items.length > 0) {
        return page;
    }
    if (exerciseId && !(await exercisesOf(app, client)).some(exercise => exercise.id === exerciseId)) {
        throw notFound();
    }
    if (id) {
        await findRecord(app.db, workoutLogs, { id, clientId: client.id });
    }
    return page;
};

const workoutOf = ({ scheduledWorkoutId: id, clientId }) => ({ id, clientId });

const markCompleted = prepared((db, workout) =>
    db
        .update(scheduledWorkouts)
        .set({ state: 'completed' })
        .where(recordOf(scheduledWorkouts, workout))
        .returning({ title: scheduledWorkouts.title, planned: scheduledWorkouts.items }),
);

/** Gives what a new log takes from its workout: nothing, if that was removed while she trained. */
const completeWorkout = async (db, workout) =>
    (await markCompleted(db, workout))[0] ?? findRecord(db, scheduledWorkouts, workout);

const reopenUnlessLogged = (db, workout) => {
    const logs = db.select().from(workoutLogs).where(eq(workoutLogs.scheduledWorkoutId, workout.id));
    return db
        .update(scheduledWorkouts)
        .set({ state: 'scheduled' })
        .where(and(recordOf(scheduledWorkouts, workout), notExists(logs)));
};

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
        throw inFuture(field);
    }
};

/** Creates or corrects a log, with its workout's state and her bests and badges. */
export const saveWorkoutLog = async (app, client, log) => {
    const { db } = app;
    const before = await findRecord(db, workoutLogs, log);
    refuseFuture(app, client, log, before);
    await putExercisesToUse(app, client, exerciseIdsOf(log));

    const fromWorkout = log.scheduledWorkoutId ? await completeWorkout(db, workoutOf(log)) : {};
    // The day stays as it was when she corrects a log from another time zone.
    const usualDate =
        before?.startedAt === log.startedAt ? before.date : dayIn(client.timeZone, log.startedAt);
    const saysMore = ['pain', 'note'].some(field => log[field] && log[field] !== before?.[field]);
    const record = { ...log, date: log.date ?? usualDate, ...(saysMore && { painSeenAt: null }) };
    const after = await saveRecord(db, workoutLogs, record, fromWorkout);

    if (before?.scheduledWorkoutId && before.scheduledWorkoutId !== after.scheduledWorkoutId) {
        await reopenUnlessLogged(db, workoutOf(before));
    }
    await followLog(db, client.id, { before, after });
    return after;
};

export const deleteWorkoutLog = async ({ db }, log) => {
    const before = await findRecord(db, workoutLogs, log);
    if (!before) {
        return;
    }
    await followLog(db, log.clientId, { before });
    await deleteRecord(db, workoutLogs, log);
    if (before.scheduledWorkoutId) {
        await reopenUnlessLogged(db, workoutOf(before));
    }
};

export const markPainSeen = ({ db, now }, log) =>
    changeRecord(db, workoutLogs, {
        ...log,
        painSeenAt: sql`coalesce(${workoutLogs.painSeenAt}, ${now().toISOString()})`,
    });
