import { ROSTER_KEY } from '../offline/resources';
import { createConnection } from './connection';
import { createHeldMessages } from './heldMessages';
import { refetchFailures } from './refetchFailures';
import { createSeenMessages } from './seenMessages';
import { createThreadList, THREADS_KEY } from './threadList';
import { createTyping } from './typing';

const GATHER_MS = 500;

/** Fetches a query again shortly, once for a whole burst of events. */
const createRefresher = queryClient => {
    const timers = new Map();

    const refresh = async queryKey => {
        timers.delete(queryKey);
        await queryClient.cancelQueries({ queryKey });
        await queryClient.invalidateQueries({ queryKey });
    };

    return {
        soon: queryKey =>
            timers.has(queryKey) || timers.set(queryKey, setTimeout(refresh, GATHER_MS, queryKey)),
        stop: () => {
            timers.forEach(timer => clearTimeout(timer));
            timers.clear();
        },
    };
};

/** An account's live side, outside React: it sends her messages, and keeps her cache up with the server. */
export const createRealtime = (account, apiUrl) => {
    const { cache, http, user } = account;
    const connection = createConnection({ apiUrl, http });
    const refresher = createRefresher(cache.queryClient);
    const heldMessages = createHeldMessages(account);
    const threadList = createThreadList(account, heldMessages);
    let wasAway = false;

    const takeMessage = message => {
        heldMessages.add(message);
        threadList.add(message);
        refresher.soon(THREADS_KEY);
    };

    const takeReceipt = receipt => {
        heldMessages.tick(receipt);
        threadList.tick(receipt);
        refresher.soon(THREADS_KEY);
    };

    const seenMessages = createSeenMessages(account, connection, takeReceipt);

    // Its usual fetch also writes her time zone, which two phones of hers would tell each other for ever.
    const rereadProfile = async () =>
        cache.absorb({ clientId: user.id, resource: 'profile', recordId: user.id }, await http.get('/me'));

    const takeChange = ({ clientId, resource }) => {
        if (clientId === user.id && resource === 'profile') {
            // Failing that, it is fetched when the socket or the app next comes back.
            rereadProfile().catch(() => {});
        } else {
            cache.refresh(clientId, resource);
        }
        refresher.soon(ROSTER_KEY);
        if (['profile', 'messages'].includes(resource)) {
            refresher.soon(THREADS_KEY);
        }
    };

    const isChat = ({ queryKey }) => queryKey[0] === THREADS_KEY[0] || queryKey[2] === 'messages';
    const isLive = query => isChat(query) || ['clients', 'coach'].includes(query.queryKey[0]);

    // Cancelled first, since a fetch that began earlier may have missed what the socket also missed.
    const catchUp = async predicate => {
        await cache.queryClient.cancelQueries({ predicate, type: 'active' });
        await cache.queryClient.invalidateQueries({ predicate });
    };

    connection.on('message:new', takeMessage);
    connection.on('read', takeReceipt);
    connection.on('records:changed', takeChange);
    connection.on('events:missed', () => catchUp(isLive));
    connection.on('connect', () => {
        account.sendNow();
        seenMessages.report();
        // On a clean start her records are being fetched at this very moment.
        catchUp(wasAway ? isLive : isChat);
    });
    connection.on('disconnect', () => {
        wasAway = true;
    });
    connection.on('connect_error', error => {
        // Most starts find the token expired, and then the fetch of her records waits for the same refresh.
        wasAway ||= error.data?.status !== 401;
    });

    // Waiting, rather than failing, is what keeps time without a socket from counting as a refusal.
    const sendMessage = async ({ recordId, fields }) => {
        await connection.whenConnected();
        const message = await connection.ask('message:send', { ...fields, id: recordId });
        takeMessage(message);
        return message;
    };

    return {
        heldMessages,
        threadList,
        seenMessages,
        typing: createTyping(connection),

        /** Gives the way to stop. */
        start: () => {
            account.senders.messages = sendMessage;
            const disconnect = connection.start();
            const stopRefetching = refetchFailures(cache.queryClient, connection);
            return () => {
                disconnect();
                stopRefetching();
                refresher.stop();
            };
        },
    };
};
