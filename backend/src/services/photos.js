import { PHOTO_VIEWS } from '@damson/domain/photos';
import { and, asc, desc, eq, ne, not, or } from 'drizzle-orm';

import { preparedList } from '../db/prepared.js';
import { changeRecord, deleteRecord, findRecord, listRecords, saveRecord } from '../db/records.js';
import { photos } from '../db/schema/photos.js';
import { releaseUpload, takeUpload } from '../media/uploads.js';

const RECENT_CHECK_INS = 4;

const visibleTo = viewerId => or(eq(photos.clientId, viewerId), not(photos.onlyMe));

/** Her first check-in and her latest few: what the ghost and Compare open on. */
export const firstAndLatestPhotos = preparedList((db, { clientId, viewerId }) => {
    const take = (direction, checkIns) =>
        db
            .select()
            .from(photos)
            .where(and(eq(photos.clientId, clientId), visibleTo(viewerId)))
            .orderBy(direction(photos.date))
            .limit(checkIns * PHOTO_VIEWS.length);
    return take(asc, 1).union(take(desc, RECENT_CHECK_INS));
});

export const listPhotos = ({ db }, clientId, query, viewerId) =>
    listRecords(db, photos, clientId, query, { where: visibleTo(viewerId) });

// Each write gives any `saved` photo, and as `touched` every version that it made, changed or removed.

/** Stores a photo in place of any other of its date and view. */
export const savePhoto = async (app, photo) => {
    const { id, clientId, date, view, path } = photo;
    await takeUpload(app, { ownerId: clientId, path, purpose: 'progress' });

    const earlier = await findRecord(app.db, photos, photo);
    const isInItsPlace = and(eq(photos.clientId, clientId), eq(photos.date, date), eq(photos.view, view));
    const [replaced] = await app.db
        .delete(photos)
        .where(and(isInItsPlace, ne(photos.id, id)))
        .returning();
    // A retake of a hidden photo stays hidden unless she says otherwise.
    const saved = await saveRecord(app.db, photos, photo, { onlyMe: replaced?.onlyMe });

    const touched = [earlier, replaced, saved].filter(Boolean);
    for (const version of touched) {
        await releaseUpload(app, version.path, path);
    }
    return { saved, touched };
};

export const changePhoto = async ({ db }, changes) => {
    const earlier = await findRecord(db, photos, changes);
    const saved = await changeRecord(db, photos, changes);
    return { saved, touched: [earlier, saved] };
};

export const deletePhoto = async (app, photo) => {
    const deleted = await deleteRecord(app.db, photos, photo);
    await releaseUpload(app, deleted?.path);
    return { touched: deleted ? [deleted] : [] };
};
