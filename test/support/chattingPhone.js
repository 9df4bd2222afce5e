import { randomUUID } from 'node:crypto';

import { QueryObserver } from '@tanstack/react-query';

import { fromPages } from '../../mobile/src/realtime/heldMessages.js';
import { headlessPhone } from './headlessPhone.js';

/** A headless phone on which `person` is signed in, with one thread open. */
export const chattingPhone = (apiUrl, person, thread, options) => {
    const phone = headlessPhone(apiUrl, options);
    let chat;

    const held = () => {
        const { data } = chat.getCurrentResult();
        return data && fromPages(data);
    };

    return {
        ...phone,
        held,

        launch: async () => {
            await phone.launch();
            if (!phone.account()) {
                await phone.signIn(person);
            }
            const { queryClient } = phone.account().cache;
            chat = new QueryObserver(queryClient, phone.realtime().heldMessages.queryOptions(thread));
            chat.subscribe(() => {});
        },

        kill: () => {
            chat.destroy();
            phone.kill();
        },

        /** Gives the message's id. */
        write: async body => {
            const recordId = randomUUID();
            await phone.account().outbox.add({
                resource: 'messages',
                clientId: thread.id,
                recordId,
                path: `/clients/${thread.id}/messages/${recordId}`,
                action: 'put',
                fields: { threadId: thread.id, body },
            });
            return recordId;
        },

        /** What she sees on scrolling to the top, oldest first. */
        transcript: async () => {
            while (held().hasOlder) {
                await phone.realtime().heldMessages.loadOlder(thread);
            }
            return held()
                .messages.map(message => message.body)
                .reverse();
        },
    };
};
