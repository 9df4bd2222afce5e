import { io } from 'socket.io-client';

/**
 * A connected socket, for sample data, tests and benchmarks. `ask(event, payload)` gives the
 * acknowledgement, and `heard(event)` the payloads received so far. Rejects when the handshake is refused.
 */
export const openSocket = (apiUrl, token) => {
    const socket = io(apiUrl, {
        transports: ['websocket'],
        forceNew: true,
        reconnection: false,
        auth: { token },
    });
    const received = [];
    socket.onAny((event, payload) => received.push({ event, payload }));

    const line = {
        socket,
        ask: (event, payload) => socket.timeout(30_000).emitWithAck(event, payload),
        heard: name => received.filter(({ event }) => event === name).map(({ payload }) => payload),
    };

    return new Promise((resolve, reject) => {
        socket.once('connect', () => resolve(line));
        socket.once('connect_error', reject);
    });
};
