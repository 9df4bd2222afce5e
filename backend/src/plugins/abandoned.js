import fastifyPlugin from 'fastify-plugin';

import { notAbandoned } from '../http/guards.js';

// A request that the phone gave up on can still arrive when the signal returns, with the hang-up close
// behind. By then she may have done something else, which it would undo.
const abandoned = async app => {
    app.addHook('preHandler', notAbandoned);
};

export default fastifyPlugin(abandoned, { name: 'abandoned' });
