import { Buffer } from 'node:buffer';

import { openFolder } from '../src/offline/folder';

const ROW_LIMIT = 2 * 1024 * 1024;

/** Like a phone's: a later call can overtake an earlier one, rows are UTF-8, and a large one cannot be read. */
const phoneStorage = (rows = new Map()) => {
    let delay = 30;
    const late =
        work =>
        async (...values) => {
            delay = Math.max(delay - 10, 0);
            await new Promise(resolve => setTimeout(resolve, delay));
            return work(...values);
        };
    const set = (key, text) => rows.set(key, Buffer.from(text));
    const get = key => {
        if (rows.get(key)?.length > ROW_LIMIT) {
            throw new Error('Row too big to fit into CursorWindow');
        }
        return rows.get(key)?.toString() ?? null;
    };

    return {
        getAllKeys: late(() => [...rows.keys()]),
        getItem: late(get),
        getMany: late(keys => Object.fromEntries(keys.map(key => [key, get(key)]))),
        setItem: late(set),
        setMany: late(entries => Object.entries(entries).forEach(entry => set(...entry))),
        removeMany: late(keys => keys.forEach(key => rows.delete(key))),
    };
};

// The opening quote of its JSON puts every cut in the middle of an emoji.
const LONG = '💪'.repeat(600_000);

// The disk here takes real time.
beforeEach(() => jest.useRealTimers());

test('of two quick saves, the later one stays', async () => {
    const folder = openFolder(phoneStorage());

    await Promise.all([folder.write('workout', { sets: 1 }), folder.write('workout', { sets: 2 })]);

    expect(await folder.read('workout')).toEqual({ sets: 2 });
});

test('a save that is under way outlives neither a removal nor a wipe', async () => {
    for (const erase of [user => user.folder('drafts').remove('workout'), user => user.clear()]) {
        const user = openFolder(phoneStorage());

        await Promise.all([user.folder('drafts').write('workout', { sets: 1 }), erase(user)]);

        expect(await user.readAll()).toEqual([]);
    }
});

test('a value too large for one row comes back whole, beside the others', async () => {
    const folder = openFolder(phoneStorage(), 'v1/');
    await folder.write('long', LONG);
    await folder.write('short', '#2');

    expect((await folder.read('long')) === LONG).toBe(true);
    expect((await folder.readAll()).map(value => (value === LONG ? 'long' : value))).toEqual(['long', '#2']);
});

test('nothing is left of a large value that has shrunk or gone', async () => {
    const storage = phoneStorage();
    const folder = openFolder(storage);
    await Promise.all([folder.write('shrunk', LONG), folder.write('gone', LONG)]);
    await Promise.all([folder.write('shrunk', 'short'), folder.remove('gone')]);

    expect(await folder.readAll()).toEqual(['short']);
    expect(await storage.getAllKeys()).toEqual(['shrunk']);
});
