import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import ApiError from '../api/ApiError';

const ANSWER_WITHIN_MS = 10_000;
const LONGEST_WAIT_MS = 30_000;

/** One account's socket. Between `start` and its stop it keeps itself connected, with a fresh token. */
export const createConnection = ({ apiUrl, http }) => {
    let offeredToken;
    let rejections = 0;
    let timer;
    let isStarted = false;

    // WebSocket alone, since polling would have to reach the same node each time.
    const socket = io(apiUrl, {
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
        auth: offer => {
            offeredToken = http.getTokens().accessToken;
            offer({ token: offeredToken });
        },
    });

    const reconnect = () => {
        clearTimeout(timer);
        if (isStarted) {
            socket.disconnect().connect();
        }
    };

    // Socket.IO tries again by itself after a failure of the network, but not once the server has said no.
    const reconnectLater = () => {
        clearTimeout(timer);
        if (isStarted) {
            timer = setTimeout(reconnect, Math.min(1000 * 2 ** rejections, LONGEST_WAIT_MS));
        }
    };

    const recoverFromRejection = async ({ data }) => {
        rejections += 1;
        if (data?.status !== 401) {
            return reconnectLater();
        }
        if (offeredToken === http.getTokens().accessToken) {
            await http.refresh();
        }
        return rejections > 1 ? reconnectLater() : reconnect();
    };

    socket.on('connect', () => {
        rejections = 0;
    });
    socket.on('connect_error', error => socket.active || recoverFromRejection(error).catch(reconnectLater));
    socket.on('disconnect', reason => reason === 'io server disconnect' && reconnectLater());

    /** Gives the server's acknowledgement, or throws an ApiError. Nothing is buffered for later. */
    const ask = async (event, payload) => {
        if (!socket.connected) {
            throw ApiError.unreachable();
        }
        const askedOn = socket.id;
        const answer = await socket
            .timeout(ANSWER_WITHIN_MS)
            .emitWithAck(event, payload)
            .catch(() => ({ error: ApiError.unreachable() }));
        if (!answer.error) {
            return answer;
        }
        // It has stalled, or its token has expired.
        if ([0, 401].includes(answer.error.status) && socket.id === askedOn) {
            reconnect();
        }
        throw new ApiError(answer.error);
    };

    return {
        ask,
        on: (event, listener) => socket.on(event, listener),
        whenConnected: async () =>
            socket.connected || new Promise(resolve => socket.once('connect', resolve)),

        /** Gives the way to stop. */
        start: () => {
            isStarted = true;
            socket.connect();
            // A socket can look connected long after its network has gone.
            const stopWatchingNetwork = onlineManager.subscribe(reconnect);
            const stopWatchingFocus = focusManager.subscribe(
                isInFront => isInFront && !socket.connected && reconnect(),
            );

            return () => {
                isStarted = false;
                clearTimeout(timer);
                stopWatchingNetwork();
                stopWatchingFocus();
                socket.disconnect();
            };
        },
    };
};
