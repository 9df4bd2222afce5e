import axios, { AxiosError } from 'axios';

const CODES = { 401: 'signed_out', 404: 'not_found', 500: 'server_fault' };

const refusal = (status, body) => ({
    status,
    data: { code: CODES[status] ?? 'invalid', message: 'Refused.', ...body },
});

/**
 * An in-memory API behind axios. Lists under /clients and /coach are kept in `records`, by resource; any
 * other route is added with `on('POST /me/coach', ({ body, params }) => reply)`.
 */
export const installFakeApi = ({ user: firstUser, records = {} }) => {
    let user = firstUser;
    let tokenNumber = 0;
    let latency = 0;
    const faults = [];
    const requests = [];

    const issueTokens = () => ({
        accessToken: `access-${++tokenNumber}`,
        refreshToken: `refresh-${tokenNumber}`,
    });

    const routes = {
        'GET /health': () => ({ status: 'ok' }),
        'POST /auth/login': () => ({ ...issueTokens(), user }),
        'POST /auth/refresh': issueTokens,
        'POST /auth/logout': () => null,
        'GET /coach/invite': () => ({ code: 'PLUM2345' }),
        'GET /me': () => user,
        'PATCH /me': ({ body }) => (user = { ...user, ...body }),
    };

    const answerFromRecords = ({ method, url, params, body }) => {
        const [, clientId, resource, id] =
            url.match(/^\/(?:clients\/([^/]+)|coach)\/([^/]+)(?:\/([^/]+))?$/) ?? [];
        const list = records[resource] ?? [];
        if (!resource) {
            return refusal(404);
        }
        if (resource === 'snapshot') {
            return {
                status: 200,
                data: Object.fromEntries(params.parts.split(',').map(part => [part, records[part] ?? []])),
            };
        }
        if (method === 'GET') {
            return { status: 200, data: { items: list, next: null } };
        }
        const saved =
            method === 'DELETE' ? null : { ...list.find(record => record.id === id), id, clientId, ...body };
        records[resource] = [saved, ...list.filter(record => record.id !== id)].filter(Boolean);
        return { status: 200, data: saved };
    };

    const answer = async (request, authorization) => {
        const isPublic = /^\/(auth|health)/.test(request.url);
        if (!isPublic && authorization !== `Bearer access-${tokenNumber}`) {
            return refusal(401);
        }
        return routes[request.route]
            ? { status: 200, data: await routes[request.route](request) }
            : answerFromRecords(request);
    };

    axios.defaults.adapter = async config => {
        const { url, params, data } = config;
        const method = config.method.toUpperCase();
        const request = {
            method,
            url,
            params,
            route: `${method} ${url}`,
            body: typeof data === 'string' ? JSON.parse(data) : data,
        };
        requests.push(request);
        if (latency > 0) {
            await new Promise(resolve => setTimeout(resolve, latency));
        }

        const fault = faults.find(({ pattern, times }) => times > 0 && pattern.test(request.route));
        if (fault) {
            fault.times -= 1;
        }
        const response = fault ? fault.response : await answer(request, config.headers.Authorization);
        if (response?.status !== 200) {
            throw new AxiosError('Request failed', undefined, config, undefined, response);
        }
        return { ...response, data: JSON.stringify(response.data), config };
    };

    return {
        records,
        requests,
        /** The requests so far to this route, or to those that match this pattern. */
        sent: wanted => requests.filter(({ route }) => wanted.test?.(route) ?? route === wanted),
        issueTokens,
        on: (route, reply) => {
            routes[route] = reply;
        },
        delay: milliseconds => {
            latency = milliseconds;
        },
        expireAccessToken: () => {
            tokenNumber += 1;
        },
        /** Answers routes that match with `status`, where 0 is no answer at all. Gives the way to stop. */
        fail: (pattern, status, { times = Infinity, body } = {}) => {
            const fault = { pattern, times, response: status ? refusal(status, body) : undefined };
            faults.push(fault);
            return () => {
                fault.times = 0;
            };
        },
    };
};

export const bodiesSentTo = (api, route) => api.sent(route).map(({ body }) => body);
