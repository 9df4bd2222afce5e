import { randomUUID } from 'node:crypto';

import { importedFields } from '@damson/domain/schemas/devices';

import { chatEvents } from '../src/realtime/chatEvents.js';
import { variantsOf } from './support/badValues.js';
import { connectedPair } from './support/chat.js';
import { features, household, watchRoutes } from './support/goodRequests.js';
import { pastLimits } from './support/pastLimits.js';
import { testServer, TODAY } from './support/testServer.js';

const routes = watchRoutes();
const server = testServer();

const INTERNALS = /node_modules|\.js:\d|FST_|fastify|postgres|failed query|violates|TypeError/i;

// These are only ever hashed or compared, so any text will do.
const isSecret = ({ path, leaf }) => /password|token/i.test(path.at(-1)) && typeof leaf === 'string';

const flawIn = ({ status, body }, variant) => {
    if (status < 400) {
        return variant.isNonsense && !isSecret(variant) ? 'was accepted' : null;
    }
    const { code, message, fields, ...rest } = body;
    const isPlain = /^[a-z_]+$/.test(code) && message && Object.keys(rest).length === 0;
    return status < 500 && isPlain && !INTERNALS.test(JSON.stringify(body))
        ? null
        : `got ${status} ${JSON.stringify(body).slice(0, 100)}`;
};

const flawsAmong = async (name, variants, send) => {
    const flaws = [];
    const queue = variants.values();
    const work = async () => {
        for (const variant of queue) {
            const flaw = flawIn(await send(variant.value), variant);
            if (flaw) {
                flaws.push(
                    `${name} ${variant.path.join('.')} = ${JSON.stringify(variant.leaf)?.slice(0, 40)} ${flaw}`,
                );
            }
        }
    };
    await Promise.all([work(), work(), work(), work()]);
    return flaws;
};

const asText = value => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

const send = async ({ route, as, params, query = {}, body, text = JSON.stringify(body), headers }) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(asText(params[name])));
    const search = Object.entries(query).flatMap(([key, value]) =>
        value === undefined ? [] : [[key, asText(value)]],
    );
    const isForm = body instanceof FormData;
    const response = await server.app.inject({
        method,
        url: `${path}?${new URLSearchParams(search)}`,
        headers: {
            ...(as && { authorization: `Bearer ${as.tokens.accessToken}` }),
            ...(text !== undefined && !isForm && { 'content-type': 'application/json' }),
            ...headers,
        },
        body: isForm ? body : text,
    });
    return { status: response.statusCode, body: response.statusCode >= 400 && response.json() };
};

const fitsAnAddress = ({ path, isMistyped }) => path.length > 0 && !isMistyped;

const flawsOfRoute = async request => {
    const { params, querystring: query, body } = routes.get(request.route).schema ?? {};
    // One hook reads the client's id for every route beneath it.
    const isCoveredElsewhere = ({ path }) => path[0] === 'clientId' && !request.route.endsWith('/snapshot');
    const flaws = [];
    for (const [part, schema] of Object.entries({ query, body, params }).filter(([, schema]) => schema)) {
        const variants = variantsOf(schema, request[part]).filter(
            variant => part === 'body' || (fitsAnAddress(variant) && !isCoveredElsewhere(variant)),
        );
        flaws.push(
            ...(await flawsAmong(request.route, variants, value => send({ ...request, [part]: value }))),
        );
    }
    return flaws;
};

const expectRecordsToOpen = async ({ client, coach }) => {
    expect(JSON.stringify(await client.get(`${client.path}/snapshot`))).not.toMatch(
        /NaN|Invalid Date|\[object/,
    );
    expect((await client.request('GET', '/me/export')).status).toBe(200);
    expect((await coach.request('GET', '/coach/clients')).status).toBe(200);
};

test.each(features)(
    'the routes of %s refuse nonsense plainly, and survive odd values',
    async (file, describe) => {
        const home = await household(server, describe);
        const open = home.all.filter(request => request.public);
        const flaws = [];
        for (const request of [
            ...home.requests,
            ...open.map(({ route }) => ({ route, params: { id: randomUUID() } })),
        ]) {
            flaws.push(...(await flawsOfRoute(request)));
            if (request.body) {
                await expectRecordsToOpen(home);
            }
        }
        expect(flaws).toEqual([]);
    },
);

test.each(Object.keys(chatEvents))('the socket event %s refuses nonsense plainly', async name => {
    const { client, coach, threadId } = await connectedPair(server);
    const variants = variantsOf(chatEvents[name].input, { id: threadId, threadId, body: 'Hello' });

    const flaws = await flawsAmong(name, variants, async payload => {
        // Under one id, each message after the first would be answered as a repeat.
        const { error } = await client.ask(
            name,
            payload?.id === threadId ? { ...payload, id: randomUUID() } : payload,
        );
        const { status = 200, ...body } = error ?? {};
        return { status, body };
    });

    expect(flaws).toEqual([]);
    await expectRecordsToOpen({ client, coach });
});

test.each([
    ['daily_stat', { date: TODAY, steps: 4000, sleepMin: 400 }],
    ['measurement', { date: TODAY, site: 'weight', value: 70 }],
    ['meal', { date: TODAY, slot: 'lunch', name: 'Soup', kcal: 300 }],
    ['workout', { title: 'Walk', startedAt: `${TODAY}T07:00:00Z`, endedAt: `${TODAY}T08:00:00Z` }],
])('an imported %s that holds nonsense is rejected', async (kind, good) => {
    const home = await household(server, () => []);
    const variants = variantsOf(importedFields[kind], good).filter(
        ({ path }) => path.length > 0 && !['sets', 'planned'].includes(path[0]),
    );
    const records = variants.map(({ value }, index) => ({ kind, externalId: index, ...value }));

    const { rejected } = await home.client.post(`${home.client.path}/imports`, {
        provider: 'Phone',
        records,
    });

    const accepted = variants.filter((variant, index) => !rejected.some(record => record.index === index));
    expect(accepted.filter(({ isNonsense, path }) => isNonsense && path[0] in good)).toEqual([]);
    expect(accepted.length).toBeGreaterThan(0);
    await expectRecordsToOpen(home);
});

test.each([
    ['broken JSON', { text: '{"units":' }],
    ['an empty body', { text: '' }],
    ['a poisoned prototype', { text: '{"__proto__":{"role":"coach"}}' }],
    ['a number too large for JSON', { text: '{"heightCm":1e999}' }],
    ['100,000 levels of nesting', { text: `{"units":${'['.repeat(1e5)}${']'.repeat(1e5)}}` }],
    ['XML', { text: '<units/>', headers: { 'content-type': 'application/xml' } }],
    ['a token that is no token', { body: {}, headers: { authorization: 'Bearer a.b.c' } }],
    ['a broken escape in the address', { route: 'GET /media/%zz/link' }],
])('%s is refused plainly', async (name, request) => {
    const answer = await send({ route: 'PATCH /me', as: await server.newClient(), ...request });

    expect(flawIn(answer, { path: [], isNonsense: true })).toBeNull();
});

test('past each limit, the refusal names it', async () => {
    for (const [what, words, sendPastLimit] of await pastLimits(server)) {
        const { status, body } = await sendPastLimit();
        expect([400, 413, 415, 429], what).toContain(status);
        expect(body.message, what).toContain(words);
    }
});
