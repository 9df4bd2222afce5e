import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

import { rateLimited } from '../refusals.js';

const limits = async app => {
    await app.register(rateLimit, {
        max: app.settings.RATE_LIMIT_PER_MINUTE,
        timeWindow: '1 minute',
        keyGenerator: request => request.claims?.userId ?? request.ip,
        errorResponseBuilder: (request, { max }) => rateLimited(max),
    });
};

export default fastifyPlugin(limits, { name: 'limits', dependencies: ['auth'] });
