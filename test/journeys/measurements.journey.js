import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';

import { measurements } from '../../backend/src/db/schema/measurements.js';
import {
    control,
    countTaps,
    expect,
    fill,
    goOffline,
    goOnline,
    listsSaved,
    openTab,
    pick,
    shown,
    tap,
    test,
    TODAY,
} from '../support/journey.js';

const weigh = (client, daysAgo, value, fields) =>
    client.put(`${client.path}/measurements/${randomUUID()}`, {
        site: 'weight',
        date: addDays(TODAY, -daysAgo),
        value,
        ...fields,
    });

const stored = async client => (await client.get(`${client.path}/measurements`)).items;

const save = async (phone, confirmation) => {
    await tap(phone, 'Save');
    await expect(shown(phone, confirmation)).toBeVisible();
};

test('acceptance check 6: 154 lb, added in two taps from Today, is stored as 69.85 kg and charted as 154 lb', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient({ units: 'imperial' });
    const phone = await openPhone(client);
    const taps = await countTaps(phone);

    await tap(phone, 'Add weight');
    await expect(control(phone, 'textbox', 'Weight')).toBeFocused();
    await phone.keyboard.type('154');
    await save(phone, 'Weight saved');
    expect(await taps()).toBe(2);
    await expect.poll(() => stored(client)).toMatchObject([{ date: TODAY, value: expect.closeTo(69.85, 2) }]);

    await tap(phone, /154 lb, today/);
    const chart = control(phone, 'img', 'Weight chart. One reading: 154 lb on 11 Jan 2027.');
    await chart.click();
    await expect(chart.getByText('154 lb', { exact: true })).toBeVisible();
    await tap(phone, /^Today.*154 lb/);
    await expect(control(phone, 'textbox', 'Weight')).toHaveValue('154');
});

test('readings added, edited and deleted without signal survive a restart and reach her coach', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await weigh(client, 9, 74);
    await weigh(client, 5, 73.6, { source: 'import', provider: 'Bathroom scale' });
    await weigh(client, 3, 73);
    const phone = await openPhone(client, { timezoneId: 'Europe/Berlin' });
    await expect(shown(phone, 'Last 73 kg, 3 days ago')).toBeVisible();
    await goOffline(phone);

    await openTab(phone, 'Progress');
    await tap(phone, 'Add measurements');
    await tap(phone, 'Date: Today');
    await pick(phone, '2027-01-09');
    await fill(phone, 'Weight', '27,5');
    await fill(phone, 'Waist', ' 81.5 ');
    await fill(phone, 'Body fat', '80');
    await save(phone, 'Enter a number from 3 to 70%.');
    await fill(phone, 'Body fat', '');
    await tap(phone, 'Save');
    await tap(control(phone, 'alertdialog', 'Is that right?'), 'Change it');
    await fill(phone, 'Weight', '72,5');
    await save(phone, '2 measurements saved');

    await tap(phone, /^Weight/);
    await tap(phone, /8 Jan/);
    await fill(phone, 'Weight', '73.2');
    await save(phone, 'Reading changed');
    await tap(phone, /From Bathroom scale/);
    await tap(phone, 'Delete');
    await expect(shown(phone, 'Reading deleted')).toBeVisible();
    await tap(phone, 'Undo');
    await tap(phone, /2 Jan/);
    await tap(phone, 'Delete');
    await expect(shown(phone, 'Saturday 2 Jan')).toBeHidden();

    await phone.reload();
    await expect(shown(phone, 'Last 72.5 kg, 2 days ago')).toBeVisible();
    await goOnline(phone);
    await expect
        .poll(async () => (await stored(client)).map(reading => reading.value).sort())
        .toEqual([72.5, 73.2, 73.6, 81.5]);

    const coachPhone = await openPhone(coach, { timezoneId: 'America/Los_Angeles' });
    await tap(coachPhone, /Helen/);
    await tap(coachPhone, /^Measurements/);
    await expect(
        control(coachPhone, 'img', /3 readings, from 73.6 kg on 6 Jan 2027 to 72.5 kg on 9 Jan 2027/),
    ).toBeVisible();
    await tap(coachPhone, /^Weight/);
    await expect(shown(coachPhone, 'From Bathroom scale')).toBeVisible();
});

test('five years of weights are all there without signal, though she never opened Progress', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient();
    await server.app.db.insert(measurements).values(
        Array.from({ length: 1826 }, (_, days) => ({
            clientId: client.id,
            site: 'weight',
            date: addDays(TODAY, -days),
            value: 70 + days / 100,
        })),
    );
    const phone = await openPhone(client);
    await phone.clock.fastForward(5000);
    await listsSaved(phone, [['measurements', { whole: { site: 'weight' } }]]);
    await goOffline(phone);

    await openTab(phone, 'Progress');
    await tap(phone, '1 month', 'radio');
    await expect(control(phone, 'img', /^Weight chart\. 32 readings/)).toBeVisible();
    await tap(phone, 'All time', 'radio');
    await expect(control(phone, 'img', /^Weight chart\. 1826 readings, from 88.25 kg/)).toBeVisible();
});
