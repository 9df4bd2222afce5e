import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';

import { LOOPBACK } from '../../dev/server/settings.js';

const OVERTAKEN_BY = 6;

const headOf = ({ method, url, headers }) => {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return `${method} ${url} HTTP/1.1\r\n${lines.join('')}\r\n`;
};

const answer = (response, status, type, text) =>
    response.writeHead(status, { 'content-type': type }).end(text);

const serverFault = response =>
    answer(response, 500, 'application/json', '{"code":"server_fault","message":"Something went wrong."}');

/** What can become of a request. `forward()` gives the server's reply, and `hold()` delivers it much later. */
const FATES = {
    delivered: async ({ forward, response }) => {
        const { status, headers, body } = await forward();
        response.writeHead(status, headers).end(body);
    },
    dropped: ({ response }) => response.destroy(),
    replyLost: ({ forward, response }) => forward().then(() => response.destroy()),
    replyCutShort: async ({ forward, response }) => {
        const { status, headers, body } = await forward();
        response.writeHead(status, headers).write(body.subarray(0, 10), () => response.destroy());
    },
    faultBefore: ({ response }) => serverFault(response),
    faultAfter: ({ forward, response }) => forward().then(() => serverFault(response)),
    gatewayError: ({ response }) => answer(response, 502, 'text/html', '<h1>Bad gateway</h1>'),
    holdingPage: ({ response }) => answer(response, 200, 'text/html', '<h1>Back soon</h1>'),
    // The phone gave up, but its kernel sends the request when the signal returns, and then hangs up.
    arrivesLate: ({ hold, response }) => {
        hold();
        response.destroy();
    },
};

export const FAULTS = Object.keys(FATES).filter(fate => fate !== 'delivered');

/** Stands between a phone and the API. `faultOf(request)` names one of `FAULTS`, or none. */
export const faultyGateway = async (apiUrl, faultOf) => {
    const api = { host: LOOPBACK, port: new URL(apiUrl).port, noDelay: true };
    const underWay = new Set();
    const tunnels = new Set();
    const held = new Map();
    let count = 0;

    const sendAndHangUp = bytes =>
        new Promise(resolve =>
            net.connect(api).on('error', resolve).on('close', resolve).end(bytes).resume(),
        );

    const handle = async (request, response) => {
        const body = await buffer(request);
        const { method, url } = request;
        const headers = { ...request.headers, 'content-length': body.length };
        delete headers['transfer-encoding'];

        const forward = async () => {
            const sent = http.request({ ...api, method, path: url, headers }).end(body);
            const [reply] = await once(sent, 'response');
            return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
        };
        const turn = ++count;
        const hold = () =>
            held.set(
                turn + OVERTAKEN_BY,
                Buffer.concat([Buffer.from(headOf({ method, url, headers })), body]),
            );

        await FATES[faultOf(request) ?? 'delivered']({ forward, hold, response });
        if (held.has(turn)) {
            await sendAndHangUp(held.get(turn));
        }
    };

    const gateway = http.createServer((request, response) => {
        const handling = handle(request, response)
            .catch(() => response.destroy())
            .then(() => underWay.delete(handling));
        underWay.add(handling);
    });

    gateway.on('upgrade', (request, phone) => {
        const server = net.connect(api);
        const cut = () => {
            tunnels.delete(cut);
            [phone, server].forEach(end => end.destroy());
        };
        tunnels.add(cut);
        [phone, server].forEach(end => end.on('error', cut).on('close', cut));
        server.write(headOf(request));
        phone.pipe(server).pipe(phone);
    });
    await once(gateway.listen(0, LOOPBACK), 'listening');

    const cutSockets = () => tunnels.forEach(cut => cut());

    return {
        url: `http://${LOOPBACK}:${gateway.address().port}`,
        cutSockets,
        settled: () => Promise.all(underWay),
        close: () => {
            cutSockets();
            gateway.close().closeAllConnections();
        },
    };
};
