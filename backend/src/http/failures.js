import { Refusal } from '../refusals.js';

/** What the caller is told of any error. */
export const refusalFor = error => {
    if (error instanceof Refusal) {
        return error;
    }
    if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
        return new Refusal(413, 'too_large', 'A request can hold at most 1 MB.');
    }
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new Refusal(error.statusCode, 'bad_request', error.message);
    }
    return new Refusal(500, 'server_fault', 'Something went wrong on our side. Try again in a moment.');
};

export const answerFailure = (error, request, reply) => {
    const refusal = refusalFor(error);
    if (refusal.statusCode >= 500) {
        request.log.error({ err: error, req: request }, 'Request failed');
    }
    return reply.code(refusal.statusCode).send(refusal.toJSON());
};
