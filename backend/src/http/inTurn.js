import { WRITE_DEADLINE_MS } from '@damson/domain/timeLimits';

import { inTransaction } from '../db/inTransaction.js';
import { lockClient, lockUser } from '../db/users.js';
import { tooLate } from '../refusals.js';
import { notAbandoned } from './guards.js';

/**
 * The handler of a route that changes records. `write(app, request)` runs as one transaction, with the
 * caller and any `client` locked, and gives the answer. A write that has begun therefore ends before her
 * next begins, and one that the phone has given up on never begins: neither can undo her later edit.
 */
export const inTurn = write => async (request, reply) => {
    const answer = await inTransaction(request.server, async app => {
        request.user = await lockUser(app.db, request.user.id);
        request.client &&= await lockClient(app.db, request.user, request.client.id);

        await notAbandoned(request);
        // A phone that has lost its signal cannot hang up.
        if (reply.elapsedTime > WRITE_DEADLINE_MS) {
            throw tooLate();
        }
        return write(app, request);
    });

    return answer && 200 in request.routeOptions.schema.response ? answer : reply.code(204).send();
};
