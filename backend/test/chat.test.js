import { randomUUID } from 'node:crypto';

import { connectedPair, eventually } from './support/chat.js';
import { smallJpeg } from './support/images.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const bodiesOf = ({ items }) => items.map(message => message.body);
const page = (person, threadId, query) =>
    person.get(`/clients/${threadId}/messages?${new URLSearchParams(query)}`);

test('a message is acknowledged as stored and reaches the other side, with its markup still text', async () => {
    const { coach, client, threadId } = await connectedPair(server);
    const body = `<b>Hi</b> & '); drop table messages; -- 💪`;

    const stored = await client.say(threadId, ` ${body}\n`);

    expect(stored).toMatchObject({
        threadId,
        senderId: client.id,
        body,
        sentAt: `${TODAY}T12:00:00.000Z`,
        readAt: null,
    });
    await eventually(() => expect(coach.heard('message:new')).toEqual([stored]));
    expect((await page(coach, threadId)).items).toEqual([stored]);
});

test('sending an id again changes nothing, and nobody else can claim it', async () => {
    const { coach, client, threadId } = await connectedPair(server);
    const first = await client.say(threadId, 'Once');

    expect(await client.say(threadId, 'Twice', { id: first.id })).toEqual(first);
    expect((await coach.say(threadId, 'Mine', { id: first.id })).error.status).toBe(404);

    const last = await client.say(threadId, 'Last');
    await eventually(() => expect(coach.heard('message:new')).toEqual([first, last]));
});

test('a burst from both sides keeps its order, and pages skip nothing in either direction', async () => {
    const { coach, client, threadId } = await connectedPair(server);
    const numbers = Array.from({ length: 12 }, (_, index) => String(index));
    await Promise.all(numbers.flatMap(body => [client.say(threadId, body), coach.say(threadId, body)]));

    const walk = async query => {
        const { items, next } = await page(client, threadId, { limit: 5, ...query });
        return next ? [...items, ...(await walk({ ...query, cursor: next }))] : items;
    };
    const forwards = await walk({ since: `${TODAY}T00:00:00Z` });

    expect(new Set(forwards.map(message => message.sentAt)).size).toBe(24);
    expect(bodiesOf({ items: forwards.filter(message => message.senderId === coach.id) })).toEqual(numbers);
    expect((await walk()).reverse()).toEqual(forwards);
    expect(await walk({ since: forwards[20].sentAt })).toEqual(forwards.slice(21));
});

test.each([
    ['an empty', ' \n ', 'Write a message or add a photo.'],
    ['an over-long', 'x'.repeat(4001), 'Use at most 4,000 characters.'],
    ['an unstorable', 'a\0b', 'This holds a character that cannot be saved. Type it again.'],
])('%s message is refused with its reason', async (kind, body, message) => {
    const { client, threadId } = await connectedPair(server);

    expect((await client.say(threadId, body)).error).toEqual({
        status: 400,
        code: 'invalid',
        message,
        fields: { body: message },
    });
    expect((await page(client, threadId)).items).toEqual([]);
});

test('a malformed event is refused, and the socket carries on', async () => {
    const { client, threadId } = await connectedPair(server);

    for (const event of ['message:send', 'typing', 'read']) {
        client.socket.emit(event);
        for (const payload of [null, 'text', [], { threadId: 7 }]) {
            expect((await client.ask(event, payload)).error.status).toBe(400);
        }
    }
    expect((await client.say(threadId, 'Still here')).body).toBe('Still here');
});

test('reading ticks only the messages named, never her own, and the unread counts follow', async () => {
    const { coach, client, threadId } = await connectedPair(server);
    const silent = await server.newClient({ coach, displayName: 'Ada Quiet' });
    const own = await client.say(threadId, 'Hello');
    const seen = await coach.say(threadId, 'One');
    await coach.say(threadId, 'Two');

    const receipt = await client.ask('read', { threadId, ids: [own.id, seen.id] });

    expect(receipt).toMatchObject({ readerId: client.id, ids: [seen.id] });
    await eventually(() => expect(coach.heard('read')).toEqual([receipt]));
    expect((await client.get('/me/threads')).items).toMatchObject([{ name: 'Joanna Clarke', unread: 1 }]);
    expect((await coach.get('/me/threads')).items).toMatchObject([
        {
            id: threadId,
            name: 'Helen Marsh',
            unread: 1,
            lastMessage: { body: 'Two', sentAt: `${TODAY}T12:00:00.002Z` },
        },
        { id: silent.id, unread: 0, lastMessage: null },
    ]);

    await client.ask('read', { threadId });
    expect((await client.get('/me/threads')).items[0].unread).toBe(0);
});

test('an image must be her own upload', async () => {
    const { coach, client, threadId } = await connectedPair(server);
    const { path: imagePath } = await client.upload('chat', await smallJpeg());

    expect((await coach.say(threadId, '', { imagePath })).error.status).toBe(404);
    expect((await client.say(threadId, '', { imagePath: `/media/${randomUUID()}` })).error.code).toBe(
        'upload_missing',
    );
    expect(await client.say(threadId, undefined, { imagePath })).toMatchObject({ body: '', imagePath });
    expect((await coach.request('GET', `${imagePath}/link`)).status).toBe(200);
});

test('a former coach or a stranger can neither send nor hear, and a later coach sees no earlier chat', async () => {
    const { coach: former, client, threadId } = await connectedPair(server);
    const { coach: later, client: stranger } = await connectedPair(server);
    await former.say(threadId, 'Earlier');
    await client.delete('/me/coach');

    expect((await client.say(threadId, 'Anyone?')).error.status).toBe(404);
    expect((await page(client, threadId)).items).toEqual([]);

    await client.post('/me/coach', await later.get('/coach/invite'));
    expect((await client.say(threadId, 'Queued for her', { coachId: former.id })).error.status).toBe(404);
    await later.say(threadId, 'Later');
    await client.ask('typing', { threadId });
    await client.ask('read', { threadId });
    await eventually(() => expect(later.heard('read')).toHaveLength(1));

    expect(later.heard('typing')).toEqual([{ threadId, userId: client.id, isTyping: true }]);
    expect(bodiesOf(await page(later, threadId))).toEqual(['Later']);
    for (const outsider of [former, stranger]) {
        for (const event of ['message:send', 'typing', 'read']) {
            expect((await outsider.ask(event, { id: randomUUID(), threadId, body: 'Hi' })).error.status).toBe(
                404,
            );
        }
        expect(['message:new', 'typing', 'read'].flatMap(outsider.heard)).toEqual([]);
    }
});
