import { roomOfSignIn, roomsOfUsers } from './rooms.js';

/** Passes the app's own events to the sockets that they concern, on every node. No write waits for it. */
export const relayAppEvents = ({ events }, io) => {
    // To Socket.IO, an empty list of rooms means everybody.
    const inRooms = (rooms, act) => rooms.length > 0 && setImmediate(() => act(io.in(rooms)));

    events.on('recordsChanged', ({ clientId, coachId, resource, signInId }) =>
        inRooms(roomsOfUsers(clientId, coachId), sockets =>
            sockets
                .except(signInId ? roomOfSignIn(signInId) : [])
                .emit('records:changed', { clientId, resource }),
        ),
    );

    events.on('signInsEnded', ({ signInIds }) =>
        inRooms(signInIds.map(roomOfSignIn), sockets => sockets.disconnectSockets(true)),
    );
};
