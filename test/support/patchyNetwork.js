import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK } from '../../dev/server/settings.js';

/**
 * Stands between a phone and an API node. A socket is cut, in place of passing on what the server sent,
 * whenever `cutsAt(text)` says so. Plain requests always get through.
 */
export const patchyNetwork = async apiUrl => {
    const connections = new Set();
    const network = { cuts: 0, cutsAt: () => false };

    const proxy = net.createServer({ noDelay: true }, phone => {
        const api = net.connect({ host: LOOPBACK, port: new URL(apiUrl).port, noDelay: true });
        const cut = () => [phone, api].forEach(end => end.destroy());
        let isSocket = false;

        connections.add(phone);
        [phone, api].forEach(end => end.on('error', cut).on('close', cut));
        phone.once('data', request => (isSocket = request.includes('/socket.io/'))).pipe(api);
        api.on('data', chunk => {
            if (isSocket && network.cutsAt(chunk.toString())) {
                network.cuts += 1;
                cut();
            } else {
                phone.write(chunk);
            }
        });
    });
    await once(proxy.listen(0, LOOPBACK), 'listening');

    return Object.assign(network, {
        url: `http://${LOOPBACK}:${proxy.address().port}`,
        close: () => {
            proxy.close();
            connections.forEach(connection => connection.destroy());
        },
    });
};
