import { notInFuture } from '@damson/domain/schemas/fields';

/** An answer of "no" that the person can be shown. Any other error is a fault, and stays in the log. */
export class Refusal extends Error {
    constructor(statusCode, code, message, fields) {
        super(message);
        Object.assign(this, { statusCode, code, fields });
    }

    toJSON() {
        return { code: this.code, message: this.message, fields: this.fields };
    }
}

/** `fields` maps the path of each bad value to what is wrong with it. */
export const invalid = fields => new Refusal(400, 'invalid', Object.values(fields)[0], fields);

export const invalidFrom = zodError =>
    invalid(
        Object.fromEntries(
            zodError.issues.slice(0, 20).map(issue => [issue.path.join('.') || 'body', issue.message]),
        ),
    );

/** It has a code of its own because time mends it: a flight can date an unsent record ahead of her today. */
export const inFuture = field => new Refusal(400, 'in_future', notInFuture(), { [field]: notInFuture() });

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in again to carry on.');

export const forbidden = message => new Refusal(403, 'forbidden', message);

/** Also the answer for what belongs to someone else, so that its existence is not given away. */
export const notFound = () => new Refusal(404, 'not_found', 'This is no longer available.');

export const tooLate = () =>
    new Refusal(408, 'too_late', 'That took too long, and was not saved. Try again.');

export const rateLimited = max =>
    new Refusal(429, 'rate_limited', `The limit is ${max} requests a minute. Try again in a moment.`);
