import { LogController } from 'fastify';

// Addresses can hold a signed link or a sign-in token, and database errors quote their parameters.
// The log therefore gets a request's route and an error's kind and frames, and nothing else of either.
const serializers = {
    req: request => ({ method: request.method, route: request.routeOptions?.url }),
    err: error => ({
        type: error.constructor.name,
        code: error.cause?.code ?? error.code,
        constraint: error.cause?.constraint,
        stack: error.stack?.replace(error.message, ''),
    }),
};

// Libraries log an error under its own message, and pino does so too when it is given no other.
function logMethod([details, message, ...rest], write) {
    const err = details instanceof Error ? details : details?.err;
    if (err && (message ?? err.message) === err.message) {
        write.call(this, { err }, 'Unexpected error');
    } else {
        write.call(this, details, message, ...rest);
    }
}

class OneLineARequest extends LogController {
    incomingRequest() {}

    requestCompleted(err, request, reply) {
        const details = { req: request, res: reply, responseTime: reply.elapsedTime };
        if (err) {
            request.log.error({ ...details, err }, 'Request failed');
        } else {
            request.log.info(details, 'Request completed');
        }
    }
}

export const loggingOptions = level => ({
    logger: { level, serializers, hooks: { logMethod } },
    logController: new OneLineARequest(),
});
