import { randomUUID } from 'node:crypto';

import { PASSWORD } from '../logins.js';

/**
 * Someone who calls the real API, for sample data, tests and benchmarks. `request` gives
 * `{ status, headers, body }` whatever the answer; the verbs give the body, and throw on a refusal.
 */
export const caller = (apiUrl, accessToken) => {
    const request = async (method, path, payload) => {
        const isJson = payload !== undefined && !(payload instanceof FormData);
        const response = await fetch(apiUrl + path, {
            method,
            headers: {
                ...(accessToken && { authorization: `Bearer ${accessToken}` }),
                ...(isJson && { 'content-type': 'application/json' }),
            },
            body: isJson ? JSON.stringify(payload) : payload,
        });
        const { status, headers } = response;
        const text = await response.text();
        return {
            status,
            headers,
            body: headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
        };
    };
    return { request, ...verbsOver(request) };
};

const verbsOver = request => {
    const verb = method => async (path, payload) => {
        const { status, body } = await request(method, path, payload);
        if (status >= 400) {
            throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
        }
        return body;
    };
    return {
        get: verb('GET'),
        post: verb('POST'),
        put: verb('PUT'),
        patch: verb('PATCH'),
        delete: verb('DELETE'),
    };
};

/** A signed-in caller with her profile's fields. Like the app, she refreshes a token that has expired. */
const person = (apiUrl, user, firstTokens) => {
    const tokens = { ...firstTokens };
    const request = async (...call) => {
        const answer = await caller(apiUrl, tokens.accessToken).request(...call);
        if (answer.status !== 401) {
            return answer;
        }
        const refreshed = await caller(apiUrl).request('POST', '/auth/refresh', tokens);
        return refreshed.status === 200
            ? caller(apiUrl, Object.assign(tokens, refreshed.body).accessToken).request(...call)
            : answer;
    };
    const verbs = verbsOver(request);
    const upload = (purpose, bytes, name = 'upload') => {
        const form = new FormData();
        form.append('file', new Blob([bytes]), name);
        return verbs.post(`/media?purpose=${purpose}`, form);
    };
    return { ...user, ...verbs, tokens, request, upload, path: `/clients/${user.id}` };
};

export const peopleAt = apiUrl => {
    const signUp = async (role, { email = `${randomUUID()}@damson.example`, coach, ...profile }) => {
        const { user, ...tokens } = await caller(apiUrl).post('/auth/signup', {
            email,
            password: PASSWORD,
            role,
        });
        const api = caller(apiUrl, tokens.accessToken);
        if (coach) {
            await api.post('/me/coach', await coach.get('/coach/invite'));
        }
        return person(apiUrl, await api.patch('/me', profile), tokens);
    };

    return {
        stranger: caller(apiUrl),
        newCoach: profile => signUp('coach', { displayName: 'Joanna Clarke', ...profile }),
        /** Pass `coach` to have her join one. */
        newClient: profile =>
            signUp('client', {
                displayName: 'Helen Marsh',
                birthYear: 1974,
                heightCm: 166,
                goal: 'fat_loss',
                ...profile,
            }),
    };
};
