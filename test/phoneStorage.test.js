import { testServer, TODAY } from '../backend/test/support/testServer.js';
import { recordsKey } from '../mobile/src/offline/resources.js';
import { busyClient } from './support/busyClient.js';
import { until } from './support/until.js';

const server = testServer();

const fillDisk = ({ hardware }) => hardware.failing.add('write').add('remove');

const relaunch = phone => {
    phone.kill();
    return phone.launch();
};

const countOf = async (client, resource) => (await client.get(`${client.path}/${resource}`)).items.length;

test.each(['train', 'photograph', 'chat'])(
    'on a full disk, to %s fails openly and sends nothing',
    async kind => {
        const { phone, write, expectAllToArrive } = await busyClient(server);
        fillDisk(phone);

        await expect(write(kind)).rejects.toThrow('refused to write');
        expect(phone.unsent()).toEqual([]);

        phone.hardware.failing.clear();
        await write(kind);
        await expectAllToArrive();
    },
);

test('the app opens on a full disk and sends what was waiting, once, without calling it failed', async () => {
    const { client, phone, write, expectAllToArrive } = await busyClient(server);
    await write('chat', 'weigh');
    fillDisk(phone);
    let repeats = 0;
    server.app.events.on('recordsChanged', ({ resource }) => (repeats += resource === 'messages'));

    await relaunch(phone);
    phone.hardware.failing.delete('write');
    await until(() => repeats > 6);

    expect([await countOf(client, 'messages'), await countOf(client, 'measurements')]).toEqual([1, 1]);
    expect(phone.unsent().filter(waiting => waiting.refusal)).toEqual([]);
    phone.hardware.failing.clear();
    await expectAllToArrive();
});

test('a new token that the keychain cannot store does not sign her out', async () => {
    const { phone, write, expectAllToArrive } = await busyClient(server);
    server.setClock(`${TODAY}T12:20:00Z`);
    await write('train');
    fillDisk(phone);
    for (let tries = 0; tries < 3; tries++) {
        await expect(phone.account().http.get('/me')).rejects.toThrow('refused to write');
    }

    await relaunch(phone);
    phone.hardware.failing.clear();

    await expectAllToArrive();
});

test('storage that cannot be read stops the start, and costs her nothing once it can', async () => {
    const { phone, write, expectAllToArrive } = await busyClient(server);
    await write('photograph', 'train');
    phone.hardware.failing.add('read');

    await expect(relaunch(phone)).rejects.toThrow('refused to read');

    phone.hardware.failing.clear();
    await phone.launch();
    await expectAllToArrive();
});

test('a damaged cache does not keep her from her unsent work', async () => {
    const { client, phone, write, expectAllToArrive } = await busyClient(server);
    phone.account().cache.queryClient.setQueryData(recordsKey(client.id, 'goals'), []);
    await write('photograph', 'train');
    const { rows } = phone.hardware;
    const cached = [...rows.keys()].filter(key => key.includes('/queries/'));
    expect(cached).toHaveLength(1);
    rows.set(cached[0], '{"queryKey":["cli');

    await relaunch(phone);

    await expectAllToArrive();
});

test('a sign-out that could not clear the phone says so, and is finished at the next start', async () => {
    const { phone, write } = await busyClient(server);
    await write('photograph');
    phone.hardware.failing.add('remove');
    await expect(phone.signOut()).rejects.toThrow('refused to remove');

    phone.hardware.failing.clear();
    await relaunch(phone);

    expect(phone.account()).toBeNull();
    expect([...phone.hardware.rows.keys()]).toEqual([]);
});
