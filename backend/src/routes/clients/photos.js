import { photoChanges, photoInput, photoRecord } from '@damson/domain/schemas/photos';

import { noFutureDate, onlyClient } from '../../http/guards.js';
import { inTurn } from '../../http/inTurn.js';
import { datedQuery, deleting, listing, saving } from '../../http/shapes.js';
import {
    changePhoto,
    deletePhoto,
    firstAndLatestPhotos,
    listPhotos,
    savePhoto,
} from '../../services/photos.js';

/** The coach hears of a write only when it changes what she can see. */
const discreetly = write =>
    inTurn(async (app, request) => {
        const { saved, touched } = await write(app, { ...request.body, ...request.params });
        request.hiddenFromCoach = touched.every(photo => photo.onlyMe);
        return saved;
    });

const photoRoutes = async app => {
    app.snapshotParts.set('photos', {
        record: photoRecord,
        load: ({ params, user }) => firstAndLatestPhotos(app.db, { ...params, viewerId: user.id }),
    });

    app.get('/photos', { schema: listing(photoRecord, datedQuery) }, ({ client, user, query }) =>
        listPhotos(app, client.id, query, user.id),
    );

    app.put(
        '/photos/:id',
        { schema: saving(photoInput, photoRecord), preValidation: onlyClient, preHandler: noFutureDate },
        discreetly(savePhoto),
    );

    app.patch(
        '/photos/:id',
        { schema: saving(photoChanges, photoRecord), preValidation: onlyClient },
        discreetly(changePhoto),
    );

    app.delete('/photos/:id', { schema: deleting, preValidation: onlyClient }, discreetly(deletePhoto));
};

export default photoRoutes;
