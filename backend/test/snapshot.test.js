import { SNAPSHOT_PARTS } from '@damson/domain/snapshot';

import { caller } from '../../dev/server/people.js';
import { startNode } from './support/chat.js';
import { features, household, sendAs } from './support/goodRequests.js';
import { testServer } from './support/testServer.js';
import { itemsOf } from './support/training.js';

const server = testServer();

test('each record in a snapshot is exactly as its list gives it, whatever the database’s time zone', async () => {
    const address = new URL(server.app.settings.DATABASE_URL);
    address.searchParams.set('options', '-c TimeZone=America/St_Johns -c DateStyle=SQL');
    const node = await startNode(server, { DATABASE_URL: address.href });
    const compared = new Set();

    for (const [, describeRequests] of features) {
        const { client, requests } = await household(server, describeRequests);
        for (const write of requests.filter(({ route }) => /^(PUT|PATCH|POST) \/clients/.test(route))) {
            await sendAs(write.as, write);
        }
        const snapshot = await caller(node.url, client.tokens.accessToken).get(`${client.path}/snapshot`);

        for (const part of SNAPSHOT_PARTS.filter(name => snapshot[name].length > 0)) {
            const [{ habitId }] = snapshot[part];
            const listed = await itemsOf(client, habitId ? `${part}?habitId=${habitId}` : part);
            expect(new Set(snapshot[part])).toStrictEqual(new Set(listed));
            compared.add(part);
        }
    }

    expect(compared).toEqual(new Set(SNAPSHOT_PARTS));
});
