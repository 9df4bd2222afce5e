import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';

import {
    control,
    expect,
    fill,
    goOffline,
    goOnline,
    openTab,
    pick,
    shown,
    tap,
    test,
    TODAY,
} from '../support/journey.js';

const weighYesterday = (client, value) =>
    client.put(`${client.path}/measurements/${randomUUID()}`, {
        site: 'weight',
        date: addDays(TODAY, -1),
        value,
    });

const storedGoals = async client => (await client.get(`${client.path}/goals`)).items;

const openGoals = async phone => {
    await openTab(phone, 'Progress');
    await tap(phone, 'Goals', 'radio');
};

test('acceptance check 10: her coach’s goal from 80 to 70 shows 50% at 75, and draws its line', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await weighYesterday(client, 75);

    const coachPhone = await openPhone(coach);
    await tap(coachPhone, /Helen/);
    await tap(coachPhone, /^Goals/);
    await tap(coachPhone, 'Set a goal');
    await expect(control(coachPhone, 'textbox', 'Start')).toHaveValue('75');
    await fill(coachPhone, 'Target', '75');
    await tap(coachPhone, 'Save');
    await expect(shown(coachPhone, 'Choose a target that differs from the start.')).toBeVisible();
    await fill(coachPhone, 'Start', '80');
    await fill(coachPhone, 'Target', '70');
    await tap(coachPhone, /^Due date/);
    await pick(coachPhone, '2027-06-01');
    await tap(coachPhone, 'Save');
    await expect(shown(coachPhone, '50%')).toBeVisible();

    const phone = await openPhone(client);
    await openTab(phone, 'Progress');
    await expect(shown(phone, 'Goal 70 kg')).toBeVisible();
    await tap(phone, 'Goals', 'radio');
    await expect(shown(phone, '50%')).toBeVisible();
    await expect(shown(phone, '5 kg to go · by 1 Jun')).toBeVisible();

    await tap(phone, 'Options for Weight');
    await tap(phone, /^Abandon goal/);
    await expect.poll(() => storedGoals(client)).toMatchObject([{ status: 'abandoned' }]);
    await tap(phone, 'Measurements', 'radio');
    await expect(control(phone, 'img', 'Weight chart. One reading: 75 kg on 10 Jan 2027.')).toBeVisible();
});

test('goals set and reached without signal are celebrated once, and a correction takes one back', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient();
    await weighYesterday(client, 71);
    const phone = await openPhone(client);
    await expect(shown(phone, 'Last 71 kg, yesterday')).toBeVisible();
    await goOffline(phone);

    await openGoals(phone);
    await tap(phone, 'Set a goal');
    await fill(phone, 'Target', '70');
    await tap(phone, 'Save');
    await expect(shown(phone, '1 kg to go')).toBeVisible();
    await tap(phone, 'Set a goal');
    await tap(phone, 'Something else', 'radio');
    await fill(phone, 'Name', 'Plank');
    await fill(phone, 'Unit (optional)', 'seconds');
    await fill(phone, 'Target', '60');
    await tap(phone, 'Save');
    await tap(phone, 'Update progress');
    await fill(phone, 'Now', '62');
    await tap(phone, 'Save');
    await expect(shown(phone, 'Plank: from 0 seconds to 60 seconds')).toBeVisible();
    await tap(phone, 'Carry on');

    await openTab(phone, 'Today');
    await tap(phone, 'Add weight');
    await control(phone, 'textbox', 'Weight').fill('69.9');
    await tap(phone, 'Save');
    await expect(shown(phone, 'Weight: from 71 kg to 70 kg')).toBeVisible();
    await tap(phone, 'Carry on');

    await goOnline(phone);
    const celebrated = { status: 'achieved', celebratedOn: TODAY };
    await expect.poll(() => storedGoals(client)).toMatchObject([celebrated, celebrated]);
    await phone.reload();
    await tap(phone, /69.9 kg, today/);
    await expect(shown(phone, 'Goal reached')).toBeHidden();

    await tap(phone, /^Today.*69.9 kg/);
    await control(phone, 'textbox', 'Weight').fill('70.5');
    await tap(phone, 'Save');
    await tap(phone, 'Back');
    await openGoals(phone);
    await expect(shown(phone, '0.5 kg to go')).toBeVisible();
});
