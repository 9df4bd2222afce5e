import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { openFolder } from '../src/offline/folder';
import { openOutbox } from '../src/offline/outbox';
import { openSession } from '../src/offline/session';
import { overlay } from '../src/offline/writes';
import { installFakeApi } from './support/fakeApi';
import { fakeServices } from './support/fakeServices';
import { HELEN, JOANNA } from './support/people';

const write = (recordId, action = 'put', fields = { value: 70 }) => ({
    resource: 'measurements',
    clientId: HELEN.id,
    recordId,
    path: `/clients/${HELEN.id}/measurements/${recordId}`,
    action,
    fields,
});

const emptyStorage = async () => {
    const storage = createAsyncStorage('outbox-test');
    await storage.clear();
    return storage;
};

describe('sending', () => {
    let api, session;
    const signIn = user => session.signIn({ user, ...api.issueTokens() });
    const outbox = () => session.get().account.outbox;
    const sent = () =>
        api.requests.filter(({ method }) => method === 'PUT').map(({ url }) => url.split('/').at(-1));
    const stored = () => (api.records.measurements ?? []).map(({ id }) => id).reverse();

    beforeEach(async () => {
        api = installFakeApi({ user: HELEN });
        session = await openSession({
            services: fakeServices(),
            storage: openFolder(await emptyStorage()),
            retryDelay: () => 5,
        });
        await signIn(HELEN);
    });

    afterEach(() => session.close());

    test('three writes outlast a refused refresh, and arrive once, in order, under her account only', async () => {
        const reconnect = api.fail(/./, 0);
        await Promise.all(['a', 'b', 'c'].map(id => outbox().add(write(id))));
        api.expireAccessToken();
        api.fail(/refresh/, 401, { times: 1 });
        reconnect();
        await waitFor(() => expect(session.get()).toEqual({ account: null, wasEnded: true }));
        api.requests.length = 0;

        await signIn(JOANNA);
        expect(outbox().get()).toEqual([]);
        await session.signOut(session.get().account);
        await signIn(HELEN);

        await waitFor(() => expect(outbox().get()).toEqual([]));
        expect(sent()).toEqual(['a', 'b', 'c']);
    });

    test('an account deleted from another phone is wiped from this one', async () => {
        api.expireAccessToken();
        api.fail(/refresh/, 401, { body: { code: 'account_deleted' } });
        await outbox().add(write('a'));

        await waitFor(async () => expect(await createAsyncStorage('outbox-test').getAllKeys()).toEqual([]));
    });

    test.each([400, 500])('a write that keeps getting %i is set aside, and blocks no other', async status => {
        api.fail(/measurements\/a/, status);
        await Promise.all(['a', 'b'].map(id => outbox().add(write(id))));

        await waitFor(() => expect(outbox().get()).toMatchObject([{ recordId: 'a', refusal: { status } }]));
        expect(stored()).toEqual(['b']);
    });

    test('what failed only through the server goes by itself later, and what lies beneath it waits till then', async () => {
        const recover = api.fail(/measurements\/a$/, 500);
        await outbox().add(write('a'));
        await outbox().add({ ...write('tick'), path: `${write('a').path}/entries/tick` });
        await outbox().add(write('b'));
        await waitFor(() => expect(stored()).toEqual(['b']));
        expect(sent()).not.toContain('tick');

        recover();

        await waitFor(() => expect(sent().slice(-2)).toEqual(['a', 'tick']));
        expect(stored()).toContain('a');
    });

    test('a record that a flight has dated ahead of her today goes by itself once its day has come', async () => {
        const reachItsDay = api.fail(/measurements/, 400, { body: { code: 'in_future' } });
        await outbox().add(write('a'));
        await waitFor(() => expect(outbox().get()).toMatchObject([{ refusal: { code: 'in_future' } }]));

        reachItsDay();

        await waitFor(() => expect(stored()).toEqual(['a']));
    });

    test.each([0, 429, 503])('nothing is set aside while everything gets %i', async status => {
        const recover = api.fail(/./, status);
        await outbox().add(write('a'));
        await waitFor(() => expect(sent().length).toBeGreaterThan(8));
        recover();

        await waitFor(() => expect(stored()).toEqual(['a']));
    });

    test('an edit made while its record is being sent is sent too', async () => {
        api.delay(30);
        await outbox().add(write('a'));
        await outbox().add(write('a', 'put', { value: 71 }));

        await waitFor(() => expect(outbox().get()).toEqual([]));
        expect(api.records.measurements).toMatchObject([{ value: 71 }]);
    });
});

test('a write that the disk refuses is not shown as saved, and an unreadable queue is not an empty one', async () => {
    const storage = await emptyStorage();
    const broken = () => Promise.reject(new Error('Disk full'));
    const outbox = await openOutbox(openFolder({ ...storage, setItem: broken }));

    await expect(outbox.add(write('a'))).rejects.toThrow('Disk full');
    expect(outbox.get()).toEqual([]);
    await expect(openOutbox(openFolder({ ...storage, getMany: broken }))).rejects.toThrow('Disk full');
});

test('merged writes, read back after a restart, have the effect of each in turn', () => {
    const anyWrite = fc
        .tuple(
            fc.constantFrom('a', 'b', 'c'),
            fc.constantFrom('put', 'patch', 'delete'),
            fc.nat(9),
            fc.nat(9),
        )
        .map(([id, action, value, note]) => write(id, action, action === 'put' ? { value, note } : { note }));
    const plain = records => Object.fromEntries(records.map(({ id, value, note }) => [id, { value, note }]));
    const before = [{ id: 'a', value: 0, note: 0 }];

    return fc.assert(
        fc.asyncProperty(fc.array(anyWrite), async writes => {
            const folder = openFolder(await emptyStorage());
            await Promise.all(writes.map((await openOutbox(folder)).add));

            const merged = overlay(before, (await openOutbox(folder)).get());
            expect(plain(merged)).toEqual(
                plain(writes.reduce((records, next) => overlay(records, [next]), before)),
            );
        }),
        { seed: 1 },
    );
});
