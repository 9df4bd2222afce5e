import { createPublicHttp, createSignedInHttp } from '../api/http';
import { observable } from '../observable';
import { openAccount } from './account';
import { blankWatch, dropWatchEvents } from './watchInbox';

const CURRENT_USER = 'currentUser';

/** Who is signed in on this phone: `{ account }`, or `{ account: null, wasEnded }`. */
export const openSession = async ({ services, storage, retryDelay }) => {
    const { apiUrl, tokenStore, watch } = services;
    const publicHttp = createPublicHttp(apiUrl);
    const state = observable({ account: null, wasEnded: false });

    const folderOf = user => storage.folder(`users/${user.id}`);

    const leave = async (account, { wasEnded }) => {
        state.set({ account: null, wasEnded });
        blankWatch(watch);
        await account.close();
        await Promise.all([tokenStore.clear(), storage.remove(CURRENT_USER)]);
    };

    const enter = async (user, tokens) => {
        const isCurrent = () => state.get().account?.http === http;
        const http = createSignedInHttp({
            publicHttp,
            tokens,
            onTokens: fresh => isCurrent() && tokenStore.write({ ...fresh, userId: user.id }),
            // Her folder stays, so that her outbox is sent when she next signs in.
            onSignedOut: () => isCurrent() && leave(state.get().account, { wasEnded: true }),
        });
        state.set({
            account: await openAccount({ user, http, folder: folderOf(user), services, retryDelay }),
        });
    };

    // The iOS keychain outlives an uninstall, so tokens count only beside their user.
    const [savedUser, savedTokens] = await Promise.all([storage.read(CURRENT_USER), tokenStore.read()]);
    if (savedUser && savedTokens?.userId === savedUser.id) {
        await enter(savedUser, savedTokens);
    } else if (savedTokens) {
        await tokenStore.clear();
    }
    if (!state.get().account) {
        blankWatch(watch);
    }

    return {
        get: state.get,
        subscribe: state.subscribe,
        publicHttp,

        /** Takes the server's answer to any of the ways of signing in. */
        signIn: async ({ user, accessToken, refreshToken }) => {
            await state.get().account?.close();
            await tokenStore.write({ accessToken, refreshToken, userId: user.id });
            await storage.write(CURRENT_USER, user);
            await enter(user, { accessToken, refreshToken });
        },

        /** Clears the phone of her records and photos, unsent ones included, even if her sign-in just ended. */
        signOut: async account => {
            const { refreshToken } = account.http.getTokens();
            // Without signal the server is not told, and the token, which nobody holds any more, expires.
            publicHttp.post('/auth/logout', { refreshToken }).catch(() => {});
            await leave(account, { wasEnded: false });
            dropWatchEvents(watch);
            await Promise.all([folderOf(account.user).clear(), account.images.clear()]);
        },

        close: () => state.get().account?.close(),
    };
};
