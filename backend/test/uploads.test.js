import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { mediaIdOf, MEGABYTE } from '@damson/domain/media';
import sharp from 'sharp';

import { sweepUploads } from '../src/jobs/sweepUploads.js';
import { folderOf, hasFiles } from '../src/media/storage.js';
import { BLUE, distanceFrom, phoneHeic, phoneImage, plainImage, RED, smallJpeg } from './support/images.js';
import { addPhoto, download, filesOnDisk, formOf } from './support/media.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer({ LOG_LEVEL: 'silent' });

let client;
beforeAll(async () => {
    client = await server.newClient();
});

const post = (body, query = 'purpose=progress') => client.request('POST', `/media?${query}`, body);

/** An upload whose file has begun and has not ended. */
const beginUpload = (person, purpose, headers) => {
    const request = http.request(`${server.url}/media?purpose=${purpose}`, {
        method: 'POST',
        headers: {
            authorization: `Bearer ${person.tokens.accessToken}`,
            'content-type': 'multipart/form-data; boundary=edge',
            ...headers,
        },
    });
    request.on('error', () => {});
    request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    onTestFinished(() => request.destroy());
    return request;
};

const answerTo = async request => json((await once(request, 'response'))[0]);

const expectNoMetadata = async bytes => {
    const { exif, xmp, icc, orientation } = await sharp(bytes).metadata();
    expect({ exif, xmp, icc, orientation }).toEqual({});
};

describe('what is kept', () => {
    test('a photo stored on its side with its location comes back upright, in sRGB and with no location', async () => {
        const original = await phoneImage(4000, 3000)
            .withMetadata({ orientation: 6, icc: 'p3' })
            .jpeg()
            .toBuffer();
        expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
        const upload = await client.upload('progress', original);
        const full = await download(client, upload.path);

        expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
        expect(await distanceFrom(RED, full, 1400, 100)).toBeLessThan(6);
        expect(await distanceFrom(BLUE, full, 100, 1900)).toBeLessThan(6);
        await expectNoMetadata(full);
        await expectNoMetadata(await download(client, upload.path, 'thumb'));

        const kept = (await filesOnDisk(server)).filter(
            file => /incoming/.test(file) || file.includes(upload.id),
        );
        expect(kept.map(file => path.basename(file))).toEqual(['full.jpg', 'thumb.jpg']);
    });

    test('the machine’s other users cannot reach a stored photo', async () => {
        const { id } = await client.upload('progress', await smallJpeg());
        const { mode } = await stat(path.dirname(folderOf(server.app, id)));

        expect(mode & 0o777).toBe(0o700);
    });

    test('HEIC bytes named .jpg come back as an upright JPEG in true colour, with no location', async () => {
        const full = await download(client, (await post(formOf(await phoneHeic()))).body.path);

        expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
        expect(await distanceFrom(RED, full, 1400, 100)).toBeLessThan(6);
        await expectNoMetadata(full);
    });

    test('other requests and other photos are answered while HEICs are decoded', async () => {
        const heic = await phoneHeic();
        const finished = [];
        const decoding = Promise.all([1, 2, 3].map(() => client.upload('progress', heic)));
        decoding.then(() => finished.push('HEICs'));
        await expect.poll(() => filesOnDisk(server)).toContainEqual(expect.stringContaining('original'));

        await client.get('/me').then(() => finished.push('profile'));
        await client.upload('meal', await smallJpeg()).then(() => finished.push('JPEG'));
        await decoding;

        expect(finished).toEqual(['profile', 'JPEG', 'HEICs']);
    });

    test('a thumbnail is at most 40 KB, even of pure noise', async () => {
        const noise = sharp(randomBytes(640 * 640 * 3), { raw: { width: 640, height: 640, channels: 3 } });
        const upload = await client.upload('progress', await noise.png().toBuffer());

        expect((await download(client, upload.path, 'thumb')).length).toBeLessThanOrEqual(40_000);
    });

    test.each(['png', 'webp'])('a small, clear %s is laid on white and not enlarged', async format => {
        const clear = await plainImage(30, 20).ensureAlpha(0).toFormat(format).toBuffer();
        const full = await download(client, (await client.upload('chat', clear)).path);

        expect(await sharp(full).metadata()).toMatchObject({ width: 30, height: 20 });
        expect(await distanceFrom([255, 255, 255], full, 5, 5)).toBe(0);
    });

    test('an upload repeated under one id, even at the same moment, is stored once', async () => {
        const id = randomUUID();
        const send = async () => post(formOf(await smallJpeg()), `purpose=progress&id=${id}`);
        const before = await filesOnDisk(server);
        const answers = [...(await Promise.all([send(), send(), send()])), await send()];

        expect(answers.map(answer => answer.body)).toEqual(Array(4).fill({ id, path: `/media/${id}` }));
        expect(await filesOnDisk(server)).toHaveLength(before.length + 2);
    });
});

describe('what is refused', () => {
    const cutTo = async length => (await phoneImage(2000, 1500).jpeg().toBuffer()).subarray(0, length);

    test.each([
        ['a JPEG cut to 200 bytes', () => cutTo(200), 400, /damaged or incomplete/],
        ['a JPEG that lacks its end', () => cutTo(-4000), 400, /damaged or incomplete/],
        ['a HEIC that lacks its end', async () => (await phoneHeic()).subarray(0, -1500), 400, /damaged/],
        ['a text file', () => 'Shopping: oats, eggs', 415, /JPEG, PNG, WebP or HEIC/],
        ['an empty file', () => '', 415, /JPEG, PNG, WebP or HEIC/],
        ['a GIF', () => plainImage().gif().toBuffer(), 415, /JPEG, PNG, WebP or HEIC/],
        ['one byte over 25 MB', () => Buffer.alloc(25 * MEGABYTE + 1), 413, /at most 25 MB/],
        [
            'over 60 megapixels',
            () => plainImage(10_000, 6001).jpeg().toBuffer(),
            413,
            /at most 60 megapixels/,
        ],
    ])('%s is refused with the reason, and leaves nothing on disk', async (name, make, status, reason) => {
        const before = await filesOnDisk(server);

        expect(await post(formOf(await make()))).toMatchObject({
            status,
            body: { message: expect.stringMatching(reason) },
        });
        expect(await filesOnDisk(server)).toEqual(before);
    });

    test('a video announced as over 300 MB is refused before it is sent', async () => {
        const request = beginUpload(await server.newCoach(), 'exercise', {
            'content-length': 301 * MEGABYTE,
        });

        expect((await answerTo(request)).message).toBe('A video can be at most 300 MB.');
    });

    test('an image of unannounced size is refused as it passes the limit', async () => {
        const request = beginUpload(client, 'progress');
        request.write(Buffer.alloc(26 * MEGABYTE));

        expect((await answerTo(request)).message).toBe('An image can be at most 25 MB.');
    });

    test('a request without the file field is told what to send', async () => {
        for (const body of [{}, new FormData(), formOf(await smallJpeg(), 'photo')]) {
            expect(await post(body)).toMatchObject({
                status: 400,
                body: { fields: { file: expect.any(String) } },
            });
        }
    });

    test('a client cannot upload an exercise video', async () => {
        expect((await post(formOf('film'), 'purpose=exercise')).status).toBe(403);
    });
});

describe('what is cleared away', () => {
    test('an upload that is cut off leaves nothing on disk', async () => {
        const before = await filesOnDisk(server);
        const request = beginUpload(client, 'progress');
        request.write(Buffer.alloc(200_000));
        await expect.poll(() => filesOnDisk(server), { timeout: 20_000 }).not.toEqual(before);

        request.destroy();
        await expect.poll(() => filesOnDisk(server), { timeout: 20_000 }).toEqual(before);
    });

    test('the sweep takes the files of a deleted photo that the disk would not remove at the time', async () => {
        const photo = await addPhoto(client, { date: TODAY });
        const { MEDIA_DIR } = server.app.settings;
        await rename(MEDIA_DIR, `${MEDIA_DIR}.away`);
        await writeFile(MEDIA_DIR, '');
        await client.delete(`${client.path}/photos/${photo.id}`);
        await rm(MEDIA_DIR);
        await rename(`${MEDIA_DIR}.away`, MEDIA_DIR);
        expect(await hasFiles(server.app, mediaIdOf(photo.path))).toBe(true);

        server.setClock('2027-01-12T01:00:00Z');
        await sweepUploads(server.app);

        expect(await hasFiles(server.app, mediaIdOf(photo.path))).toBe(false);
    });

    test('the sweep takes old unattached uploads and what a crash left, and spares the rest', async () => {
        const attached = await addPhoto(client, { date: TODAY });
        const forgotten = await client.upload('progress', await smallJpeg());
        const crashed = path.join(server.app.settings.MEDIA_DIR, 'incoming', 'crashed');
        await mkdir(crashed);
        await writeFile(path.join(crashed, 'original'), 'half');
        await utimes(crashed, server.app.now(), server.app.now());

        server.setClock('2027-01-12T01:00:00Z');
        const fresh = await client.upload('progress', await smallJpeg());
        await sweepUploads(server.app);

        const left = (await filesOnDisk(server)).map(file => `/media/${path.basename(path.dirname(file))}`);
        expect(new Set(left)).toEqual(new Set([attached.path, fresh.path]));
        expect(
            await client.request('PUT', `${client.path}/photos/${randomUUID()}`, {
                date: TODAY,
                view: 'side',
                path: forgotten.path,
            }),
        ).toMatchObject({ status: 400, body: { code: 'upload_missing' } });
    });
});
