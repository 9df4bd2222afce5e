import { join } from 'node:path';

import { mediaIdOf, mediaPathOf } from '@damson/domain/media';
import { and, eq, sql } from 'drizzle-orm';

import { messages } from '../db/schema/chat.js';
import { exercises } from '../db/schema/library.js';
import { uploads } from '../db/schema/media.js';
import { meals } from '../db/schema/nutrition.js';
import { photos } from '../db/schema/photos.js';
import { notFound, Refusal } from '../refusals.js';
import { fileNameOf, folderOf, hasFiles, removeFiles } from './storage.js';

// An upload's row comes before its files and goes after them, so a crash leaves no file unaccounted for.

const PATH_COLUMNS = [photos.path, meals.photoPath, messages.imagePath, exercises.videoPath];

export const isUnattached = and(
    ...PATH_COLUMNS.map(
        column =>
            sql`not exists (select from ${column.table} where ${column} = ${mediaPathOf('')} || ${uploads.id})`,
    ),
);

export const selectUpload = (db, id) => db.select().from(uploads).where(eq(uploads.id, id));

const markTaken = (db, path, taken) =>
    db
        .update(uploads)
        .set({ taken })
        .where(eq(uploads.id, mediaIdOf(path)))
        .returning();

/** For the transaction that stores a record, which may point at a `path`. It must be the writer's own upload. */
export const takeUpload = async ({ db }, { ownerId, path, purpose }) => {
    if (!path) {
        return;
    }
    const [upload] = await markTaken(db, path, true);
    if (upload && upload.ownerId !== ownerId) {
        throw notFound();
    }
    if (!upload) {
        throw new Refusal(400, 'upload_missing', 'This file is no longer on the server. Choose it again.');
    }
    if (upload.purpose !== purpose) {
        throw new Refusal(400, 'wrong_purpose', `This needs a file uploaded with the purpose “${purpose}”.`);
    }
};

const removeIfUnattached = (app, id) =>
    app.db.transaction(async tx => {
        // Waits for a record that is being attached, which the next statement then sees.
        await selectUpload(tx, id).for('update');
        const { rowCount } = await tx.delete(uploads).where(and(eq(uploads.id, id), isUnattached));
        if (rowCount > 0) {
            await removeFiles(app, id);
        }
    });

/** Removes the upload unless a record points at it. A failure is left for the sweep to make good. */
export const discardUpload = (app, path) =>
    removeIfUnattached(app, mediaIdOf(path)).catch(err =>
        app.log.error({ err }, 'An upload was not removed'),
    );

/** For a write to a record that pointed at `earlierPath`, and now points at `path` or at nothing. */
export const releaseUpload = async ({ db, afterCommit }, earlierPath, path) => {
    if (earlierPath && earlierPath !== path) {
        await markTaken(db, earlierPath, false);
        afterCommit(app => discardUpload(app, earlierPath));
    }
};

export const discardUploadsOf = async (app, ownerId) => {
    for (const { id } of await app.db.select().from(uploads).where(eq(uploads.ownerId, ownerId))) {
        await removeFiles(app, id);
        await app.db.delete(uploads).where(eq(uploads.id, id));
    }
};

/** Where the full-size image (.jpg) or the video (.mp4) is on disk. Null when there is no such upload. */
export const fileOf = async (app, path) => {
    const [upload] = await selectUpload(app.db, mediaIdOf(path));
    return upload && (await hasFiles(app, upload.id))
        ? join(folderOf(app, upload.id), fileNameOf(upload.purpose, 'full'))
        : null;
};
