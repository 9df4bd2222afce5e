import { CachesDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import download from './download';

// On Android, the cache is the one private folder that react-native-share can hand to another app.
const FOLDER = `${CachesDirectoryPath}/downloads`;

const clear = async () => (await exists(FOLDER)) && unlink(FOLDER);

const shareDownload = async ({ url, headers, fileName, type }) => {
    await clear();
    await mkdir(FOLDER);

    const toFile = `${FOLDER}/${fileName}`;
    const status = await download({ fromUrl: url, toFile, headers }).catch(() => 0);
    if (status === 200) {
        // The file stays, since the app that she picks may read it after this has resolved.
        await Share.open({ url: `file://${toFile}`, type, failOnCancel: false });
    }
    return status;
};

export default Object.assign(shareDownload, { clear });
