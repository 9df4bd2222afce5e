import { PHOTO_VIEWS } from '@damson/domain/photos';
import { photoChanges, photoInput, photoRecord } from '@damson/domain/schemas/photos';
import { and, asc, desc, eq } from 'drizzle-orm';

import { deleteRecord, listRecords } from '../../db/clientRecords.js';
import { photos } from '../../db/schema/photos.js';
import { noFutureDate, onlyClient } from '../../http/guards.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import { discardUpload } from '../../media/uploads.js';
import { changePhoto, savePhoto } from '../../services/photos.js';

const RECENT_CHECK_INS = 4;

const visibleTo = ({ user, client }) => (user.id === client.id ? undefined : eq(photos.onlyMe, false));

/** The coach hears of a write only when it changes what she can see. */
const keepQuietIfHidden = (request, touched) => {
    request.hiddenFromCoach = touched.every(photo => photo.onlyMe);
};

const photoRoutes = async app => {
    const writing = body => ({ params: recordParams, body, response: { 200: photoRecord } });

    // Her first check-in and her latest few: what the ghost and Compare open on.
    app.snapshotParts.set('photos', {
        record: photoRecord,
        load: request => {
            const take = (direction, checkIns) =>
                app.db
                    .select()
                    .from(photos)
                    .where(and(eq(photos.clientId, request.client.id), visibleTo(request)))
                    .orderBy(direction(photos.date))
                    .limit(checkIns * PHOTO_VIEWS.length);
            return take(asc, 1).union(take(desc, RECENT_CHECK_INS));
        },
    });

    app.get(
        '/photos',
        { schema: { params: clientParams, querystring: datedQuery, response: { 200: pageOf(photoRecord) } } },
        request =>
            listRecords(app.db, photos, request.client.id, request.query, { where: visibleTo(request) }),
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
