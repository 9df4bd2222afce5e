import { randomUUID } from 'node:crypto';

import { LOOPBACK } from '../../../dev/server/settings.js';
import { openSocket } from '../../../dev/server/sockets.js';
import { buildApp } from '../../src/app.js';

export const eventually = check => vi.waitFor(check, { timeout: 30_000, interval: 20 });

/** Another API node on the test server's database, until the test ends. */
export const startNode = async ({ app: first }, overrides) => {
    const app = await buildApp({
        settings: { ...first.settings, ...overrides },
        now: first.now,
        mailer: first.mailer,
    });
    onTestFinished(() => app.close());
    return { app, url: await app.listen({ host: LOOPBACK, port: 0 }) };
};

/** Her socket on `node`, until the test ends. `say(threadId, body)` sends a new message. */
export const connectAs = async (node, person) => {
    const line = await openSocket(node.url, person.tokens.accessToken);
    onTestFinished(() => line.socket.close());
    return {
        ...line,
        say: (threadId, body, more) =>
            line.ask('message:send', { id: randomUUID(), threadId, body, ...more }),
    };
};

/** A coach and her client, each with a socket. The coach's may be on another node. */
export const connectedPair = async (server, coachNode = server) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    return {
        coach: { ...coach, ...(await connectAs(coachNode, coach)) },
        client: { ...client, ...(await connectAs(server, client)) },
        threadId: client.id,
    };
};
