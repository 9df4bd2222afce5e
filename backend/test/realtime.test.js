import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { PASSWORD } from '../../dev/logins.js';
import { openSocket } from '../../dev/server/sockets.js';
import { connectAs, connectedPair, eventually, startNode } from './support/chat.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const secondPhoneOf = async ({ email }) =>
    connectAs(server, { tokens: await server.stranger.post('/auth/login', { email, password: PASSWORD }) });

test.each([undefined, 'nonsense', { an: 'object' }])(
    'a handshake with the token %j is refused',
    async token => {
        await expect(openSocket(server.url, token)).rejects.toMatchObject({ data: { status: 401 } });
    },
);

test('a token that expires mid-conversation stops working on the open socket', async () => {
    const { client, threadId } = await connectedPair(server);
    server.setClock(`${TODAY}T12:16:00Z`);

    expect((await client.say(threadId, 'Late')).error).toMatchObject({ status: 401, code: 'signed_out' });
});

test('the longest message crosses from one node to another', async () => {
    const { coach, client, threadId } = await connectedPair(server, await startNode(server));

    const stored = await client.say(threadId, '語'.repeat(4000));

    await eventually(() => expect(coach.heard('message:new')).toEqual([stored]));
});

test('a change is told to her coach and her other phone, but not to the phone that made it', async () => {
    const { coach, client } = await connectedPair(server, await startNode(server));
    const otherPhone = await secondPhoneOf(client);
    const change = { clientId: client.id, resource: 'habits' };

    await client.put(`${client.path}/habits/${randomUUID()}`, { title: 'Walk', kind: 'check', days: [1] });

    await eventually(() => expect(coach.heard('records:changed')).toContainEqual(change));
    await eventually(() => expect(otherPhone.heard('records:changed')).toContainEqual(change));
    expect(client.heard('records:changed')).not.toContainEqual(change);
});

test('ending a sign-in drops its socket on any node, and no other', async () => {
    const { coach, client, threadId } = await connectedPair(server, await startNode(server));
    const otherPhone = await secondPhoneOf(coach);

    await server.stranger.post('/auth/logout', { refreshToken: 'of no sign-in' });
    await server.stranger.post('/auth/logout', coach.tokens);

    await eventually(() => expect(coach.socket.connected).toBe(false));
    await client.say(threadId, 'Still there?');
    await eventually(() => expect(otherPhone.heard('message:new')).toHaveLength(1));
});

test('events count toward her rate limit', async () => {
    const { coach, threadId } = await connectedPair(
        server,
        await startNode(server, { RATE_LIMIT_PER_MINUTE: 3 }),
    );

    const answers = await Promise.all(['1', '2', '3'].map(body => coach.say(threadId, body)));

    expect(answers.map(answer => answer.error?.message)).toEqual([
        undefined,
        undefined,
        expect.stringContaining('3 requests a minute'),
    ]);
});

test('an event of more than a megabyte closes its socket', async () => {
    const { client, threadId } = await connectedPair(server);

    await expect(client.say(threadId, 'x'.repeat(1_100_000))).rejects.toThrow('disconnected');
});

test('a node whose database connections are cut tells phones to catch up, and hears again', async () => {
    const name = randomUUID();
    const address = new URL(server.app.settings.DATABASE_URL);
    address.searchParams.set('application_name', name);
    const { coach, client, threadId } = await connectedPair(
        server,
        await startNode(server, { DATABASE_URL: address.href }),
    );

    for (const cuts of [1, 2]) {
        await server.app.db.execute(
            sql`select pg_terminate_backend(pid) from pg_stat_activity where application_name = ${name}`,
        );
        await eventually(() => expect(client.heard('events:missed')).toHaveLength(cuts));
        await client.say(threadId, 'Back?');
        await eventually(() => expect(coach.heard('message:new')).toHaveLength(cuts));
    }
    expect(coach.heard('events:missed')).toHaveLength(2);
});

test('a message that cannot be published is still stored, and heard on its own node', async () => {
    const { coach, client, threadId } = await connectedPair(server);
    await server.app.db.execute(sql`alter table socket_io_attachments rename to out_of_reach`);
    onTestFinished(() =>
        server.app.db.execute(sql`alter table out_of_reach rename to socket_io_attachments`),
    );

    const stored = await client.say(threadId, '語'.repeat(4000));

    await eventually(() => expect(coach.heard('message:new')).toEqual([stored]));
});

test('a node that closes drops its sockets in a way that has them reconnect', async () => {
    const node = await startNode(server);
    const { coach } = await connectedPair(server, node);
    const dropped = new Promise(resolve => coach.socket.once('disconnect', resolve));

    await node.app.close();

    expect(await dropped).toMatch(/^transport /);
});
