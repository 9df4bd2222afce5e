import { subscribe } from 'node:diagnostics_channel';

import { testServer, TODAY } from './support/testServer.js';

// Each file in access/ makes records for a coach and her client, and gives one good request per route:
// `{ route, as, params?, query?, body?, chosenIds? }`, or `{ route, public: true }`. `chosenIds` names body
// fields whose id the caller makes up. The requests run in the order given, so deletions come last.
const features = Object.entries(import.meta.glob('./access/*.js', { eager: true, import: 'default' }));

const registered = [];
subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, config }) => {
        for (const verb of [method].flat().filter(name => name !== 'HEAD')) {
            registered.push(`${verb} ${url}${config?.public ? ' (public)' : ''}`);
        }
    }),
);

const server = testServer();

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const household = async describeRequests => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const all = await describeRequests({ coach, client, server, today: TODAY });
    const requests = all
        .filter(request => !request.public)
        .map(request => ({ ...request, params: { clientId: client.id, ...request.params } }));
    return { coach, client, all, requests };
};

const send = (caller, { route, params, query, body }) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
    return caller.request(method, `${path}?${new URLSearchParams(query)}`, body);
};

/** Copies of `mine`, each with one id swapped for the one in the same place in `theirs`. */
const withOneIdOf = (theirs, mine, skipped) => {
    if (typeof mine === 'string') {
        return UUID.test(mine) && mine !== theirs ? [theirs] : [];
    }
    return Object.keys(mine ?? {})
        .filter(key => !skipped.includes(key))
        .flatMap(key =>
            withOneIdOf(theirs[key], mine[key], skipped).map(value =>
                Object.assign(structuredClone(mine), { [key]: value }),
            ),
        );
};

const borrowings = (theirs, mine) =>
    Object.entries({ params: ['clientId'], query: [], body: mine.chosenIds ?? [] }).flatMap(
        ([part, skipped]) =>
            withOneIdOf(theirs[part], mine[part], skipped).map(value => ({ ...mine, [part]: value })),
    );

test('every registered route is described in access/, and is public only where it says so', async () => {
    const described = new Set();
    for (const [, describeRequests] of features) {
        const { all } = await household(describeRequests);
        all.forEach(request => described.add(request.route + (request.public ? ' (public)' : '')));
    }
    expect([...described].sort()).toEqual([...new Set(registered)].sort());
});

test.each(features)('the routes of %s answer only to their owners', async (file, describeRequests) => {
    const [owners, others] = [await household(describeRequests), await household(describeRequests)];

    for (const [index, request] of owners.requests.entries()) {
        const { route } = request;
        expect((await send(server.stranger, request)).status, `${route} as a stranger`).toBe(401);

        for (const outsider of [others.client, others.coach]) {
            const isClosedToHer =
                route.includes(':') || (route.includes(' /coach/') && outsider.role === 'client');
            if (isClosedToHer) {
                expect((await send(outsider, request)).status, `${route} as another ${outsider.role}`).toBe(
                    404,
                );
            } else if (route.startsWith('GET')) {
                const answer = JSON.stringify((await send(outsider, request)).body);
                expect(answer, route).not.toMatch(new RegExp(`${owners.client.id}|${owners.coach.id}`));
            }
        }

        for (const borrowing of borrowings(request, others.requests[index])) {
            expect((await send(borrowing.as, borrowing)).status, `${route} with someone else's id`).toBe(404);
        }
    }

    for (const request of owners.requests) {
        expect((await send(request.as, request)).status, `${request.route} as its owner`).toBeLessThan(300);
    }
});
