const NEVER = new Promise(() => {});

/**
 * A phone's storage, keychain and private files, which outlast the app. Each access of a kind in `failing`
 * ('read', 'write' or 'remove') rejects. Every picture on it has the bytes `image`.
 */
export const phoneHardware = ({ image } = {}) => {
    const rows = new Map();
    const folders = new Map();
    const failing = new Set();
    let keychain = null;

    /** What one run of the app is given. After `cutOff()` nothing that it asks for happens. */
    const lend = () => {
        let isCutOff = false;

        const [reading, writing, removing] = ['read', 'write', 'remove'].map(
            kind =>
                access =>
                async (...args) => {
                    if (isCutOff) {
                        return NEVER;
                    }
                    if (failing.has(kind)) {
                        throw new Error(`The phone's storage refused to ${kind}.`);
                    }
                    return access(...args);
                },
        );

        const openFolder = async folder => {
            const names = folders.get(folder) ?? folders.set(folder, new Set()).get(folder);
            return {
                uriOf: name => `file:///${folder}/${name}`,
                list: reading(() => [...names]),
                copy: writing((uri, name) => names.add(name)),
                download: writing((url, name) => names.add(name)),
                remove: removing(name => names.delete(name)),
                clear: removing(() => names.clear()),
            };
        };

        return {
            storage: {
                getAllKeys: reading(() => [...rows.keys()]),
                getItem: reading(key => rows.get(key) ?? null),
                getMany: reading(keys => Object.fromEntries(keys.map(key => [key, rows.get(key)]))),
                setItem: writing((key, value) => rows.set(key, value)),
                removeMany: removing(keys => keys.forEach(key => rows.delete(key))),
            },
            services: {
                tokenStore: {
                    read: reading(() => keychain),
                    write: writing(tokens => (keychain = tokens)),
                    clear: removing(() => (keychain = null)),
                },
                files: { open: openFolder, formPart: () => new Blob([image]) },
                mediaPicker: { release: async () => {}, releaseAll: async () => {} },
            },
            cutOff: () => {
                isCutOff = true;
            },
        };
    };

    return { rows, failing, lend };
};
