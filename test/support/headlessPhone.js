import { focusManager } from '@tanstack/react-query';

import { openFolder } from '../../mobile/src/offline/folder.js';
import { openSession } from '../../mobile/src/offline/session.js';
import { createRealtime } from '../../mobile/src/realtime/index.js';
import { phoneHardware } from './phoneHardware.js';

/** Has every phone's socket reconnect now, rather than in a second or two. */
export const bringToFront = () => [false, true].forEach(isInFront => focusManager.setFocused(isInFront));

/** The app's real session, outbox, cache, API client and socket, with no screens. Its hardware outlives `kill`. */
export const headlessPhone = (apiUrl, { image, retryDelay } = {}) => {
    const hardware = phoneHardware({ image });
    let run, session, stopFollowing, realtime, stopRealtime;

    const followAccount = () => {
        stopRealtime?.();
        const { account } = session.get();
        realtime = account && createRealtime(account, apiUrl);
        stopRealtime = realtime?.start();
    };

    return {
        hardware,
        account: () => session.get().account,
        realtime: () => realtime,
        unsent: () => session.get().account.outbox.get(),

        launch: async () => {
            run = hardware.lend();
            session = await openSession({
                services: { ...run.services, apiUrl },
                storage: openFolder(run.storage),
                retryDelay,
            });
            stopFollowing = session.subscribe(followAccount);
            followAccount();
        },

        /** Takes a person from dev/server/people.js. */
        signIn: ({ id, role, tokens }) => session.signIn({ user: { id, role }, ...tokens }),

        signOut: () => session.signOut(session.get().account),

        kill: () => {
            run.cutOff();
            stopFollowing();
            stopRealtime?.();
            // Only to stop its timers: it can no longer save anything.
            session.close();
        },
    };
};
