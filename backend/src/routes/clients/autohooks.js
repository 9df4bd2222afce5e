import { dayIn } from '@damson/domain/dates';

import { requireClient } from '../../db/users.js';
import { clientParams } from '../../http/shapes.js';
import { notFound } from '../../refusals.js';

/** Lets in the client and her current coach, and gives each request her `client` row and her `today`. */
const clientAndHerCoach = async app => {
    app.decorateRequest('client', null);
    app.decorateRequest('today', null);
    app.decorateRequest('hiddenFromCoach', false);

    app.addHook('preParsing', async request => {
        const { data: params } = clientParams.safeParse(request.params);
        if (!params) {
            throw notFound();
        }
        request.client = await requireClient(app.db, request.user, params.clientId);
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
