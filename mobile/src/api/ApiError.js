/** The server's `{ code, message, fields }` with its `status`, which is 0 when there was no answer. */
class ApiError extends Error {
    constructor({ status, code, message, fields }) {
        super(message);
        Object.assign(this, { status, code, fields });
    }

    static unreachable() {
        return new ApiError({ status: 0, code: 'offline' });
    }

    /** A proxy or a hotel's login page can answer in the server's place, and has stored or refused nothing. */
    static notFromServer() {
        return new ApiError({ status: 502, code: 'server_fault' });
    }

    static from({ response }) {
        if (!response) {
            return ApiError.unreachable();
        }
        return response.data?.code
            ? new ApiError({ ...response.data, status: response.status })
            : ApiError.notFromServer();
    }

    /** Asking again would get the same answer. */
    get isRefusal() {
        return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
    }
}

export default ApiError;
