/** JSON values under one prefix of an AsyncStorage. A failed read rejects; it never looks empty. */
export const openFolder = (storage, prefix = '') => {
    const allKeys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

    return {
        folder: name => openFolder(storage, `${prefix}${name}/`),
        read: async key => JSON.parse(await storage.getItem(prefix + key)),
        readAll: async () =>
            Object.values(await storage.getMany(await allKeys()))
                .filter(Boolean)
                .map(text => JSON.parse(text)),
        write: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
        remove: (...keys) => storage.removeMany(keys.map(key => prefix + key)),
        clear: async () => storage.removeMany(await allKeys()),
    };
};
