import { randomUUID } from 'node:crypto';

import { PASSWORD } from '../../dev/logins.js';
import { smallJpeg } from './support/images.js';
import { addPhoto } from './support/media.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const statusOf = async url => (await fetch(url)).status;

const sharedPhoto = async () => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const photo = await addPhoto(client, { date: TODAY });
    const link = await coach.get(`${photo.path}/link?size=thumb`);
    return { coach, client, photo, record: `${client.path}/photos/${photo.id}`, ...link };
};

test('an image link works for five minutes, and no cache may keep what it gives', async () => {
    const { url, expiresAt } = await sharedPhoto();
    expect(expiresAt).toBe(`${TODAY}T12:05:00.000Z`);

    server.setClock(`${TODAY}T12:04:59Z`);
    expect(Object.fromEntries((await fetch(url)).headers)).toMatchObject({
        'content-type': 'image/jpeg',
        'cache-control': 'private, no-store',
    });

    server.setClock(expiresAt);
    expect(await statusOf(url)).toBe(404);
});

test('a link serves part of a file, as video players ask', async () => {
    const response = await fetch((await sharedPhoto()).url, { headers: { range: 'bytes=0-1' } });

    expect(response.status).toBe(206);
    expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([0xff, 0xd8]);
});

test('a link with any part changed gives nothing, and nor does the stored path', async () => {
    const { client, photo, url, expiresAt } = await sharedPhoto();
    const other = await addPhoto(client, { date: TODAY, view: 'side' });
    const expiry = Date.parse(expiresAt);

    for (const changed of [
        url.replace(photo.path, other.path),
        url.replace('thumb', 'full'),
        url.replace(expiry, expiry + 1),
        url.slice(0, -1),
        url.split('?')[0],
        server.url + photo.path,
    ]) {
        expect(await statusOf(changed), changed).toBe(404);
    }
});

test.each([
    ['she deletes the photo', ({ client, record }) => client.delete(record)],
    ['she retakes it', ({ client }) => addPhoto(client, { date: TODAY })],
    ['she keeps it to herself', ({ client, record }) => client.patch(record, { onlyMe: true })],
    ['she leaves her coach', ({ client }) => client.delete('/me/coach')],
    ['she deletes her account', ({ client }) => client.delete('/me')],
])('the coach’s link dies, and she gets no other, when %s', async (name, change) => {
    const shared = await sharedPhoto();
    expect(await statusOf(shared.url)).toBe(200);

    await change(shared);

    expect(await statusOf(shared.url)).toBe(404);
    expect((await shared.coach.request('GET', `${shared.photo.path}/link`)).status).toBe(404);
});

test('a link dies with the sign-in that asked for it', async () => {
    const { coach, url } = await sharedPhoto();
    await server.stranger.post('/auth/login', { email: coach.email, password: PASSWORD });
    await server.stranger.post('/auth/logout', coach.tokens);

    expect(await statusOf(url)).toBe(404);
});

test.each(['progress', 'meal', 'chat'])(
    'a %s image that no record shows is its owner’s alone',
    async purpose => {
        const { client, coach } = await sharedPhoto();
        const { path } = await client.upload(purpose, await smallJpeg());

        expect((await client.request('GET', `${path}/link`)).status).toBe(200);
        expect((await coach.request('GET', `${path}/link`)).status).toBe(404);
    },
);

test('a meal’s image is shown to her coach, and to no other', async () => {
    const { client, coach } = await sharedPhoto();
    const { path } = await client.upload('meal', await smallJpeg());
    await client.put(`${client.path}/meals/${randomUUID()}`, {
        date: TODAY,
        slot: 'lunch',
        name: 'Soup',
        kcal: 300,
        photoPath: path,
    });

    expect(await statusOf((await coach.get(`${path}/link`)).url)).toBe(200);
    expect((await (await server.newCoach()).request('GET', `${path}/link`)).status).toBe(404);
});
