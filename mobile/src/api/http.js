import { ACCESS_TOKEN_MS, REQUEST_TIMEOUT_MS } from '@damson/domain/timeLimits';
import axios from 'axios';

import ApiError from './ApiError';

const verbsOver = request => ({
    request,
    get: (url, params) => request({ method: 'get', url, params }),
    post: (url, data = {}, options) => request({ method: 'post', url, data, ...options }),
    put: (url, data) => request({ method: 'put', url, data }),
    patch: (url, data) => request({ method: 'patch', url, data }),
    delete: url => request({ method: 'delete', url }),
});

// The server answers with JSON or with nothing, and axios leaves whatever else as text.
const bodyOf = ({ status, data }) =>
    typeof data === 'string' && status !== 204 ? Promise.reject(ApiError.notFromServer()) : data;

/** Each verb gives the reply's body, or throws an ApiError. */
export const createPublicHttp = apiUrl => {
    const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

    return verbsOver(config =>
        client.request(config).then(bodyOf, error => Promise.reject(ApiError.from(error))),
    );
};

/** Bound to one sign-in for good, so that a late request can never go out under another account. */
export const createSignedInHttp = ({ publicHttp, tokens: firstTokens, onTokens, onSignedOut }) => {
    let tokens = firstTokens;
    let refreshing = null;

    const exchangeTokens = async () => {
        try {
            const { refreshToken, accessToken } = tokens;
            const answer = await publicHttp.post('/auth/refresh', { refreshToken, accessToken });
            const fresh = { ...answer, obtainedAt: Date.now() };
            // Stored first: using the new token is what retires the old one.
            await onTokens(fresh);
            tokens = fresh;
        } catch (error) {
            if (error.status === 401) {
                onSignedOut(error);
            }
            throw error;
        } finally {
            refreshing = null;
        }
    };

    const refresh = () => (refreshing ??= exchangeTokens());

    const send = config =>
        publicHttp.request({
            ...config,
            headers: { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` },
        });

    const request = async config => {
        // As at most starts of the app: sending first would only have every request refused once.
        if (Date.now() - tokens.obtainedAt > ACCESS_TOKEN_MS) {
            await refresh();
        }
        const usedTokens = tokens;
        try {
            return await send(config);
        } catch (error) {
            if (error.status !== 401) {
                throw error;
            }
            if (tokens === usedTokens) {
                await refresh();
            }
            return send(config);
        }
    };

    return { ...verbsOver(request), refresh, getTokens: () => tokens };
};
