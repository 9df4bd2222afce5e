import { mediaPathOf } from '@damson/domain/media';
import { and, eq, or } from 'drizzle-orm';

import { users } from '../db/schema/accounts.js';
import { messages } from '../db/schema/chat.js';
import { exercises } from '../db/schema/library.js';
import { meals } from '../db/schema/nutrition.js';
import { photos } from '../db/schema/photos.js';
import { notFound } from '../refusals.js';
import { selectUpload } from './uploads.js';

// By purpose: the records that show an upload to someone besides its owner. `users` is the client.
const SHARING = {
    progress: (path, viewerId) => ({
        table: photos,
        client: eq(users.id, photos.clientId),
        where: and(eq(photos.path, path), eq(photos.onlyMe, false), eq(users.coachId, viewerId)),
    }),
    meal: (path, viewerId) => ({
        table: meals,
        client: eq(users.id, meals.clientId),
        where: and(eq(meals.photoPath, path), eq(users.coachId, viewerId)),
    }),
    chat: (path, viewerId) => ({
        table: messages,
        client: and(eq(users.id, messages.threadId), eq(users.coachId, messages.coachId)),
        where: and(eq(messages.imagePath, path), or(eq(users.id, viewerId), eq(users.coachId, viewerId))),
    }),
    exercise: (path, viewerId) => ({
        table: exercises,
        client: eq(users.coachId, exercises.coachId),
        where: and(eq(exercises.videoPath, path), eq(users.id, viewerId)),
    }),
};

const isSharedWith = async (db, upload, viewerId) => {
    const { table, client, where } = SHARING[upload.purpose](mediaPathOf(upload.id), viewerId);
    const records = await db
        .select({ id: table.id })
        .from(table)
        .innerJoin(users, client)
        .where(where)
        .limit(1);
    return records.length > 0;
};

export const requireVisibleUpload = async ({ db }, id, viewerId) => {
    const [upload] = await selectUpload(db, id);
    if (!upload || (upload.ownerId !== viewerId && !(await isSharedWith(db, upload, viewerId)))) {
        throw notFound();
    }
    return upload;
};
