/** `files.stored` holds 'folder/name' for each file on the phone. */
export default () => {
    const stored = new Set();
    let pickedCount = 0;

    const open = async folderName => {
        const pathOf = name => `${folderName}/${name}`;
        const paths = () => [...stored].filter(path => path.startsWith(pathOf('')));
        return {
            list: async () => paths().map(path => path.slice(pathOf('').length)),
            uriOf: name => `file:///${pathOf(name)}`,
            copy: async (uri, name) => stored.add(pathOf(name)),
            download: async (url, name) => Boolean(stored.add(pathOf(name))),
            remove: async name => stored.delete(pathOf(name)),
            clear: async () => paths().forEach(path => stored.delete(path)),
        };
    };

    const pick = async () => ({ uri: `file:///picked/${++pickedCount}`, size: 400_000 });

    return {
        files: { stored, open, formPart: ({ uri }) => ({ uri }) },
        mediaPicker: {
            pickImage: jest.fn(pick),
            pickVideo: jest.fn(pick),
            release: jest.fn(async () => {}),
            releaseAll: jest.fn(async () => {}),
        },
    };
};
