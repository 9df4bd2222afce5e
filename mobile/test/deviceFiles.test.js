import { downloadFile, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import files from '../device/files';
import mediaPicker from '../device/mediaPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
    downloadFile: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => ({}));

test('a download that iOS leaves waiting to be resumed fails, so that it holds up no other photo', async () => {
    downloadFile.mockImplementation(({ resumable }) => {
        setImmediate(() => resumable?.());
        return { promise: new Promise(() => {}) };
    });
    const folder = await files.open('helen');

    await expect(folder.download('https://example.com/thumb', 'thumb.jpg')).rejects.toThrow('cut off');
});

test('a video that is picked twice outlasts the release of its first pick', async () => {
    const disk = new Set();
    launchImageLibrary.mockImplementation(async () => {
        disk.add('file:///tmp/Goblet squat.mov');
        return { assets: [{ uri: 'file:///tmp/Goblet%20squat.mov', fileSize: 9 }] };
    });
    moveFile.mockImplementation(async (from, to) => disk.delete(from) && disk.add(to));
    unlink.mockImplementation(async path => disk.delete(path));

    const [first, second] = [await mediaPicker.pickVideo(), await mediaPicker.pickVideo()];
    await mediaPicker.release(first);

    expect([...disk]).toEqual([decodeURI(second.uri)]);
    expect(second.uri).toMatch(/\.mov$/);
});
