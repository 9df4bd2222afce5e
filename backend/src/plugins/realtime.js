import fastifyPlugin from 'fastify-plugin';
import { Server } from 'socket.io';

import { chatEvents } from '../realtime/chatEvents.js';
import { serveEvents } from '../realtime/gate.js';
import { openNodeLink } from '../realtime/nodeLink.js';
import { relayAppEvents } from '../realtime/relay.js';

const realtime = async app => {
    const link = openNodeLink(app, { onRestored: () => io.emit('events:missed') });
    const io = new Server(app.server, {
        adapter: link.adapter,
        serveClient: false,
        maxHttpBufferSize: app.initialConfig.bodyLimit,
    });

    serveEvents(app, io, chatEvents, link);
    relayAppEvents(app, io);
    await link.settled();

    const upgraded = new Set();
    app.server.on('upgrade', (request, connection) => {
        upgraded.add(connection);
        connection.once('close', () => upgraded.delete(connection));
    });

    // Cut rather than asked to leave: a phone without signal never answers, and the rest just reconnect.
    app.addHook('preClose', async () => {
        io.engine.close();
        upgraded.forEach(connection => connection.destroy());
    });

    app.addHook('onClose', async () => {
        await link.settled();
        await io.close();
        await link.close();
    });
};

export default fastifyPlugin(realtime, { name: 'realtime', dependencies: ['auth', 'limits'] });
