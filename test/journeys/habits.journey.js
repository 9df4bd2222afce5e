import { randomUUID } from 'node:crypto';

import { addDays, WEEKDAYS } from '@damson/domain/dates';

import {
    control,
    expect,
    fill,
    goOffline,
    goOnline,
    openTab,
    shown,
    tap,
    test,
    TODAY,
} from '../support/journey.js';

const PROTEIN = 'Protein at breakfast';

const keepHabitFor = async (client, days) => {
    const path = `${client.path}/habits/${randomUUID()}`;
    await client.put(path, {
        title: PROTEIN,
        kind: 'check',
        days: WEEKDAYS,
        startDate: addDays(TODAY, -days),
    });
    for (let ago = days; ago > 0; ago--) {
        await client.put(`${path}/entries/${addDays(TODAY, -ago)}`, { value: 1 });
    }
};

const withStreak = (phone, days) => control(phone, 'button', `Open ${PROTEIN}, ${days} days in a row`);

test('acceptance check 4: the seventh day shows a streak of 7 and earns its badge once', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient();
    await keepHabitFor(client, 6);
    const phone = await openPhone(client);
    await expect(withStreak(phone, 6)).toBeVisible();

    await control(phone, 'checkbox', PROTEIN).click({ clickCount: 3 });

    await expect(withStreak(phone, 7)).toBeVisible();
    await expect(shown(phone, 'You’ve earned a badge.')).toBeVisible();
    await expect
        .poll(() => client.get(`${client.path}/snapshot?parts=habits,badges`))
        .toMatchObject({ habits: [{ streak: 7 }], badges: [{ kind: 'streak_7' }] });
    await openTab(phone, 'Progress');
    await tap(phone, 'Badges', 'radio');
    await expect(shown(phone, PROTEIN)).toBeVisible();
});

test('habits made and logged without signal count at once, and reach the coach once', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await keepHabitFor(client, 399);
    const phone = await openPhone(client);
    await expect(withStreak(phone, 399)).toBeVisible();

    await goOffline(phone);
    await tap(phone, PROTEIN, 'checkbox');
    await tap(phone, 'All habits');
    await tap(phone, 'Add a habit');
    await tap(phone, 'Water');
    await fill(phone, 'Daily target', '8.5');
    await tap(phone, 'Save habit');
    await expect(shown(phone, 'Enter a whole number from 1 to 100,000.')).toBeVisible();
    await fill(phone, 'Daily target', '2');
    await tap(phone, 'Save habit');
    await tap(phone, /^Water 2 glasses/);
    await tap(phone, /^Yesterday/);
    await control(phone, 'button', 'Increase Water').dblclick();
    await tap(phone, 'Done');
    await expect(control(phone, 'img', 'Sunday 10 January: Done')).toBeVisible();

    await phone.reload();
    await expect(withStreak(phone, 400)).toBeVisible();
    await expect(control(phone, 'button', 'Open Water, 1 day in a row')).toBeVisible();

    await goOnline(phone);
    await expect
        .poll(async () => (await coach.get(`${client.path}/habits`)).items)
        .toMatchObject([
            { title: PROTEIN, streak: 400 },
            { title: 'Water', streak: 1 },
        ]);
});
