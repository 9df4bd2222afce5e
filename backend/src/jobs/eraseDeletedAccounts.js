import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { users } from '../db/schema/accounts.js';
import { messages } from '../db/schema/chat.js';
import { exercises, keptExercises } from '../db/schema/library.js';
import { discardUpload, discardUploadsOf } from '../media/uploads.js';

const isKeptByNobody = sql`not exists (
    select from ${keptExercises} where ${keptExercises.exerciseId} = ${exercises.id}
)`;

/** Her row goes last, so that a run that is cut off is finished by the next. */
const erase = async (app, id) => {
    const chatImages = await app.db
        .delete(messages)
        .where(and(or(eq(messages.threadId, id), eq(messages.coachId, id)), isNotNull(messages.imagePath)))
        .returning({ path: messages.imagePath });
    for (const { path } of chatImages) {
        await discardUpload(app, path);
    }
    await discardUploadsOf(app, id);

    // Of a coach's exercises, only what her clients have kept stays, and only for as long as they do.
    await app.db.transaction(async tx => {
        await tx
            .update(exercises)
            .set({ cues: '', videoPath: null, archived: true })
            .where(eq(exercises.coachId, id));
        await tx.delete(users).where(eq(users.id, id));
        await tx.delete(exercises).where(and(isNull(exercises.coachId), isKeptByNobody));
    });
};

export const eraseDeletedAccounts = async app => {
    const deleted = await app.db.select({ id: users.id }).from(users).where(isNotNull(users.deletedAt));

    for (const { id } of deleted) {
        await erase(app, id).catch(err => app.log.error({ err }, 'A deleted account was not erased'));
    }
};
