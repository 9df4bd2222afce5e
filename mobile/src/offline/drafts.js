import { observable } from '../observable';

/** Unfinished work that stays on the phone, such as an open workout. A change shows at once. */
export const openDrafts = async folder => {
    const drafts = observable(Object.fromEntries(await folder.readAll()));
    let isOpen = true;

    return {
        get: drafts.get,
        subscribe: drafts.subscribe,

        /** Null removes the draft. Rejects when the disk refuses. */
        save: async (name, draft) => {
            // A screen may save as it unmounts, which must not undo the wipe at sign-out.
            if (isOpen) {
                drafts.set({ ...drafts.get(), [name]: draft });
                await (draft === null ? folder.remove(name) : folder.write(name, [name, draft]));
            }
        },

        close: () => {
            isOpen = false;
        },
    };
};
