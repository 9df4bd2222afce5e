import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import net from 'node:net';

import { testServer, TODAY } from './support/testServer.js';

const answered = [];
subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onSend', async request => {
        answered.push(request.method);
    }),
);

const server = testServer();

test('a deletion that the phone gave up on does not remove a record that she has since put back', async () => {
    const client = await server.newClient();
    const path = `${client.path}/measurements/${randomUUID()}`;
    await client.put(path, { site: 'weight', date: TODAY, value: 70 });
    const { hostname: host, port } = new URL(server.url);
    const headers = `host: ${host}\r\nauthorization: Bearer ${client.tokens.accessToken}`;

    // The lock holds the request at its sign-in check until the hang-up has arrived too.
    await server.app.db.transaction(async tx => {
        await tx.execute('lock table sign_ins');
        const late = net.connect({ host, port }).end(`DELETE ${path} HTTP/1.1\r\n${headers}\r\n\r\n`);
        await once(late.resume(), 'close');
    });
    await vi.waitUntil(() => answered.includes('DELETE'), 30_000);

    expect((await client.get(`${client.path}/measurements`)).items).toHaveLength(1);
});
