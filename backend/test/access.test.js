import { features, household, sendAs, watchRoutes } from './support/goodRequests.js';
import { testServer } from './support/testServer.js';

const routes = watchRoutes();
const server = testServer();

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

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
        const { all } = await household(server, describeRequests);
        all.forEach(request => described.add(request.route + (request.public ? ' (public)' : '')));
    }
    const registered = [...routes].map(([route, { config }]) => route + (config?.public ? ' (public)' : ''));
    expect([...described].sort()).toEqual(registered.sort());
});

test.each(features)('the routes of %s answer only to their owners', async (file, describeRequests) => {
    const [owners, others] = [
        await household(server, describeRequests),
        await household(server, describeRequests),
    ];

    for (const [index, request] of owners.requests.entries()) {
        const { route } = request;
        expect((await sendAs(server.stranger, request)).status, `${route} as a stranger`).toBe(401);

        for (const outsider of [others.client, others.coach]) {
            const isClosedToHer =
                route.includes(':') || (route.includes(' /coach/') && outsider.role === 'client');
            if (isClosedToHer) {
                expect((await sendAs(outsider, request)).status, `${route} as another ${outsider.role}`).toBe(
                    404,
                );
            } else if (route.startsWith('GET')) {
                const answer = JSON.stringify((await sendAs(outsider, request)).body);
                expect(answer, route).not.toMatch(new RegExp(`${owners.client.id}|${owners.coach.id}`));
            }
        }

        for (const borrowing of borrowings(request, others.requests[index])) {
            expect((await sendAs(borrowing.as, borrowing)).status, `${route} with someone else's id`).toBe(
                404,
            );
        }
    }

    for (const request of owners.requests) {
        expect((await sendAs(request.as, request)).status, `${request.route} as its owner`).toBeLessThan(300);
    }
});
