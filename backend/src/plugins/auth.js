import jwt from '@fastify/jwt';
import { eq, getTableColumns } from 'drizzle-orm';
import fastifyPlugin from 'fastify-plugin';

import { prepared } from '../db/prepared.js';
import { signIns, users } from '../db/schema/accounts.js';
import { signedOut } from '../refusals.js';
import { readAccessToken } from '../services/signIns.js';

const userOfSignIn = prepared((db, { signInId }) =>
    db
        .select(getTableColumns(users))
        .from(signIns)
        .innerJoin(users, eq(users.id, signIns.userId))
        .where(eq(signIns.id, signInId)),
);

const auth = async app => {
    await app.register(jwt, { secret: app.settings.APP_SECRET });

    // Looked up on every request, so that an ended sign-in stops working at once on every node.
    app.decorate('authenticate', async claims => {
        const [user] = claims ? await userOfSignIn(app.db, claims) : [];
        if (!user) {
            throw signedOut();
        }
        return user;
    });

    app.decorateRequest('claims', null);

    app.addHook('onRequest', async request => {
        request.claims = readAccessToken(app, request.headers.authorization?.replace(/^Bearer /i, ''));
    });

    // After the rate limit, and before any body is read. A route is closed unless it says otherwise.
    app.addHook('preParsing', async request => {
        if (!request.routeOptions.config.public && !request.is404) {
            request.user = await app.authenticate(request.claims);
        }
    });
};

export default fastifyPlugin(auth, { name: 'auth', dependencies: ['database'] });
