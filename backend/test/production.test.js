import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';

import dotenv from 'dotenv';

import { PASSWORD } from '../../dev/logins.js';
import { mailedLink } from '../../dev/server/letters.js';
import { startServerProcess } from '../../dev/server/serverProcess.js';
import { parseSettings } from '../src/config.js';
import { connectAs, connectedPair, eventually } from './support/chat.js';
import { halfSentUpload } from './support/halfSentUpload.js';
import { addPhoto } from './support/media.js';
import { productionServer } from './support/productionServer.js';

const server = productionServer();

const readFromRoot = name => readFile(new URL(`../../${name}`, import.meta.url), 'utf8');

test('it starts with no accounts, and with a media folder to back up', async () => {
    expect(await readdir(server.settings.MEDIA_DIR)).toEqual(['incoming']);
    expect(await server.query('select from users')).toEqual([]);
});

test('the log holds no token, signed link, address, message or health data, even of what fails', async () => {
    const { client, threadId } = await connectedPair(server);
    const date = '2024-03-05';
    const [weight, healthNote, message] = [73.4567891, 'Osteopenia in the left hip', 'My knee hurts'];
    const tell = async () => [
        (await client.request('PATCH', '/me', { healthNote: healthNote + randomUUID() })).status,
        (
            await client.request('PUT', `${client.path}/measurements/${randomUUID()}`, {
                site: 'weight',
                date,
                value: weight,
            })
        ).status,
        (await client.say(threadId, message)).error?.status ?? 200,
    ];

    expect(await tell()).toEqual([200, 200, 200]);
    await server.stranger.post('/auth/login', { email: client.email, password: PASSWORD });
    await server.stranger.post('/auth/refresh', client.tokens);
    await server.stranger.post('/auth/magic', { email: client.email });
    const photo = await addPhoto(client, { date });
    const links = [
        mailedLink(server.mailbox.mails, client.email),
        (await client.get(`${photo.path}/link`)).url,
    ];
    for (const link of links) {
        for (const url of [link, link.replace('?', '/nowhere?'), link.replace('?', '%zz?')]) {
            await (await fetch(url)).arrayBuffer();
        }
    }

    const alterEach = change =>
        server.query(
            ['users', 'measurements', 'messages'].map(table => `alter table ${table} ${change}`).join(';'),
        );
    await alterEach('add constraint broken check (false) not valid');
    onTestFinished(() => alterEach('drop constraint broken'));
    expect(await tell()).toEqual([500, 500, 500]);

    await eventually(() => expect(server.output()).toContain('Socket event failed'));
    expect(server.output()).toMatch(/"method":"PATCH","route":"\/me".*"statusCode":200.*"responseTime"/);
    expect(server.output()).toContain('"constraint":"broken"');
    const secrets = [
        ...[weight, healthNote, message, date, PASSWORD, client.email, client.displayName, client.id],
        ...Object.values(client.tokens),
        ...links.map(link => new URL(link).searchParams.get('token')),
    ];
    expect(secrets.filter(secret => server.output().includes(secret))).toEqual([]);
});

test('asked to stop, it turns new callers away, finishes an upload that is under way and exits cleanly', async () => {
    const client = await server.newClient();
    const { socket } = await connectAs(server, client);
    const upload = await halfSentUpload(server, client);

    const stopping = server.stop();
    await eventually(() => expect(server.stranger.get('/health')).rejects.toThrow('fetch failed'));
    // As npm does, when its whole process group is signalled.
    server.stop();

    expect(await upload.finish()).toBe(200);
    expect(await stopping).toBe(0);
    expect(socket.connected).toBe(false);
    expect(await server.query(`select from uploads where id = '${upload.id}'`)).toHaveLength(1);
});

test('it refuses to start on bad settings, and names each', async () => {
    const bad = { APP_SECRET: '', RATE_LIMIT_PER_MINUTE: '0', TRUSTED_PROXIES: 'yes' };

    await expect(
        startServerProcess({ ...server.settings, ...bad }).then(started => started.stop()),
    ).rejects.toThrow(/APP_SECRET: is not set\nRATE_LIMIT_PER_MINUTE: .+\nTRUSTED_PROXIES: .+\nSet these/);
});

test('it refuses to start on a database that lacks a migration, and says what to run', async () => {
    const applied = 'drizzle.__drizzle_migrations';
    await server.query(`create table undone as select * from ${applied} limit 1;
                        delete from ${applied} where id in (select id from undone)`);
    onTestFinished(() => server.query(`insert into ${applied} table undone`));

    await expect(startServerProcess(server.settings).then(started => started.stop())).rejects.toThrow(
        'npm run migrate',
    );
});

test('a setting left blank takes its default', () => {
    expect(
        parseSettings({ ...server.settings, HOST: '', PORT: '', RATE_LIMIT_PER_MINUTE: ' ' }),
    ).toMatchObject({
        HOST: '127.0.0.1',
        PORT: 3000,
        RATE_LIMIT_PER_MINUTE: 600,
    });
});

test('the example file and the manual name every setting, and the example holds no usable secret', async () => {
    const example = dotenv.parse((await readFromRoot('.env.example')).replace(/^# (?=\w+=)/gm, ''));
    const manual = await readFromRoot('docs/operations.md');
    const names = Object.keys(parseSettings({ ...example, APP_SECRET: server.settings.APP_SECRET }));

    expect(Object.keys(example).sort()).toEqual(names.sort());
    expect(names.filter(name => !manual.includes(`| \`${name}\``))).toEqual([]);
    expect(() => parseSettings(example)).toThrow('APP_SECRET');
});
