import { randomUUID } from 'node:crypto';

import { QueryObserver } from '@tanstack/react-query';

import { createPublicHttp, createSignedInHttp } from '../../mobile/src/api/http.js';
import { openAccount } from '../../mobile/src/offline/account.js';
import { openFolder } from '../../mobile/src/offline/folder.js';
import { fromPages } from '../../mobile/src/realtime/heldMessages.js';
import { createRealtime } from '../../mobile/src/realtime/index.js';

const services = {
    files: { open: async () => ({ list: async () => [] }) },
    mediaPicker: { releaseAll: async () => {} },
};

const memoryStorage = (rows = new Map()) => ({
    getAllKeys: async () => [...rows.keys()],
    getItem: async key => rows.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key)])),
    setItem: async (key, value) => rows.set(key, value),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
});

/** The app's real outbox, cache and socket with one thread open, and no screens. Its disk outlives `kill`. */
export const headlessPhone = (apiUrl, user, thread) => {
    const folder = openFolder(memoryStorage());
    const publicHttp = createPublicHttp(apiUrl);
    const http = createSignedInHttp({ publicHttp, tokens: user.tokens, onTokens: () => {} });
    let running;

    return {
        launch: async () => {
            const account = await openAccount({ user, http, folder, services, retryDelay: () => 5 });
            const realtime = createRealtime(account, apiUrl);
            const chat = new QueryObserver(
                account.cache.queryClient,
                realtime.heldMessages.queryOptions(thread),
            );
            running = { account, realtime, chat, stops: [realtime.start(), chat.subscribe(() => {})] };
        },

        kill: () => {
            running.stops.forEach(stop => stop());
            return running.account.close();
        },

        write: body =>
            running.account.outbox.add({
                resource: 'messages',
                clientId: thread.id,
                recordId: randomUUID(),
                action: 'put',
                fields: { threadId: thread.id, body },
            }),

        unsent: () => running.account.outbox.get(),

        /** What she sees on scrolling to the top, oldest first. */
        transcript: async () => {
            const held = () => fromPages(running.chat.getCurrentResult().data);
            while (held().hasOlder) {
                await running.realtime.heldMessages.loadOlder(thread);
            }
            return held()
                .messages.map(message => message.body)
                .reverse();
        },
    };
};
