import { randomUUID } from 'node:crypto';

import { MEDIA_PURPOSES, mediaPathOf } from '@damson/domain/media';
import { id, mediaPath, oneOf } from '@damson/domain/schemas/fields';
import multipart from '@fastify/multipart';
import { z } from 'zod';

import { receiveUpload } from '../../media/receive.js';
import { forbidden } from '../../refusals.js';

const PURPOSES_OF = { client: ['progress', 'meal', 'chat'], coach: ['exercise', 'chat'] };

const schema = {
    description: 'Takes one multipart field, `file`. A repeat with the same `id` stores nothing twice.',
    querystring: z.object({ purpose: oneOf(MEDIA_PURPOSES), id: id.optional() }),
    response: { 200: z.object({ id, path: mediaPath }) },
};

const uploadRoutes = async app => {
    await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 1024 } });

    // A phone reads no answer until it has sent its whole body, so what is left of it is let through unread.
    app.addHook('onSend', async request => {
        request.raw.unpipe().resume();
    });

    app.post('', { schema }, async request => {
        const { user, query } = request;
        if (!PURPOSES_OF[user.role]?.includes(query.purpose)) {
            throw forbidden('Your account cannot upload this kind of file.');
        }
        const upload = { id: query.id ?? randomUUID(), ownerId: user.id, purpose: query.purpose };
        await receiveUpload(app, request, upload);
        return { id: upload.id, path: mediaPathOf(upload.id) };
    });
};

export default uploadRoutes;
