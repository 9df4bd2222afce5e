import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { inTransaction } from '../db/inTransaction.js';
import { users } from '../db/schema/accounts.js';
import { messages } from '../db/schema/chat.js';
import { exercises, keptExercises } from '../db/schema/library.js';
import { discardUploadsOf, releaseUpload } from '../media/uploads.js';

const isKeptByNobody = sql`not exists (
    select from ${keptExercises} where ${keptExercises.exerciseId} = ${exercises.id}
)`;

/** Her chats go whole, with the images that the other person sent. */
const eraseChatImages = async (app, id) => {
    const images = await app.db
        .delete(messages)
        .where(and(or(eq(messages.threadId, id), eq(messages.coachId, id)), isNotNull(messages.imagePath)))
        .returning({ path: messages.imagePath });
    for (const { path } of images) {
        await releaseUpload(app, path);
    }
};

/** Her row goes last, so that a run that is cut off is finished by the next. */
const erase = async (app, id) => {
    await inTransaction(app, app => eraseChatImages(app, id));
    await discardUploadsOf(app, id);

    // Of a coach's exercises, only what her clients have kept stays, and only for as long as they do.
    await inTransaction(app, async ({ db }) => {
        await db
            .update(exercises)
            .set({ cues: '', videoPath: null, archived: true })
            .where(eq(exercises.coachId, id));
        await db.delete(users).where(eq(users.id, id));
        await db.delete(exercises).where(and(isNull(exercises.coachId), isKeptByNobody));
    });
};

export const eraseDeletedAccounts = async app => {
    const deleted = await app.db.select({ id: users.id }).from(users).where(isNotNull(users.deletedAt));

    for (const { id } of deleted) {
        await erase(app, id).catch(err => app.log.error({ err }, 'A deleted account was not erased'));
    }
};
