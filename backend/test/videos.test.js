import { randomUUID } from 'node:crypto';

import { Mp4OutputFormat } from 'mediabunny';

import { filesOnDisk } from './support/media.js';
import { testServer } from './support/testServer.js';
import { HOME, makeVideo, openVideo } from './support/videos.js';

const server = testServer();

const film = async (coach, bytes, id = randomUUID()) => {
    const { path } = await coach.upload('exercise', bytes);
    return coach.put(`/coach/exercises/${id}`, { name: 'Sofa squat', type: 'reps', videoPath: path });
};

const download = async (viewer, { videoPath }, headers) => {
    const response = await fetch((await viewer.get(`${videoPath}/link`)).url, { headers });
    return { response, bytes: Buffer.from(await response.arrayBuffer()) };
};

const pictureOf = async bytes => {
    const track = await openVideo(bytes).getPrimaryVideoTrack();
    return { rotation: await track.getRotation(), frames: (await track.computePacketStats()).packetCount };
};

test('her client gets a phone’s clip as an MP4 with its index first, turned the same way, with no location', async () => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const clip = await makeVideo({ rotation: 90 });
    expect(clip.includes(HOME)).toBe(true);

    const { response, bytes } = await download(client, await film(coach, clip));

    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(bytes.includes(HOME)).toBe(false);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    expect(await pictureOf(bytes)).toEqual({ ...(await pictureOf(clip)), rotation: 90 });
});

test('a video is served in ranges', async () => {
    const coach = await server.newCoach();
    const exercise = await film(coach, await makeVideo());
    const whole = await download(coach, exercise);

    const { response, bytes } = await download(coach, exercise, { range: 'bytes=100-199' });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes 100-199/${whole.bytes.length}`);
    expect(bytes).toEqual(whole.bytes.subarray(100, 200));
});

test('a video that is replaced, removed or deleted with its exercise leaves no file', async () => {
    const coach = await server.newCoach();
    const clip = await makeVideo();
    const before = await filesOnDisk(server);

    const exercise = await film(coach, clip);
    await film(coach, clip, exercise.id);
    expect(await filesOnDisk(server)).toHaveLength(before.length + 1);

    await coach.put(`/coach/exercises/${exercise.id}`, { ...exercise, videoPath: null });
    expect(await filesOnDisk(server)).toEqual(before);

    await film(coach, clip, exercise.id);
    await coach.delete(`/coach/exercises/${exercise.id}`);
    expect(await filesOnDisk(server)).toEqual(before);
});

const indexFirst = () => makeVideo({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }) });

const asProRes = clip => clip.fill('apcn', clip.lastIndexOf('avc1'), clip.lastIndexOf('avc1') + 4);

test.each([
    ['a text file', async () => Buffer.from('A shopping list'), /MP4 or QuickTime/],
    ['a clip cut before its index', async () => (await makeVideo()).subarray(0, 20_000), /incomplete/],
    ['a clip cut after its index', async () => (await indexFirst()).subarray(0, 20_000), /incomplete/],
    ['a clip that Android cannot play', async () => asProRes(await makeVideo()), /H\.264 or HEVC/],
])('%s is refused with the reason, and leaves nothing on disk', async (what, make, reason) => {
    const coach = await server.newCoach();
    const before = await filesOnDisk(server);

    await expect(coach.upload('exercise', await make(), 'clip.mp4')).rejects.toThrow(reason);

    expect(await filesOnDisk(server)).toEqual(before);
});
