import { readdir } from 'node:fs/promises';

import { eq, sql } from 'drizzle-orm';

import { PASSWORD } from '../../dev/logins.js';
import { addSampleData } from '../../dev/samples/addSampleData.js';
import { mailedLink } from '../../dev/server/letters.js';
import { exercises } from '../src/db/schema/library.js';
import { uploads } from '../src/db/schema/media.js';
import { eraseDeletedAccounts } from '../src/jobs/eraseDeletedAccounts.js';
import { forgetExpired } from '../src/jobs/forgetExpired.js';
import { testServer } from './support/testServer.js';

const server = testServer();

let samples;

beforeAll(async () => {
    samples = await addSampleData({ ...server, apiUrl: server.url }, 'UTC');
}, 180_000);

/** Every row of every table, and the path of every stored file, each as a line of text. */
const everythingStored = async () => {
    const { db, settings } = server.app;
    const { rows: tables } = await db.execute(
        sql`select tablename as name from pg_tables where schemaname = 'public'`,
    );
    const contents = await Promise.all(
        tables.map(({ name }) =>
            db.execute(sql`select ${name} || stored::text as line from ${sql.identifier(name)} stored`),
        ),
    );
    return [
        ...contents.flatMap(({ rows }) => rows.map(row => row.line)),
        ...(await readdir(settings.MEDIA_DIR, { recursive: true })),
    ];
};

const tracesOf = async ({ id, email, displayName }) => {
    const files = await server.app.db.select().from(uploads).where(eq(uploads.ownerId, id));
    return new RegExp([id, email, displayName, ...files.map(file => file.id)].join('|'));
};

const linesWith = async traces => (await everythingStored()).filter(line => traces.test(line)).sort();

test('deletion ends her tokens and links at once, and the job then leaves nothing of hers', async () => {
    const { coach, clients } = samples;
    const { helen, amara } = clients;
    const { email } = helen;
    const [photo] = (await coach.get(`${helen.path}/photos`)).items;
    const links = [await helen.get(`${photo.path}/link`), await coach.get(`${photo.path}/link`)];
    const linkStatuses = () =>
        Promise.all(links.map(async ({ url }) => (await fetch(url, { method: 'HEAD' })).status));
    await server.stranger.post('/auth/magic', { email });
    const token = new URL(mailedLink(server.mails, email)).searchParams.get('token');
    const [hers, amaras] = [await tracesOf(helen), await tracesOf(amara)];
    const amarasBefore = await linesWith(amaras);
    expect(await linesWith(hers)).toContainEqual(expect.stringMatching(/full\.jpg$/));
    expect(await linkStatuses()).toEqual([200, 200]);

    await helen.delete('/me');

    expect(await linkStatuses()).toEqual([404, 404]);
    expect((await helen.request('GET', '/me')).status).toBe(401);
    expect((await coach.request('GET', `${helen.path}/snapshot`)).status).toBe(404);
    expect((await server.stranger.request('POST', '/auth/magic/verify', { token })).status).toBe(400);

    await eraseDeletedAccounts(server.app);

    expect(await linesWith(hers)).toEqual([]);
    expect(await linesWith(amaras)).toEqual(amarasBefore);
});

test('her address is free for a new account at once, which the job leaves alone', async () => {
    const first = await server.newClient();
    const { email } = first;
    await first.delete('/me');
    expect((await server.stranger.request('POST', '/auth/login', { email, password: PASSWORD })).status).toBe(
        401,
    );

    const second = await server.newClient({ email });
    await eraseDeletedAccounts(server.app);

    expect(second.id).not.toBe(first.id);
    expect(await second.get('/me')).toMatchObject({ email });
});

test('an address that never became an account is forgotten', async () => {
    await server.stranger.post('/auth/magic', { email: 'passer-by@damson.example' });
    expect(await linesWith(/passer-by/)).not.toEqual([]);

    server.setClock(server.app.now().getTime() + 15 * 60_000);
    await forgetExpired(server.app);

    expect(await linesWith(/passer-by/)).toEqual([]);
});

test('the clients of a deleted coach keep their history with its exercise names, until they go too', async () => {
    const { coach, clients } = samples;
    const { amara } = clients;
    const logs = (await amara.get(`${amara.path}/workout-logs`)).items;
    const hers = await tracesOf(coach);

    await coach.delete('/me');
    await eraseDeletedAccounts(server.app);

    const named = (await amara.get(`${amara.path}/exercises`)).items.map(exercise => exercise.id);
    const used = logs.flatMap(log => log.sets.map(set => set.exerciseId));
    expect(await linesWith(hers)).toEqual([]);
    expect(await amara.get('/me')).toMatchObject({ coachId: null, joinedCoachAt: null });
    expect((await amara.get(`${amara.path}/workout-logs`)).items).toEqual(logs);
    expect(used).not.toHaveLength(0);
    expect(named).toEqual(expect.arrayContaining(used));

    await Promise.all(Object.values(clients).map(client => client.request('DELETE', '/me')));
    await eraseDeletedAccounts(server.app);

    expect(await server.app.db.$count(exercises)).toBe(0);
    expect(await linesWith(/\.(jpg|mp4)$/)).toEqual([]);
});
