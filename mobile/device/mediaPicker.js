import {
    CachesDirectoryPath,
    moveFile,
    readDir,
    TemporaryDirectoryPath,
    unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { newId } from '../src/ids';

// The server keeps no more than this, so a larger picture would only be slower to send.
const IMAGE = {
    mediaType: 'photo',
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
};

const VIDEO = { mediaType: 'video', assetRepresentationMode: 'compatible' };

const CODES = { permission: 'camera_denied', camera_unavailable: 'camera_unavailable' };

// Where the library leaves its copies. On Android it makes more of them than it reports.
const COPIES = Platform.select({
    ios: { folder: TemporaryDirectoryPath, names: /\.(jpg|png|gif|mov|mp4)$/i },
    android: { folder: CachesDirectoryPath, names: /^rn_image_picker_lib_temp_/ },
});

const failure = (code, message) => Object.assign(new Error(message ?? code), { code });

const toPicked = ({ didCancel, errorCode, errorMessage, assets }) => {
    if (errorCode) {
        throw failure(CODES[errorCode], errorMessage);
    }
    return didCancel ? null : { uri: assets[0].uri, size: assets[0].fileSize };
};

const takePhoto = async () => {
    // A denied iOS camera would open as a black view. Android borrows the camera app, and needs no permission.
    const answer = Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : RESULTS.GRANTED;
    if (answer !== RESULTS.GRANTED) {
        throw failure(answer === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'camera_denied');
    }
    return launchCamera({ ...IMAGE, saveToPhotos: false, presentationStyle: 'fullScreen' });
};

// iOS names its copy after the original, so releasing one pick of a video would delete the next pick of it.
const withOwnName = async video => {
    const uri = video.uri.replace(/(\.\w+)?$/, `-${newId()}$&`);
    await moveFile(decodeURI(video.uri), decodeURI(uri));
    return { ...video, uri };
};

// The system empties these folders too, so a copy that cannot be removed now is gone already or will go.
const ignore = () => {};

const mediaPicker = {
    pickImage: source => (source === 'camera' ? takePhoto() : launchImageLibrary(IMAGE)).then(toPicked),
    pickVideo: () =>
        launchImageLibrary(VIDEO)
            .then(toPicked)
            .then(video => video && withOwnName(video)),
    release: ({ uri }) => unlink(decodeURI(uri)).catch(ignore),
    releaseAll: () =>
        readDir(COPIES.folder)
            .then(entries => entries.filter(({ name }) => COPIES.names.test(name)))
            .then(copies => Promise.all(copies.map(({ path }) => unlink(path))))
            .catch(ignore),
};

export default mediaPicker;
