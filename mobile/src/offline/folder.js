import { isPartKey, partKeysOf, wholeText, writeText } from './longValues';
import { oneAtATime } from './oneAtATime';

/**
 * JSON values of any size under one prefix of an AsyncStorage. A failed read rejects; it never looks empty.
 * Calls take turns, because on a phone AsyncStorage runs each on its own thread, in any order.
 */
export const openFolder = (storage, prefix = '', inTurn = oneAtATime()) => {
    const allKeys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    const valueOf = async (key, row) => JSON.parse(await wholeText(storage, key, row));

    // What is left of long values that have since shrunk or gone.
    const sweepParts = async (keys, rows) => {
        const inUse = rows.flatMap(([key, row]) => partKeysOf(key, row));
        const leftOver = keys.filter(key => isPartKey(key) && !inUse.includes(key));
        if (leftOver.length > 0) {
            await storage.removeMany(leftOver);
        }
    };

    const readAll = async () => {
        const keys = await allKeys();
        const found = await storage.getMany(keys.filter(key => !isPartKey(key)));
        const rows = Object.entries(found).filter(([, row]) => row);
        // Failing, it is tried again at the next start.
        await sweepParts(keys, rows).catch(() => {});
        return Promise.all(rows.map(([key, row]) => valueOf(key, row)));
    };

    return {
        folder: name => openFolder(storage, `${prefix}${name}/`, inTurn),
        read: key => inTurn(async () => valueOf(prefix + key, await storage.getItem(prefix + key))),
        readAll: () => inTurn(readAll),
        write: (key, value) => inTurn(() => writeText(storage, prefix + key, JSON.stringify(value))),
        remove: (...keys) => inTurn(() => storage.removeMany(keys.map(key => prefix + key))),
        clear: () => inTurn(async () => storage.removeMany(await allKeys())),
    };
};
