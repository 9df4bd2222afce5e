import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK } from '../../dev/server/settings.js';

const POSTGRES_PORT = 5432;
const PLAIN_REQUEST = /^[A-Z]+ \/(?!socket\.io)/;

/**
 * Stands before API nodes or a database, and gives each new connection to the next of its `targets`. A
 * socket or database connection is cut, in place of passing on what the server sent, whenever
 * `cutsAt(text)` says so. Plain requests always get through, and `sockets` holds the other open connections.
 */
export const patchyNetwork = async (...targets) => {
    const connections = new Set();
    const network = { targets, sockets: new Set(), cuts: 0, cutsAt: () => false };

    const proxy = net.createServer({ noDelay: true }, caller => {
        const { hostname, port } = new URL(network.targets[connections.size % network.targets.length]);
        const server = net.connect({ host: hostname, port: port || POSTGRES_PORT, noDelay: true });
        const cut = () => {
            network.sockets.delete(caller);
            [caller, server].forEach(end => end.destroy());
        };

        connections.add(caller);
        [caller, server].forEach(end => end.on('error', cut).on('close', cut));
        caller
            .once('data', opening => PLAIN_REQUEST.test(opening) || network.sockets.add(caller))
            .pipe(server);
        server.on('data', chunk => {
            if (network.sockets.has(caller) && network.cutsAt(chunk.toString())) {
                network.cuts += 1;
                cut();
            } else {
                caller.write(chunk);
            }
        });
    });
    await once(proxy.listen(0, LOOPBACK), 'listening');

    const url = Object.assign(new URL(targets[0]), { host: `${LOOPBACK}:${proxy.address().port}` });

    return Object.assign(network, {
        url: url.href.replace(/\/$/, ''),
        close: () => {
            proxy.close();
            connections.forEach(connection => connection.destroy());
        },
    });
};
