import { refusalFor } from '../http/failures.js';
import { parseInput } from '../http/parseInput.js';
import { rateLimited, signedOut } from '../refusals.js';
import { readAccessToken } from '../services/signIns.js';
import { roomOfSignIn, roomsOfUsers } from './rooms.js';

/**
 * Holds the handshake and each event to what a request is held to: a good token, her rate limit and a
 * schema. `events` maps each name to `{ input, handle }`. An event is acknowledged with what its handler
 * gives, or with `{ error: { status, code, message, fields? } }`.
 */
export const serveEvents = (app, io, events, link) => {
    const countRequest = app.createRateLimit();

    const claimsOf = socket => readAccessToken(app, socket.handshake.auth.token);

    const admit = async socket => {
        const claims = claimsOf(socket);
        if (!claims) {
            throw signedOut();
        }
        const { isExceeded, max } = await countRequest({ claims, routeOptions: {} });
        if (isExceeded) {
            throw rateLimited(max);
        }
        return { user: await app.authenticate(claims), signInId: claims.signInId };
    };

    const describe = err => {
        const refusal = refusalFor(err);
        if (refusal.statusCode >= 500) {
            app.log.error({ err }, 'Socket event failed');
        }
        return { status: refusal.statusCode, ...refusal.toJSON() };
    };

    const answer = async (socket, { input, handle }, payload) => {
        try {
            const caller = await admit(socket);
            const { value, error } = parseInput(input, payload);
            if (error) {
                throw error;
            }
            const result = await handle(app, { ...caller, socket }, value);
            // If this node dies before the others have heard, only the sender's repeat will tell them.
            await link.published();
            return result;
        } catch (error) {
            return { error: describe(error) };
        }
    };

    io.use((socket, next) =>
        admit(socket).then(
            ({ user, signInId }) => {
                socket.data.rooms = [...roomsOfUsers(user.id), roomOfSignIn(signInId)];
                next();
            },
            error => {
                const data = describe(error);
                next(Object.assign(new Error(data.message), { data }));
            },
        ),
    );

    io.on('connection', socket => {
        socket.join(socket.data.rooms);
        // A socket that only listens sends no event to be checked.
        socket.conn.on('heartbeat', () => claimsOf(socket) || socket.disconnect(true));

        // One at a time, so that messages sent in a burst are stored in the order they were written.
        let turn = Promise.resolve();
        for (const [name, event] of Object.entries(events)) {
            socket.on(name, (...args) => {
                const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
                turn = turn.then(() => answer(socket, event, args[0])).then(acknowledge);
            });
        }
    });
};
