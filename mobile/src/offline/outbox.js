import { sortBy } from '@damson/domain/lists';

import { observable } from '../observable';
import { oneAtATime } from './oneAtATime';
import { isBeneath, keyOf, mergeWrites } from './writes';

const inOrder = writes => sortBy(writes, write => write.order);

/** The writes that the server has not confirmed. A change shows only once it is on disk. */
export const openOutbox = async folder => {
    const writes = observable(inOrder(await folder.readAll()));
    let lastOrder = writes.get().at(-1)?.order ?? 0;
    let isOpen = true;

    const takeTurn = oneAtATime();
    const inTurn =
        change =>
        (...args) =>
            takeTurn(() => change(...args));

    const latest = write => writes.get().find(waiting => keyOf(waiting) === keyOf(write));

    const store = async write => {
        await folder.write(keyOf(write), write);
        writes.set(inOrder([...writes.get().filter(other => keyOf(other) !== keyOf(write)), write]));
    };

    const remove = async gone => {
        if (gone.length > 0) {
            await folder.remove(...gone.map(keyOf));
            writes.set(writes.get().filter(write => !gone.includes(write)));
        }
    };

    const beneath = parent => writes.get().filter(write => isBeneath(write, parent));

    const isStillWaiting = write => isOpen && latest(write) === write;

    return {
        get: writes.get,
        subscribe: writes.subscribe,
        latest,

        add: inTurn(async change => {
            // As it will be after a restart: an undefined field is left out rather than overwriting.
            const write = JSON.parse(JSON.stringify(change));
            const earlier = latest(write);
            await store(earlier ? mergeWrites(earlier, write) : { ...write, order: ++lastOrder });
            await remove(write.action === 'delete' ? beneath(write) : []);
        }),

        // These two leave alone a write that she has changed since, because that change is still unsent.
        amend: inTurn((write, changes) => isStillWaiting(write) && store({ ...write, ...changes })),
        remove: inTurn(write => remove(isStillWaiting(write) ? [write] : [])),

        /** A late answer must not touch the folder once her next sign-in has opened it again. */
        close: () => {
            isOpen = false;
        },
    };
};
