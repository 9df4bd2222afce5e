import { addDays } from '@damson/domain/dates';
import { formatNumber } from '@damson/domain/numbers';

import { itemsOf } from '../../backend/test/support/training.js';
import { answer, control, expect, shown, tap, test, TODAY } from '../support/journey.js';

const card = (phone, provider) => control(phone, 'group', provider);

const connect = async (phone, provider) => {
    await tap(card(phone, provider), /^(Connect|Reconnect)/);
    await answer(phone, 'Allow');
    await expect(card(phone, provider)).toContainText('Last synced today');
};

const reopenAt = async (server, phone, instant) => {
    server.setClock(instant);
    await phone.clock.setSystemTime(instant);
    await phone.reload();
};

test('acceptance check 12: once a step source has synced, Today shows its steps and its name', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient();
    const phone = await openPhone(client);
    const stepsToday = async () => (await itemsOf(client, `daily-stats?from=${TODAY}`))[0].steps;

    await tap(phone, /^See your steps and sleep/);
    await connect(phone, 'Wristband');
    await tap(phone, 'Back');

    const morning = await stepsToday();
    await expect(shown(phone, formatNumber(morning))).toBeVisible();
    await expect(shown(phone, 'steps · Wristband')).toBeVisible();
    await expect(shown(phone, 'Last night · Wristband')).toBeVisible();

    await reopenAt(server, phone, `${TODAY}T17:00:00Z`);
    await expect.poll(stepsToday).toBeGreaterThan(morning);
    await expect(shown(phone, formatNumber(await stepsToday()))).toBeVisible();
});

test('a device that she denies access reads as not connected, and brings nothing in', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient();
    const phone = await openPhone(client);
    await tap(phone, 'Settings');
    await tap(phone, /^Connected devices/);
    await tap(phone, 'Connect Smart scale');
    await answer(phone, 'Don’t allow');

    await expect(card(phone, 'Smart scale')).toContainText(/Not connected.*wasn’t given access/);
    expect(await itemsOf(client, 'measurements')).toEqual([]);

    await connect(phone, 'Smart scale');
    expect((await itemsOf(client, `measurements?from=${TODAY}`)).map(({ site }) => site).sort()).toEqual([
        'body_fat',
        'weight',
    ]);
});

test('expired access offers Reconnect, which catches up, and disconnecting keeps what came in', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient();
    const phone = await openPhone(client);
    await tap(phone, /^See your steps and sleep/);
    await connect(phone, 'Food diary');
    expect(await itemsOf(client, 'meals')).toHaveLength(30);

    await reopenAt(server, phone, `${addDays(TODAY, 40)}T09:00:00Z`);
    await tap(phone, /^Food diary stopped syncing/);
    await expect(card(phone, 'Food diary')).toContainText(/Expired.*Reconnect/);
    await connect(phone, 'Food diary');

    await tap(phone, 'Disconnect Food diary');
    await answer(phone, 'Disconnect');
    await expect(card(phone, 'Food diary')).toContainText('Not connected');
    expect(await itemsOf(client, 'meals')).toHaveLength(70);
});
