import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { day } from './support/clock';
import { HELEN } from './support/people';
import { renderApp } from './support/renderApp';
import { press, pressEach } from './support/user';

const STAT = { kind: 'daily_stat', externalId: 'today', date: day(0), steps: 6240, sleepMin: 440 };
const IMPORTS = `POST /clients/${HELEN.id}/imports`;

const openDevices = () => pressEach('Settings', /^Connected devices/);

const withRing = async ({ read = async () => [STAT], rejected = [], prepare } = {}) => {
    const health = {
        listProviders: async () => [{ provider: 'Ring', type: 'wearable' }],
        connect: jest.fn(async () => true),
        disconnect: jest.fn(async () => {}),
        read: jest.fn(read),
    };
    const app = await renderApp({
        services: { health },
        records: {
            'device-links': [{ id: 'link', provider: 'Ring', status: 'connected', lastSyncAt: null }],
        },
        prepare: api => {
            api.on(IMPORTS, ({ body }) => {
                api.records['daily-stats'] = [{ ...body.records[0], id: 'stat', source: body.provider }];
                api.records['device-links'][0].lastSyncAt = new Date().toISOString();
                return { rejected };
            });
            prepare?.(api);
        },
    });
    return { ...app, health };
};

afterEach(() => focusManager.setFocused(undefined));

test('opening the app syncs, each time, and Today shows steps and sleep with their source', async () => {
    const { health, restart } = await withRing({ prepare: api => api.delay(100) });
    for (const text of ['6,240', 'steps · Ring', '7 h 20 min of sleep', 'Last night · Ring']) {
        expect(await screen.findByText(text)).toBeOnTheScreen();
    }
    expect(health.read.mock.calls).toEqual([['Ring', { from: day(-30) }]]);

    health.read.mockResolvedValue([{ ...STAT, steps: 7000 }]);
    await waitFor(() => {
        act(() => [false, true].forEach(isInFront => focusManager.setFocused(isInFront)));
        expect(health.read).toHaveBeenCalledTimes(2);
    });
    await screen.findByText('7,000');

    health.read.mockResolvedValue([{ ...STAT, steps: 8000 }]);
    await restart();
    await screen.findByText('8,000');
    expect(health.read).toHaveBeenLastCalledWith('Ring', { from: day(-7) });
    expect(health.connect).not.toHaveBeenCalled();
});

test('a sync that brings nothing new shows its time, and fetches nothing', async () => {
    const link = { id: 'link', provider: 'Ring', status: 'connected', lastSyncAt: new Date().toISOString() };
    const { api } = await withRing({
        prepare: fake => fake.on(IMPORTS, () => ({ added: 0, updated: 0, rejected: [], link })),
    });
    await openDevices();

    await screen.findByText(/^Last synced today at/);
    const routes = api.requests.map(({ route }) => route);
    expect(routes.slice(routes.indexOf(IMPORTS)).join()).not.toContain('snapshot');
});

test('a failed sync says so, and Sync now reads the same days again', async () => {
    let recover;
    const { health } = await withRing({
        prepare: api => {
            recover = api.fail(/imports/, 500);
        },
    });
    await openDevices();
    await screen.findByText(/^Something went wrong on our side/);

    recover();
    await press('Sync now: Ring');

    await screen.findByText(/^Last synced today at/);
    expect(health.read).toHaveBeenLastCalledWith('Ring', { from: day(-30) });
});

test('a record that the server refused is named, with the reason', async () => {
    await withRing({
        read: async () => [STAT, { kind: 'meal', date: '2026-12-30', kcal: 6000 }],
        rejected: [{ index: 1, message: 'Enter a whole number from 0 to 5,000.' }],
    });
    await openDevices();

    expect(await screen.findByText(/^1 record couldn’t.*Meal · 30 Dec.*0 to 5,000/s)).toBeOnTheScreen();
});

test('more records than one import holds all arrive', async () => {
    const records = Array.from({ length: 1100 }, (_, externalId) => ({ ...STAT, externalId }));
    const { api } = await withRing({ read: async () => records });
    await screen.findByText('6,240');

    const batches = api.sent(IMPORTS).map(({ body }) => body.records);
    expect(batches.flat()).toEqual(records);
    expect(batches[0].length).toBeLessThanOrEqual(1000);
});

test.each([
    ['denied', 'Not connected', 'Connect Ring'],
    ['expired', 'Expired', 'Reconnect Ring'],
])('access that was since %s reads "%s", until she connects again', async (code, status, action) => {
    const { health } = await withRing({
        read: () => Promise.reject(Object.assign(new Error(code), { code })),
    });
    await openDevices();
    await screen.findByText(status);

    health.read.mockResolvedValue([STAT]);
    await press(action);

    expect(await screen.findByText(/^Last synced today/)).toBeOnTheScreen();
});

test('a disconnected device is no longer read', async () => {
    const { health, restart } = await withRing();
    await openDevices();
    await screen.findByText(/^Last synced today/);
    await press('Disconnect Ring');
    await waitFor(() => expect(health.disconnect).toHaveBeenCalledWith('Ring'));

    health.read.mockClear();
    await restart();
    await openDevices();

    await screen.findByText('Not connected');
    expect(health.read).not.toHaveBeenCalled();
});
