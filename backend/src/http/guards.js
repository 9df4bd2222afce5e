import { notInFuture } from '@damson/domain/schemas/fields';

import { forbidden, invalid } from '../refusals.js';

// For routes under /clients/:clientId, where the caller is already known to be her or her coach.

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
        throw invalid({ date: notInFuture() });
    }
};
