import { and, eq, inArray, notExists } from 'drizzle-orm';

import { users } from '../db/schema/accounts.js';
import { exercises, keptExercises } from '../db/schema/library.js';
import { exerciseResults } from '../db/schema/training.js';
import { discardUpload, requireOwnUpload } from '../media/uploads.js';
import { invalid, notFound } from '../refusals.js';

export const libraryOf = ({ db }, coachId) =>
    db.select().from(exercises).where(eq(exercises.coachId, coachId)).orderBy(exercises.name, exercises.id);

/**
 * For exercises that are about to be used. From then on they can only be archived, even once taken out of
 * the plan again: a phone without signal may still be logging them.
 */
export const requireOwnExercises = async ({ db }, coachId, ids) => {
    const wanted = [...new Set(ids)];
    const areHers = and(eq(exercises.coachId, coachId), inArray(exercises.id, wanted));

    await db.update(exercises).set({ deletable: false }).where(and(areHers, exercises.deletable));
    if ((await db.$count(exercises, areHers)) < wanted.length) {
        throw notFound();
    }
};

const lockExercise = async (tx, coachId, id) => {
    const [exercise] = await tx.select().from(exercises).where(eq(exercises.id, id)).for('no key update');
    if (exercise && exercise.coachId !== coachId) {
        throw notFound();
    }
    return exercise;
};

const tellClients = async ({ db, events }, coachId) => {
    for (const client of await db.select({ id: users.id }).from(users).where(eq(users.coachId, coachId))) {
        // The coach made the change, and need not hear of it once per client.
        events.emit('recordsChanged', { clientId: client.id, coachId: null, resource: 'exercises' });
    }
};

export const saveExercise = async (app, exercise) => {
    const { id, coachId, easierId, videoPath } = exercise;

    const { before, saved } = await app.db.transaction(async tx => {
        const earlier = await lockExercise(tx, coachId, id);
        if (easierId === id) {
            throw invalid({ easierId: 'An exercise cannot be its own easier alternative.' });
        }
        if (easierId) {
            await requireOwnExercises({ db: tx }, coachId, [easierId]);
        }
        if (videoPath) {
            await requireOwnUpload({ db: tx }, { ownerId: coachId, path: videoPath, purpose: 'exercise' });
        }
        const [stored] = await tx
            .insert(exercises)
            .values({ ...exercise, deletable: true })
            .onConflictDoUpdate({
                target: exercises.id,
                set: exercise,
                setWhere: eq(exercises.coachId, coachId),
            })
            .returning();
        if (!stored) {
            throw notFound();
        }
        return { before: earlier, saved: stored };
    });

    if (before?.videoPath !== saved.videoPath) {
        await discardUpload(app, before?.videoPath);
    }
    await tellClients(app, coachId);
    return saved;
};

const isInNoHistory = (db, { id, coachId }) =>
    and(
        notExists(db.select().from(keptExercises).where(eq(keptExercises.exerciseId, id))),
        notExists(
            db
                .select({ logId: exerciseResults.logId })
                .from(exerciseResults)
                .innerJoin(users, eq(users.id, exerciseResults.clientId))
                .where(and(eq(users.coachId, coachId), eq(exerciseResults.exerciseId, id))),
        ),
    );

/** Deletes an exercise with its video, or archives it if it has been used. */
export const removeExercise = async (app, coachId, id) => {
    const deleted = await app.db.transaction(async tx => {
        const exercise = await lockExercise(tx, coachId, id);
        const isThisOne = eq(exercises.id, id);
        const [gone] = exercise?.deletable
            ? await tx
                  .delete(exercises)
                  .where(and(isThisOne, isInNoHistory(tx, exercise)))
                  .returning()
            : [];
        await tx.update(exercises).set({ archived: true }).where(isThisOne);
        return gone;
    });

    await discardUpload(app, deleted?.videoPath);
    await tellClients(app, coachId);
};
