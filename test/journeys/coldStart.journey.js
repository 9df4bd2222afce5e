import { randomUUID } from 'node:crypto';

import { expect, shown, test, TODAY } from '../support/journey.js';

const SOCKET_ACCEPTED = /^40\{/;

test('opening the app with an expired token asks for her records once', async ({ server, openPhone }) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const page = await openPhone(client);
    await page.goto('about:blank');

    const evening = new Date(`${TODAY}T19:00:00Z`);
    server.setClock(evening);
    await page.context().clock.setSystemTime(evening);
    const [urls, frames] = [[], []];
    page.on('request', request => urls.push(request.url()));
    page.on('websocket', socket => socket.on('framereceived', ({ payload }) => frames.push(payload)));
    await page.goto(server.previewUrl);
    await expect.poll(() => frames).toContainEqual(expect.stringMatching(SOCKET_ACCEPTED));

    // By the time that a live change shows, whatever connecting set off has been sent.
    await coach.put(`${client.path}/habits/${randomUUID()}`, { title: 'A walk', kind: 'check', days: [1] });
    await expect(shown(page, 'A walk')).toBeVisible();

    expect(urls.filter(url => /snapshot.*workout-logs/.test(url))).toHaveLength(1);
});
