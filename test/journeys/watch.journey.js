import { randomUUID } from 'node:crypto';

import { WEEKDAYS } from '@damson/domain/dates';

import { itemsOf } from '../../backend/test/support/training.js';
import { answer, control, expect, shown, tap, test, TODAY } from '../support/journey.js';
import { lb, trainee } from '../support/trainee.js';

/** She has a workout and two habits today, and benched 60 lb last week. */
const wearer = async server => {
    const { client } = await trainee(server, { units: 'imperial', lastKg: lb(60) });
    for (const habit of [
        { title: 'A walk', kind: 'check' },
        { title: 'Water', kind: 'count', targetCount: 8 },
    ]) {
        await client.put(`${client.path}/habits/${randomUUID()}`, { ...habit, days: WEEKDAYS });
    }
    return client;
};

const openWatch = async (phone, server) => {
    const watch = await phone.context().newPage();
    await watch.goto(`${server.previewUrl}/watch`);
    return watch;
};

const todaysLogs = async client => (await itemsOf(client, 'workout-logs')).filter(log => log.date === TODAY);

const habitValues = async client => {
    const snapshot = await client.get(`${client.path}/snapshot?parts=habit-entries`);
    return snapshot['habit-entries'].map(entry => entry.value).sort();
};

test('a workout, habits and steps logged on the watch, with the phone app closed and out of reach, all count', async ({
    server,
    openPhone,
}) => {
    const client = await wearer(server);
    const phone = await openPhone(client);
    const watch = await openWatch(phone, server);
    await expect(shown(watch, '2 exercises')).toBeVisible();
    await watch.getByLabel('Phone in reach').uncheck();
    await phone.goto('about:blank');

    await tap(watch, 'Start');
    await expect(shown(watch, '60 lb')).toBeVisible();
    await tap(watch, 'Increase weight');
    await tap(watch, 'Log set');
    await expect(watch.getByRole('timer')).toHaveText(/^1:/);
    await watch.reload();
    await watch.clock.fastForward(90_000);
    await expect(shown(watch, '65 lb')).toBeVisible();
    for (const name of ['Decrease reps', 'Log set', 'Skip rest', 'Increase seconds', 'Log set', 'Finish']) {
        await tap(watch, name);
    }
    await expect(shown(watch, 'Well done')).toBeVisible();
    for (const name of ['Walk 2,500 steps', 'Habits', 'Increase Water', 'Increase Water']) {
        await tap(watch, name);
    }
    await tap(watch, 'A walk', 'checkbox');

    await watch.getByLabel('Phone in reach').check();
    await phone.goto(server.previewUrl);
    await expect(control(phone, 'checkbox', /^A walk/)).toBeChecked();
    await expect(shown(phone, '2,500')).toBeVisible();
    await expect
        .poll(() => todaysLogs(client))
        .toMatchObject([
            {
                source: 'watch',
                sets: [{ weightKg: lb(65), reps: 8 }, { weightKg: lb(65), reps: 7 }, { seconds: 35 }],
            },
        ]);
    expect((await itemsOf(client, 'badges')).map(badge => badge.kind)).toContain('personal_best');
    expect(await itemsOf(client, `scheduled-workouts?to=${TODAY}`)).toMatchObject([{ state: 'completed' }]);
    await expect.poll(() => itemsOf(client, 'daily-stats')).toMatchObject([{ steps: 2500, source: 'Watch' }]);
    await expect.poll(() => habitValues(client)).toEqual([1, 2]);
});

test('phone and watch take turns in one workout, and signing out clears the watch', async ({
    server,
    openPhone,
}) => {
    const client = await wearer(server);
    const phone = await openPhone(client);
    const watch = await openWatch(phone, server);

    // A page behind another is drawn once a second, and each tap on it would wait for that.
    await phone.bringToFront();
    await tap(phone, 'Start workout');
    await tap(phone, 'Log set 1');
    await watch.bringToFront();
    await expect(shown(watch, 'Set 2 of 2 is next')).toBeVisible();
    await tap(watch, 'Skip rest');
    // Two pages' clocks can differ by more than these taps take, and only the later set starts a rest.
    await watch.clock.fastForward(30_000);
    await tap(watch, 'Log set');
    await expect(shown(phone, 'Exercise 2 of 2')).toBeVisible();
    await tap(watch, 'Skip rest');
    await tap(watch, 'Finish');
    await tap(watch, 'Finish now');
    await expect(control(phone, 'button', 'See what you logged')).toBeVisible();
    await expect.poll(() => todaysLogs(client)).toMatchObject([{ sets: [{ setNo: 1 }, { setNo: 2 }] }]);

    await phone.bringToFront();
    await tap(phone, 'Back');
    await tap(phone, 'Settings');
    await tap(phone, 'Sign out');
    await answer(phone, /^Sign out/);
    await expect(shown(watch, 'Sign in on your phone to see your day.')).toBeVisible();
    expect(await watch.evaluate(() => JSON.stringify(localStorage))).not.toContain('Bench press');
});
