import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WALK } from './support/agenda';
import { settle } from './support/clock';
import { socketServer } from './support/fakeSocket';
import { HELEN, JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { onRoster } from './support/roster';
import { openTab, press, type } from './support/user';

const thread = { threadId: HELEN.id, coachId: JOANNA.id };

/** The whole app, with one thread behind both the fake API and the fake socket. */
const renderChat = async ({ user = HELEN, history = [], records, prepare } = {}) => {
    const other = user === HELEN ? JOANNA : HELEN;
    const start = Date.now();
    const messages = [];

    const store = (sender, fields) => {
        const sentAt = new Date(start + messages.length).toISOString();
        const message = { ...thread, id: sentAt, senderId: sender.id, sentAt, readAt: null, ...fields };
        messages.push(message);
        return { ...message };
    };
    history.forEach(([sender, body, more]) => store(sender, { body, ...more }));

    const listMessages = ({ params: { since, cursor, limit } }) => {
        const matching = since
            ? messages.filter(({ sentAt }) => sentAt > since)
            : messages.filter(({ sentAt }) => !cursor || sentAt < cursor).reverse();
        return { items: matching.slice(0, limit), next: matching[limit] ? matching[limit - 1].sentAt : null };
    };

    const listThreads = () => {
        const unread = messages.filter(({ senderId, readAt }) => senderId === other.id && !readAt).length;
        const lastMessage = messages.at(-1) ?? null;
        return {
            items: [{ id: HELEN.id, coachId: JOANNA.id, name: other.displayName, unread, lastMessage }],
        };
    };

    socketServer.on('message:send', fields => store(user, fields));
    socketServer.on('read', ({ ids }) => {
        const readAt = new Date().toISOString();
        messages.filter(({ id }) => ids.includes(id)).forEach(message => (message.readAt = readAt));
        return { ...thread, readerId: user.id, ids, readAt };
    });

    const app = await renderApp({
        user,
        records: { clients: [onRoster(HELEN)], ...records },
        prepare: api => {
            api.on(`GET /clients/${HELEN.id}/messages`, listMessages);
            api.on('GET /me/threads', listThreads);
            prepare?.(api);
        },
    });
    return { ...app, messages, store };
};

const send = async text => {
    await type('Message', text);
    await press('Send');
};
const bringIntoView = async messages =>
    fireEvent(await screen.findByLabelText('Messages'), 'viewableItemsChanged', {
        viewableItems: messages.map(item => ({ item })),
    });
const transcript = () =>
    screen
        .getAllByLabelText(/^(You|Joanna|Helen): /)
        .map(bubble => bubble.props['aria-label'].split(',')[0])
        .reverse();

test('all four show once each when her own queued message is acknowledged before three that she missed', async () => {
    const { api, store } = await renderChat({ history: [[JOANNA, 'Hello', { readAt: HELEN.createdAt }]] });
    await openTab('Chat');
    await screen.findByText('Hello');

    act(socketServer.goDown);
    ['One', 'Two', 'Three'].forEach(body => store(JOANNA, { body }));
    await send('Mine');
    expect(await screen.findByText('Queued')).toBeOnTheScreen();

    const stopFailing = api.fail(/messages/, 0);
    act(socketServer.comeBack);
    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    stopFailing();
    act(socketServer.goDown);
    act(socketServer.comeBack);

    await screen.findByText('Three');
    expect(transcript()).toEqual([
        'Joanna: Hello',
        'Joanna: One',
        'Joanna: Two',
        'Joanna: Three',
        'You: Mine',
    ]);
});

test('a queued message and a draft outlive a restart, and the message never goes by HTTP', async () => {
    socketServer.goDown();
    const { api, messages, restart } = await renderChat();
    await openTab('Chat');
    await send('On my way');
    await type('Message', 'Half a thought');
    await screen.findByText('Queued');

    await restart();
    await openTab('Chat');
    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
    act(socketServer.comeBack);

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(messages).toMatchObject([{ body: 'On my way' }]);
    expect(api.sent(/^PUT .*messages/)).toEqual([]);
});

test('a message that waits for the socket holds up no other write', async () => {
    socketServer.goDown();
    const { api } = await renderChat({ records: { habits: [WALK] } });
    await openTab('Chat');
    await send('Waiting');
    await screen.findByText('Queued');

    await openTab('Today');
    await press('A walk', 'checkbox');

    await waitFor(() => expect(api.sent(/^PUT .*entries/)).not.toEqual([]));
});

test('a message refused three times shows why, and Retry sends it under the same id', async () => {
    const { store } = await renderChat();
    socketServer.on('message:send', () => ({
        error: { status: 404, code: 'not_found', message: 'Not now.' },
    }));
    await openTab('Chat');
    await send('Hello?');
    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByText('Not now.')).toBeOnTheScreen();

    socketServer.on('message:send', fields => store(HELEN, fields));
    await press('Retry');

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    const sends = socketServer.received.filter(({ event }) => event === 'message:send');
    expect(sends.map(({ payload }) => payload.id)).toEqual(Array(4).fill(sends[0].payload.id));
});

test('an over-long message stays in the composer with the reason', async () => {
    await renderChat();
    await openTab('Chat');
    await type('Message', 'x'.repeat(4001));

    expect(screen.getByText('Use at most 4,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('only what has been on screen is read, also without a socket, and ticks are caught up with', async () => {
    const { messages } = await renderChat({
        history: [
            [HELEN, 'Hi'],
            [JOANNA, 'Above'],
            [JOANNA, 'In view'],
        ],
    });
    await screen.findByLabelText('Chat, 2 unread');
    act(socketServer.goDown);
    await openTab('Chat');

    await bringIntoView([messages[2]]);
    expect(await screen.findByLabelText('Chat, 1 unread')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 unread' })).toBeOnTheScreen();

    await settle();
    messages[0].readAt = new Date().toISOString();
    act(socketServer.comeBack);
    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
    expect(messages.map(({ readAt }) => readAt !== null)).toEqual([true, false, true]);
});

test('a long thread opens with one page, and fetches the next at the top', async () => {
    const history = Array.from({ length: 10_000 }, (_, index) => [HELEN, `Number ${index}`]);
    await renderChat({ history });
    await openTab('Chat');
    const heldCount = () => screen.getByLabelText('Messages').props.data.length;

    expect(await screen.findByText('Number 9999')).toBeOnTheScreen();
    expect(heldCount()).toBe(50);

    fireEvent(screen.getByLabelText('Messages'), 'endReached');
    await waitFor(() => expect(heldCount()).toBe(100));
});

test('a chat that fails to load offers Retry, and shows a skeleton while the answer is slow', async () => {
    let stopFailing;
    const { api } = await renderChat({ prepare: fake => (stopFailing = fake.fail(/messages/, 500)) });
    await openTab('Chat');
    await screen.findByText('This didn’t load');

    stopFailing();
    api.delay(500);
    await press('Retry');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(await screen.findByText('Say hello to Joanna')).toBeOnTheScreen();
});

test('the coach’s list follows typing and new messages, and her threads open after a restart without signal', async () => {
    const { api, store, restart } = await renderChat({ user: JOANNA, history: [[JOANNA, 'Welcome']] });
    await openTab('Chat');
    await screen.findByText('You: Welcome');

    act(() => socketServer.emit('typing', { threadId: HELEN.id, isTyping: true }));
    expect(screen.getByText('Typing…')).toBeOnTheScreen();
    act(() => socketServer.emit('message:new', store(HELEN, { body: 'Thank you' })));
    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();

    act(socketServer.goDown);
    api.fail(/./, 0);
    await restart();
    await openTab('Chat');
    fireEvent.press(await screen.findByText('Thank you'));

    await screen.findByText('Welcome');
    expect(transcript()).toEqual(['You: Welcome', 'Helen: Thank you']);
});

test('a photo is shown to her first, and then waits as pending', async () => {
    await renderChat({ prepare: api => api.fail(/media|health/, 0) });
    await openTab('Chat');
    await press('Add a photo');
    await press('Choose from library');
    await screen.findByLabelText('Photo to send');
    await press('Send');

    expect(await screen.findByLabelText(/^Your photo.*Pending/)).toBeOnTheScreen();
});

test('Reply opens the chat with a draft that names its subject, after what she had already written', async () => {
    const { api } = await renderChat({ user: JOANNA });
    const reading = { site: 'weight', value: 70, date: '2027-01-10', recordedAt: '2027-01-10T07:00:00.000Z' };
    api.records.measurements = [{ id: 'weight', clientId: HELEN.id, source: 'app', ...reading }];
    await openTab('Chat');
    fireEvent.press(await screen.findByText('No messages yet'));
    await type('Message', 'Well done.');
    await press('Back');

    await openTab('Clients');
    await press(/Helen/);
    await press(/^Measurements/);
    await press(/^Reply about/);

    expect(await screen.findByDisplayValue(/^Well done\.\sAbout .*measurements:/)).toBeOnTheScreen();
});

test('the Chat tab goes when her coach does, and hearing of it writes nothing back', async () => {
    const { api } = await renderChat();
    await screen.findByLabelText('Chat');
    await settle();
    const earlier = api.requests.length;

    api.on('GET /me', () => ({ ...HELEN, coachId: null, coachName: null }));
    act(() => socketServer.emit('records:changed', { clientId: HELEN.id, resource: 'profile' }));

    await waitFor(() => expect(screen.queryByLabelText('Chat')).not.toBeOnTheScreen());
    expect(api.requests.slice(earlier).filter(({ method }) => method !== 'GET')).toEqual([]);
});
