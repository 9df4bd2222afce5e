import { forgetUri, uriFor } from '../blobUris';

const pickedUris = new Set();

const toPicked = file => {
    const uri = uriFor(file);
    pickedUris.add(uri);
    return { uri, size: file.size };
};

const chooseFile = attributes =>
    new Promise(resolve => {
        const input = Object.assign(
            document.createElement('input'),
            { type: 'file', hidden: true },
            attributes,
        );
        input.onchange = input.oncancel = () => {
            input.remove();
            resolve(input.files.length > 0 ? toPicked(input.files[0]) : null);
        };
        document.body.append(input);
        input.click();
    });

// The file chooser plays the camera. Blocking the camera in the site's settings plays a denied one.
const takePhoto = async () => {
    if ((await navigator.permissions.query({ name: 'camera' })).state === 'denied') {
        throw Object.assign(new Error('The camera is blocked.'), { code: 'camera_denied' });
    }
    return chooseFile({ accept: 'image/*', capture: 'environment' });
};

const mediaPicker = {
    pickImage: source => (source === 'camera' ? takePhoto() : chooseFile({ accept: 'image/*' })),
    pickVideo: () => chooseFile({ accept: 'video/mp4,video/quicktime' }),
    release: async ({ uri }) => forgetUri(uri),
    releaseAll: async () => pickedUris.forEach(forgetUri),
};

export default mediaPicker;
