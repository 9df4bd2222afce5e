import { mediaPathOf } from '@damson/domain/media';
import { and, lt, not } from 'drizzle-orm';

import { uploads } from '../db/schema/media.js';
import { removeScratchFoldersBefore } from '../media/storage.js';
import { discardUpload, isUnattached } from '../media/uploads.js';

// A phone that comes back later than this with the record sends the file again.
const GRACE_MS = 12 * 3_600_000;

/** Removes uploads that no record points at, and what a killed server left half received. */
export const sweepUploads = async app => {
    const cutoff = new Date(app.now() - GRACE_MS);
    const forgotten = await app.db
        .select({ id: uploads.id })
        .from(uploads)
        .where(and(not(uploads.taken), lt(uploads.createdAt, cutoff.toISOString()), isUnattached));

    for (const { id } of forgotten) {
        await discardUpload(app, mediaPathOf(id));
    }
    await removeScratchFoldersBefore(app, cutoff);
};
