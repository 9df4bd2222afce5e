import {
    copyFile,
    DocumentDirectoryPath,
    mkdir,
    moveFile,
    readdir,
    unlink,
} from '@dr.pogodin/react-native-fs';

import download from './download';

const open = async folderName => {
    const folder = `${DocumentDirectoryPath}/private/${folderName}`;
    const pathOf = name => `${folder}/${name}`;
    // Android's manifest turns backups off for the whole app.
    await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });

    return {
        list: () => readdir(folder),
        uriOf: name => `file://${pathOf(name)}`,
        copy: (uri, name) => copyFile(decodeURI(uri), pathOf(name)),
        download: async (url, name) => {
            const unfinished = pathOf(`${name}.part`);
            const statusCode = await download({ fromUrl: url, toFile: unfinished });
            if (statusCode === 200) {
                await moveFile(unfinished, pathOf(name));
            }
            return statusCode === 200;
        },
        remove: name => unlink(pathOf(name)),
        clear: () => unlink(folder),
    };
};

// Android refuses a part without a type. The server goes by content, so any will do.
const formPart = ({ uri }) => ({ uri, name: 'upload', type: 'application/octet-stream' });

const files = { open, formPart };

export default files;
