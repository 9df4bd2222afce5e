import { MEDIA_SIZES } from '@damson/domain/media';
import { instant, oneOf } from '@damson/domain/schemas/fields';
import staticFiles from '@fastify/static';
import { z } from 'zod';

import { idParams } from '../../http/shapes.js';
import { followLink, signLink } from '../../media/links.js';
import { fileNameOf, folderOf } from '../../media/storage.js';

const linkSchema = {
    params: idParams,
    querystring: z.object({ size: oneOf(MEDIA_SIZES).default('full') }),
    response: { 200: z.object({ url: z.string(), expiresAt: instant }) },
};

const fileSchema = {
    description: 'Where a signed link leads: a JPEG, or an MP4 that honours Range.',
    params: idParams,
    querystring: z.object({ token: z.string().default('') }),
};

const linkRoutes = async app => {
    await app.register(staticFiles, { serve: false, cacheControl: false });

    app.get('/:id/link', { schema: linkSchema }, ({ params, query, user, claims }) =>
        signLink(app, { id: params.id, size: query.size, userId: user.id, signInId: claims.signInId }),
    );

    app.get(
        '/:id/file',
        { config: { public: true }, schema: fileSchema },
        async ({ params, query }, reply) => {
            const { id, purpose, size } = await followLink(app, params.id, query.token);
            return reply
                .header('cache-control', 'private, no-store')
                .sendFile(fileNameOf(purpose, size), folderOf(app, id));
        },
    );
};

export default linkRoutes;
