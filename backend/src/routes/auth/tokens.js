import { z } from 'zod';

import { noContent } from '../../http/shapes.js';
import { refreshSignIn, signOut } from '../../services/signIns.js';

const config = { public: true };
const body = z.object({ refreshToken: z.string().max(200) });
const tokens = body.extend({ accessToken: z.string() });

const tokenRoutes = async app => {
    app.post(
        '/refresh',
        {
            config,
            schema: {
                body: body.extend({ accessToken: z.string().max(1000).optional() }),
                response: { 200: tokens },
            },
        },
        request => refreshSignIn(app, request.body),
    );

    app.post('/logout', { config, schema: { body, response: noContent } }, async (request, reply) => {
        await signOut(app, request.body.refreshToken);
        return reply.code(204).send();
    });
};

export default tokenRoutes;
