import fastifyPlugin from 'fastify-plugin';

import { Refusal } from '../refusals.js';

// A request that the phone gave up on can still arrive when the signal returns, with the hang-up close
// behind. By then she may have changed or deleted the record, and the old write would undo that.
const abandoned = async app => {
    app.addHook('preHandler', async ({ socket }) => {
        if (socket.readableEnded || socket.destroyed) {
            throw new Refusal(408, 'abandoned', 'The connection was closed before the request was handled.');
        }
    });
};

export default fastifyPlugin(abandoned, { name: 'abandoned' });
