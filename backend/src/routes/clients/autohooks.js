import { dayIn } from '@damson/domain/dates';
import { and, eq } from 'drizzle-orm';

import { prepared } from '../../db/prepared.js';
import { users } from '../../db/schema/accounts.js';
import { clientParams } from '../../http/shapes.js';
import { notFound } from '../../refusals.js';

const coachedClient = prepared((db, { clientId, coachId }) =>
    db
        .select()
        .from(users)
        .where(and(eq(users.id, clientId), eq(users.coachId, coachId))),
);

/** Lets in the client and her current coach, and gives each request her `client` row and her `today`. */
const clientAndHerCoach = async app => {
    const findClient = async (user, clientId) => {
        if (user.role === 'client') {
            return user.id === clientId ? user : undefined;
        }
        const [client] = await coachedClient(app.db, { clientId, coachId: user.id });
        return client;
    };

    app.decorateRequest('client', null);
    app.decorateRequest('today', null);
    app.decorateRequest('hiddenFromCoach', false);

    app.addHook('preParsing', async request => {
        const { data: params } = clientParams.safeParse(request.params);
        request.client = params && (await findClient(request.user, params.clientId));
        if (!request.client) {
            throw notFound();
        }
        request.today = dayIn(request.client.timeZone, app.now());
    });

    // On sending rather than after it, since a write stands even when its reply is lost.
    app.addHook('onSend', async (request, reply) => {
        if (!['GET', 'HEAD'].includes(request.method) && reply.statusCode < 300) {
            app.events.emit('recordsChanged', {
                clientId: request.client.id,
                coachId: request.hiddenFromCoach ? null : request.client.coachId,
                resource: request.routeOptions.url.split('/')[3],
                signInId: request.claims.signInId,
            });
        }
    });
};

export default clientAndHerCoach;
