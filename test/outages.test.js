import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';

import { connectAs, eventually } from '../backend/test/support/chat.js';
import { halfSentUpload } from '../backend/test/support/halfSentUpload.js';
import { smallJpeg } from '../backend/test/support/images.js';
import { addPhoto, formOf } from '../backend/test/support/media.js';
import { productionServer } from '../backend/test/support/productionServer.js';
import { logOn } from '../backend/test/support/training.js';
import { mailedCode } from '../dev/server/letters.js';
import { startMailbox } from '../dev/server/mailbox.js';
import { busyClient } from './support/busyClient.js';
import { KINDS } from './support/diary.js';
import { patchyNetwork } from './support/patchyNetwork.js';
import { until } from './support/until.js';

const server = productionServer();

const A_BUSY_WEEK = Array(5)
    .fill([...KINDS, 'photograph'])
    .flat();

const untilSomeAreSent = ({ unsent }) => {
    const target = Math.max(unsent().length - 4, 0);
    return until(() => unsent().length <= target);
};

test('a server killed in the middle of writes and uploads loses nothing, and the phone carries on', async () => {
    const { client, phone, write, expectAllToArrive } = await busyClient(server);
    const upload = await halfSentUpload(server, client);
    await write('photograph', 'train', 'chat');
    await expectAllToArrive();

    for (let kills = 0; kills < 2; kills++) {
        await write(...A_BUSY_WEEK);
        await untilSomeAreSent(phone);
        expect(phone.unsent().some(waiting => waiting.file)).toBe(true);
        await server.restart();
    }

    await expectAllToArrive();
    expect(await upload.finish()).toBe(0);
    expect((await client.request('GET', `/media/${upload.id}/link`)).status).toBe(404);
    const again = await client.post(`/media?purpose=progress&id=${upload.id}`, formOf(await smallJpeg()));
    expect(again.id).toBe(upload.id);
});

test('with the mail server stopped she is told so, and mail goes again once it is back', async () => {
    await server.mailbox.close();
    const { email } = await server.newClient();

    expect(await server.stranger.request('POST', '/auth/magic', { email })).toMatchObject({
        status: 503,
        body: { code: 'mail_unavailable' },
    });

    server.mailbox = await startMailbox({ port: new URL(server.mailbox.url).port });
    await server.stranger.post('/auth/magic', { email });
    const code = mailedCode(server.mailbox.mails, email, /^Sign in/);
    expect(await server.stranger.post('/auth/magic/verify', { email, code })).toHaveProperty('accessToken');
});

test('while the media folder is unwritable a photo shows as failed, holds nothing up, and then goes by itself', async () => {
    const { client, phone, write, expectAllToArrive } = await busyClient(server);
    const earlier = await addPhoto(client, { date: '2024-03-05' });
    const folder = server.settings.MEDIA_DIR;
    // A file in its place, since permissions do not bind root.
    await rename(folder, `${folder}.away`);
    await writeFile(folder, '');

    try {
        await write('photograph', 'train', 'chat');
        await eventually(() =>
            expect(phone.unsent()).toMatchObject([{ resource: 'photos', refusal: { code: 'server_fault' } }]),
        );
        expect((await client.request('DELETE', `${client.path}/photos/${earlier.id}`)).status).toBe(204);
    } finally {
        await rm(folder);
        await rename(`${folder}.away`, folder);
    }

    await expectAllToArrive();
});

test('connections that the database ends in the middle of writes lose nothing', async () => {
    const { coach, phone, write, expectAllToArrive } = await busyClient(server);
    const { heard } = await connectAs(server, coach);
    await write(...A_BUSY_WEEK);

    for (let cuts = 0; cuts < 4; cuts++) {
        await server.query(`select pg_terminate_backend(pid) from pg_stat_activity
                            where datname = current_database() and pid <> pg_backend_pid()`);
        await untilSomeAreSent(phone);
    }

    await expectAllToArrive();
    await eventually(() => expect(heard('events:missed')).not.toEqual([]));
});

test('with the database out of reach it says so, signs nobody out, and afterwards has all its connections', async () => {
    const network = await patchyNetwork(server.settings.DATABASE_URL);
    onTestFinished(network.close);
    await server.restart({ DATABASE_URL: network.url, DATABASE_POOL_SIZE: 3 });
    const { client, phone, write, expectAllToArrive } = await busyClient(server);

    network.cutsAt = text => text.includes('BEGIN');
    for (let tries = 0; tries < 4; tries++) {
        const path = `${client.path}/workout-logs/${randomUUID()}`;
        expect((await client.request('PUT', path, logOn('2024-03-05', []))).status).toBe(500);
    }

    network.cutsAt = () => true;
    await write(...KINDS);
    await until(() => network.cuts > 50);
    expect((await server.stranger.request('GET', '/health')).status).toBe(503);
    expect((await server.stranger.request('POST', '/auth/refresh', client.tokens)).status).toBe(500);
    expect(phone.unsent().filter(waiting => waiting.refusal)).toEqual([]);

    network.cutsAt = () => false;
    await expectAllToArrive();
    expect(await server.stop()).toBe(0);
});
