import { and, eq, inArray } from 'drizzle-orm';

import { keepEasierOf, keepExercises, libraryAndKept, unkeptAmong } from '../db/keptExercises.js';
import { findRecord, saveRecord } from '../db/records.js';
import { exercises } from '../db/schema/library.js';
import { clientsOf } from '../db/users.js';
import { releaseUpload, takeUpload } from '../media/uploads.js';
import { invalid, notFound } from '../refusals.js';

export const libraryOf = ({ db }, coachId) =>
    db.select().from(exercises).where(eq(exercises.coachId, coachId)).orderBy(exercises.name, exercises.id);

/** Her coach's whole library, and what she has kept of earlier coaches', without their videos. */
export const exercisesOf = async ({ db }, client) =>
    (await libraryAndKept(db, client)).map(exercise =>
        client.coachId && exercise.coachId === client.coachId ? exercise : { ...exercise, videoPath: null },
    );

/** For exercises that are about to be used. From then on they can only be archived. */
export const requireOwnExercises = async ({ db }, coachId, ids) => {
    const areHers = and(eq(exercises.coachId, coachId), inArray(exercises.id, ids));

    await db.update(exercises).set({ deletable: false }).where(and(areHers, exercises.deletable));
    if ((await db.$count(exercises, areHers)) < ids.length) {
        throw notFound();
    }
};

/** Each must be one that the client has kept, or else her coach's, which she then keeps. */
export const putExercisesToUse = async (app, client, ids) => {
    const fresh = await unkeptAmong(app.db, client.id, ids);
    if (fresh.length > 0) {
        await requireOwnExercises(app, client.coachId, fresh);
        await keepExercises(app.db, client.id, fresh);
    }
};

const tellClients = async ({ db, events }, coachId) => {
    for (const client of await clientsOf(db, { coachId })) {
        // The coach made the change, and need not hear of it once per client.
        events.emit('recordsChanged', { clientId: client.id, coachId: null, resource: 'exercises' });
    }
};

export const saveExercise = async (app, exercise) => {
    const { id, coachId, easierId, videoPath } = exercise;
    const earlier = await findRecord(app.db, exercises, exercise);
    if (easierId === id) {
        throw invalid({ easierId: 'An exercise cannot be its own easier alternative.' });
    }
    if (easierId) {
        await requireOwnExercises(app, coachId, [easierId]);
    }
    await takeUpload(app, { ownerId: coachId, path: videoPath, purpose: 'exercise' });

    const saved = await saveRecord(app.db, exercises, exercise, { deletable: true });
    await keepEasierOf(app.db, saved);
    await releaseUpload(app, earlier?.videoPath, saved.videoPath);
    await tellClients(app, coachId);
    return saved;
};

/** Deletes an exercise with its video, or archives it if it has been used. */
export const removeExercise = async (app, exercise) => {
    const isThisOne = eq(exercises.id, exercise.id);
    if (!(await findRecord(app.db, exercises, exercise))) {
        return;
    }
    // One statement, since a client may be logging it for the first time.
    const [deleted] = await app.db.delete(exercises).where(and(isThisOne, exercises.deletable)).returning();
    await app.db.update(exercises).set({ archived: true }).where(isThisOne);

    await releaseUpload(app, deleted?.videoPath);
    await tellClients(app, exercise.coachId);
};
