import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

import { Refusal } from '../refusals.js';

const limits = async app => {
    await app.register(rateLimit, {
        max: app.settings.RATE_LIMIT_PER_MINUTE,
        timeWindow: '1 minute',
        keyGenerator: request => request.claims?.userId ?? request.ip,
        errorResponseBuilder: (request, { max, after }) =>
            new Refusal(429, 'rate_limited', `The limit is ${max} requests a minute. Try again in ${after}.`),
    });
};

export default fastifyPlugin(limits, { name: 'limits', dependencies: ['auth'] });
