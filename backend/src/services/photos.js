import { and, eq, or, sql } from 'drizzle-orm';

import { recordOf, saveRecord } from '../db/clientRecords.js';
import { photos } from '../db/schema/photos.js';
import { discardUpload, requireOwnUpload } from '../media/uploads.js';
import { notFound } from '../refusals.js';

/** Stores a photo in place of any other of its date and view. `earlier` is what it changed or replaced. */
export const savePhoto = async (app, photo) => {
    const { id, clientId, date, view, path } = photo;

    const outcome = await app.db.transaction(async tx => {
        // Two phones may fill the same empty place at once, and an empty place has no row to lock.
        await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`photos/${clientId}`}, 0))`);
        await requireOwnUpload({ db: tx }, { ownerId: clientId, path, purpose: 'progress' });

        const isInItsPlace = and(eq(photos.date, date), eq(photos.view, view));
        const earlier = await tx
            .select()
            .from(photos)
            .where(and(eq(photos.clientId, clientId), or(eq(photos.id, id), isInItsPlace)));
        const replaced = earlier.find(other => other.id !== id);
        if (replaced) {
            await tx.delete(photos).where(eq(photos.id, replaced.id));
        }
        // A retake of a hidden photo stays hidden unless she says otherwise.
        return { saved: await saveRecord(tx, photos, photo, { onlyMe: replaced?.onlyMe }), earlier };
    });

    for (const other of outcome.earlier.filter(other => other.path !== path)) {
        await discardUpload(app, other.path);
    }
    return outcome;
};

export const changePhoto = ({ db }, clientId, id, changes) =>
    db.transaction(async tx => {
        const isThisPhoto = recordOf(photos, clientId, id);
        const earlier = await tx.select().from(photos).where(isThisPhoto).for('update');
        if (earlier.length === 0) {
            throw notFound();
        }
        const [saved] = await tx
            .update(photos)
            .set({ ...changes, id })
            .where(isThisPhoto)
            .returning();
        return { saved, earlier };
    });
