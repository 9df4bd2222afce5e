import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { users } from '../db/schema/accounts.js';
import { messages } from '../db/schema/chat.js';
import { exercises, keptExercises } from '../db/schema/library.js';
import { discardUpload, discardUploadsOf } from '../media/uploads.js';
import { forgetOldAttempts } from '../services/attempts.js';
import { forgetExpiredCodes } from '../services/mailedCodes.js';

const isInNobodysHistory = sql`not exists (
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

    // Of a coach's exercises, only what her clients' history needs stays, and only for as long as it does.
    await app.db.transaction(async tx => {
        await tx
            .update(exercises)
            .set({ cues: '', videoPath: null, archived: true })
            .where(eq(exercises.coachId, id));
        await tx.delete(users).where(eq(users.id, id));
        await tx.delete(exercises).where(and(isNull(exercises.coachId), isInNobodysHistory));
    });
};

export const eraseDeletedAccounts = async app => {
    // These hold addresses too, also of people who never made an account.
    await forgetExpiredCodes(app);
    await forgetOldAttempts(app);

    for (const { id } of await app.db
        .select({ id: users.id })
        .from(users)
        .where(isNotNull(users.deletedAt))) {
        await erase(app, id).catch(err => app.log.error({ err }, 'A deleted account was not erased'));
    }
};
