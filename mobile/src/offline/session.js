import { isServerUp } from '../api/health';
import { createPublicHttp, createSignedInHttp } from '../api/http';
import { observable } from '../observable';
import { cacheFolderIn, openAccount } from './account';
import { clearPrivateImages } from './privateImages';
import { blankWatch, dropEventsOfDeleted, dropWatchEvents, noteDeleted } from './watchInbox';

const CURRENT_USER = 'currentUser';
const BEING_WIPED = 'beingWiped';

const folderOf = (storage, user) => storage.folder(`users/${user.id}`);

/** For after a crash, which a saved answer would cause again at every start. Without signal she needs them all. */
export const forgetSavedAnswers = async ({ services, storage }) => {
    const user = await storage.read(CURRENT_USER);
    if (user && (await isServerUp(createPublicHttp(services.apiUrl)))) {
        await cacheFolderIn(folderOf(storage, user)).clear();
    }
};

/** Who is signed in on this phone: `{ account }`, or `{ account: null, wasEnded }`. */
export const openSession = async ({ services, storage, retryDelay }) => {
    const { apiUrl, tokenStore, watch } = services;
    const publicHttp = createPublicHttp(apiUrl);
    const state = observable({ account: null, wasEnded: false });

    const leave = (account, { wasEnded }) => {
        state.set({ account: null, wasEnded });
        blankWatch(watch);
        return account.close();
    };

    const forgetSignIn = () => Promise.all([tokenStore.clear(), storage.remove(CURRENT_USER)]);

    const wipe = async user => {
        dropWatchEvents(watch, user.id);
        await Promise.all([
            forgetSignIn(),
            folderOf(storage, user).clear(),
            clearPrivateImages(services, user),
        ]);
        await storage.remove(BEING_WIPED);
    };

    const leaveAndWipe = async (account, { isDeleted }) => {
        const { id } = account.user;
        // A disk too full for these notes can still be cleared.
        const noting = Promise.allSettled([
            storage.write(BEING_WIPED, { id }),
            isDeleted && watch && noteDeleted(storage, id),
        ]);
        await Promise.all([noting, leave(account, { wasEnded: false })]);
        await wipe(account.user);
    };

    // While her account exists her folder stays, so that her outbox is sent when she next signs in.
    const endSignIn = (account, { code }) =>
        code === 'account_deleted'
            ? leaveAndWipe(account, { isDeleted: true })
            : leave(account, { wasEnded: true }).then(forgetSignIn);

    // A sign-out can be cut short by a failing disk, or by the app being killed.
    const finishAnyWipe = async () => {
        const user = await storage.read(BEING_WIPED);
        if (user) {
            await wipe(user);
        }
    };

    const enter = async (user, tokens) => {
        const isCurrent = () => state.get().account?.http === http;
        const http = createSignedInHttp({
            publicHttp,
            tokens,
            onTokens: fresh => isCurrent() && tokenStore.write({ ...fresh, userId: user.id }),
            onSignedOut: refusal => isCurrent() && endSignIn(state.get().account, refusal),
        });
        state.set({
            account: await openAccount({ user, http, folder: folderOf(storage, user), services, retryDelay }),
        });
    };

    await finishAnyWipe();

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
    dropEventsOfDeleted(watch, storage);
    const stopListening = watch?.onEvent(() => dropEventsOfDeleted(watch, storage));

    return {
        get: state.get,
        subscribe: state.subscribe,
        publicHttp,

        /** Takes the server's answer to any of the ways of signing in. */
        signIn: async ({ user, accessToken, refreshToken }) => {
            await state.get().account?.close();
            await finishAnyWipe();
            const tokens = { accessToken, refreshToken, obtainedAt: Date.now() };
            await tokenStore.write({ ...tokens, userId: user.id });
            await storage.write(CURRENT_USER, user);
            await enter(user, tokens);
        },

        /** Clears the phone of her records and photos, unsent ones included, even if her sign-in just ended. */
        signOut: async (account, { isDeleted = false } = {}) => {
            const { refreshToken } = account.http.getTokens();
            // Without signal the server is not told, and the token, which nobody holds any more, expires.
            publicHttp.post('/auth/logout', { refreshToken }).catch(() => {});
            await leaveAndWipe(account, { isDeleted });
        },

        close: () => {
            stopListening?.();
            return state.get().account?.close();
        },
    };
};
