import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';
import { mediaIdOf } from '@damson/domain/media';

import { smallJpeg } from './support/images.js';
import { addPhoto, filesOnDisk } from './support/media.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

let coach;
let client;
beforeAll(async () => {
    coach = await server.newCoach();
});
beforeEach(async () => {
    client = await server.newClient({ coach });
});

const listedFor = async person => (await person.get(`${client.path}/photos`)).items;
const snapshotFor = async person => (await person.get(`${client.path}/snapshot?parts=photos`)).photos;
const isOnDisk = async ({ path }) => (await filesOnDisk(server)).some(file => file.includes(mediaIdOf(path)));
const at = ({ id }) => `${client.path}/photos/${id}`;

test('a photo needs only its date, view and path, and a replay keeps what she has since set', async () => {
    const photo = await addPhoto(client, { date: TODAY });
    expect(photo).toMatchObject({ clientId: client.id, view: 'front', onlyMe: false, alignment: null });

    const changes = { onlyMe: true, alignment: { scale: 1.2, x: -0.05, y: 0.1 } };
    await client.patch(at(photo), changes);
    await client.put(at(photo), { date: TODAY, view: 'front', path: photo.path });

    expect(await listedFor(client)).toEqual([{ ...photo, ...changes }]);
    expect(await isOnDisk(photo)).toBe(true);
});

test.each(['the same', 'another'])(
    'a retake under %s id replaces the photo and its files, and stays hidden',
    async which => {
        const first = await addPhoto(client, { date: TODAY, onlyMe: true });
        const retake = await addPhoto(client, {
            date: TODAY,
            id: which === 'another' ? undefined : first.id,
        });

        expect(await listedFor(client)).toEqual([{ ...retake, onlyMe: true }]);
        expect([await isOnDisk(first), await isOnDisk(retake)]).toEqual([false, true]);
    },
);

test('photos sent for one place at the same moment leave one photo and one upload', async () => {
    const sent = await Promise.all(Array.from({ length: 12 }, () => addPhoto(client, { date: TODAY })));

    expect(await listedFor(client)).toHaveLength(1);
    expect((await Promise.all(sent.map(isOnDisk))).filter(Boolean)).toHaveLength(1);
});

test('deleting a photo removes its files, unless another record shows them', async () => {
    const front = await addPhoto(client, { date: TODAY });
    const side = await client.put(at({ id: randomUUID() }), { date: TODAY, view: 'side', path: front.path });

    await client.delete(at(front));
    expect(await isOnDisk(side)).toBe(true);

    await client.delete(at(side));
    expect((await client.request('DELETE', at(side))).status).toBe(204);
    expect(await isOnDisk(side)).toBe(false);
});

test('the coach neither sees nor hears of a hidden photo, but is told to drop one that she could see', async () => {
    const told = [];
    const listen = ({ coachId }) => told.push(coachId);
    server.app.events.on('recordsChanged', listen);
    onTestFinished(() => server.app.events.off('recordsChanged', listen));

    const hidden = await addPhoto(client, { date: TODAY, onlyMe: true });
    expect([await listedFor(coach), await snapshotFor(coach)]).toEqual([[], []]);
    expect(await snapshotFor(client)).toEqual([hidden]);
    await client.patch(at(hidden), { alignment: { scale: 2, x: 0, y: 0 } });
    await client.delete(at(hidden));
    expect(told.splice(0)).toEqual([null, null, null]);

    await client.patch(at(await addPhoto(client, { date: TODAY })), { onlyMe: true });
    expect(told).toEqual([coach.id, coach.id]);
});

test('the coach cannot add, change or delete a photo', async () => {
    const photo = await addPhoto(client, { date: TODAY });

    for (const [method, body] of [['PUT', photo], ['PATCH', { onlyMe: false }], ['DELETE']]) {
        expect((await coach.request(method, at(photo), body)).status).toBe(403);
    }
});

test('a future date, an impossible alignment and a meal’s image are refused', async () => {
    const photo = await addPhoto(client, { date: TODAY });
    const { path } = await client.upload('meal', await smallJpeg());

    for (const change of [{ date: addDays(TODAY, 1) }, { alignment: { scale: 0, x: 0, y: 0 } }, { path }]) {
        expect((await client.request('PUT', at(photo), { ...photo, ...change })).status).toBe(400);
    }
    expect(await listedFor(client)).toEqual([photo]);
});

test('the snapshot holds her earliest and latest photos, however many lie between', async () => {
    const dates = Array.from({ length: 20 }, (_, weeks) => addDays(TODAY, -7 * weeks)).reverse();
    await Promise.all(dates.map(date => addPhoto(client, { date })));

    expect((await snapshotFor(client)).map(photo => photo.date).sort()).toEqual([
        ...dates.slice(0, 3),
        ...dates.slice(-12),
    ]);
});
