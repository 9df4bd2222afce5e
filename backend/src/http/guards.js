import { forbidden, inFuture, tooLate } from '../refusals.js';

export const notAbandoned = async ({ socket }) => {
    if (socket.readableEnded || socket.destroyed) {
        throw tooLate();
    }
};

// The rest are for routes under /clients/:clientId, where the caller is already known to be her or her coach.

export const onlyClient = async ({ user, client }) => {
    if (user.id !== client.id) {
        throw forbidden('Only the client can change this.');
    }
};

export const onlyCoach = async ({ user, client }) => {
    if (user.id !== client.coachId) {
        throw forbidden('Only your coach can change this.');
    }
};

export const noFutureDate = async ({ body, params, today }) => {
    if ((params.date ?? body.date) > today) {
        throw inFuture('date');
    }
};
