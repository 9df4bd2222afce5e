import { clear, createStore, del, entries, keys, set } from 'idb-keyval';

import { blobAt, forgetUri, uriFor } from '../blobUris';

const open = async folderName => {
    const store = createStore(`damson-files/${folderName}`, 'files');
    const uris = new Map((await entries(store)).map(([name, blob]) => [name, uriFor(blob)]));

    // The bytes are copied, since a chosen File only points at one on her disk.
    const write = async (name, source) => {
        const blob = new Blob([await source.arrayBuffer()]);
        await set(name, blob, store);
        uris.set(name, uriFor(blob));
    };

    return {
        list: () => keys(store),
        uriOf: name => uris.get(name),
        copy: (uri, name) => write(name, blobAt(uri)),
        download: async (url, name) => {
            const response = await fetch(url);
            if (response.ok) {
                await write(name, response);
            }
            return response.ok;
        },
        remove: name => del(name, store).then(() => forgetUri(uris.get(name))),
        clear: () => clear(store).then(() => uris.forEach(forgetUri)),
    };
};

const files = { open, formPart: ({ uri }) => blobAt(uri) };

export default files;
