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

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in again to carry on.');

export const forbidden = message => new Refusal(403, 'forbidden', message);

/** Also the answer for what belongs to someone else, so that its existence is not given away. */
export const notFound = () => new Refusal(404, 'not_found', 'This is no longer available.');
