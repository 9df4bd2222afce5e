import { PHOTO_VIEWS } from '@damson/domain/photos';
import { photoChanges, photoInput, photoRecord } from '@damson/domain/schemas/photos';
import { and, asc, desc, eq, not, or } from 'drizzle-orm';

import { deleteRecord, listRecords } from '../../db/clientRecords.js';
import { prepared } from '../../db/prepared.js';
import { photos } from '../../db/schema/photos.js';
import { noFutureDate, onlyClient } from '../../http/guards.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import { discardUpload } from '../../media/uploads.js';
import { changePhoto, savePhoto } from '../../services/photos.js';

const RECENT_CHECK_INS = 4;

const visibleTo = userId => or(eq(photos.clientId, userId), not(photos.onlyMe));

/** Her first check-in and her latest few: what the ghost and Compare open on. */
const firstAndLatest = prepared((db, { clientId, userId }) => {
    const take = (direction, checkIns) =>
        db
            .select()
            .from(photos)
            .where(and(eq(photos.clientId, clientId), visibleTo(userId)))
            .orderBy(direction(photos.date))
            .limit(checkIns * PHOTO_VIEWS.length);
    return take(asc, 1).union(take(desc, RECENT_CHECK_INS));
});

/** The coach hears of a write only when it changes what she can see. */
const keepQuietIfHidden = (request, touched) => {
    request.hiddenFromCoach = touched.every(photo => photo.onlyMe);
};

const photoRoutes = async app => {
    const writing = body => ({ params: recordParams, body, response: { 200: photoRecord } });

    app.snapshotParts.set('photos', {
        record: photoRecord,
        load: ({ client, user }) => firstAndLatest(app.db, { clientId: client.id, userId: user.id }),
    });

    app.get(
        '/photos',
        { schema: { params: clientParams, querystring: datedQuery, response: { 200: pageOf(photoRecord) } } },
        ({ client, user, query }) =>
            listRecords(app.db, photos, client.id, query, { where: visibleTo(user.id) }),
    );

    app.put(
        '/photos/:id',
        { schema: writing(photoInput), preHandler: [onlyClient, noFutureDate] },
        async request => {
            const { saved, earlier } = await savePhoto(app, { ...request.body, ...request.params });
            keepQuietIfHidden(request, [saved, ...earlier]);
            return saved;
        },
    );

    app.patch('/photos/:id', { schema: writing(photoChanges), preHandler: onlyClient }, async request => {
        const { saved, earlier } = await changePhoto(app, request.client.id, request.params.id, request.body);
        keepQuietIfHidden(request, [saved, ...earlier]);
        return saved;
    });

    app.delete(
        '/photos/:id',
        { schema: { params: recordParams, response: noContent }, preHandler: onlyClient },
        async (request, reply) => {
            const deleted = await deleteRecord(app.db, photos, request.client.id, request.params.id);
            keepQuietIfHidden(request, deleted ? [deleted] : []);
            await discardUpload(app, deleted?.path);
            return reply.code(204).send();
        },
    );
};

export default photoRoutes;
