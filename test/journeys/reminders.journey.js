import { randomUUID } from 'node:crypto';

import { WEEKDAYS } from '@damson/domain/dates';

import { assign, newPlan } from '../../backend/test/support/schedule.js';
import { control, expect, pick, shown, tap, test, textsSaved, TODAY } from '../support/journey.js';

const clientWithWorkout = async server => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await assign(coach, client, await newPlan(coach), TODAY);
    return client;
};

const notification = phone => control(phone, 'alert', 'Notification');
const todaysReminders = phone => control(phone, 'list', 'Today’s reminders').getByRole('listitem');

/** Today lists a reminder a moment before the phone has been handed it. */
const remindersHeld = phone => textsSaved(phone, ['v1/reminders']);

/** Skips ahead, but lives through the last moments, so that the jump overtakes nothing the app is doing. */
const waitUntil = async (phone, time) => {
    const then = Date.parse(`${TODAY}T${time}:00Z`);
    await phone.clock.setSystemTime(then - 2000);
    await expect.poll(() => phone.evaluate(() => Date.now())).toBeGreaterThan(then);
    await phone.clock.runFor(1000);
};

const setVisibility = (phone, state) =>
    phone.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);

test('acceptance check 8: at 18:00 a reminder arrives and opens Workout Player, and a rest alerts her locked phone', async ({
    server,
    openPhone,
}) => {
    const phone = await openPhone(await clientWithWorkout(server));
    await expect(todaysReminders(phone)).toHaveText([/Legs.*18:00/]);
    await remindersHeld(phone);

    await waitUntil(phone, '17:58');
    await expect(notification(phone)).toBeHidden();
    await waitUntil(phone, '18:00');
    await tap(notification(phone), /^Legs Today’s workout/);

    await expect(shown(phone, 'Box squat')).toBeVisible();
    await tap(phone, /^Start/);
    await phone.getByRole('textbox').first().fill('10');
    await tap(phone, 'Log set 1');
    await setVisibility(phone, 'hidden');
    await phone.clock.runFor(1000);
    await phone.clock.fastForward(61_000);
    await expect(notification(phone)).toContainText('Rest is over');

    await setVisibility(phone, 'visible');
    await expect(notification(phone)).toBeHidden();
    await expect(control(phone, 'button', 'Log set 2')).toBeVisible();
});

test('she chooses her times, and after a restart is reminded only of what is still to do', async ({
    server,
    openPhone,
}) => {
    const client = await clientWithWorkout(server);
    for (const [title, reminderTime] of [
        ['A walk', '19:00'],
        ['Stretch', null],
    ]) {
        await client.put(`${client.path}/habits/${randomUUID()}`, {
            title,
            reminderTime,
            kind: 'check',
            days: WEEKDAYS,
        });
    }
    const phone = await openPhone(client);
    await tap(phone, 'Change reminders');
    await tap(phone, 'Clear On workout days');
    await tap(phone, 'Stretch: Not set');
    await pick(phone, '19:00');
    await tap(phone, 'Back');
    await tap(phone, 'A walk', 'checkbox');
    await expect(todaysReminders(phone)).toHaveText([/Stretch.*19:00/]);
    await expect
        .poll(async () => (await client.get(`${client.path}/snapshot`))['habit-entries'])
        .toHaveLength(1);

    await phone.reload();
    await expect(todaysReminders(phone)).toHaveCount(1);
    await waitUntil(phone, '18:00');
    await waitUntil(phone, '19:00');
    await expect(notification(phone)).toHaveText([/^Stretch/]);
    await tap(notification(phone), /^Stretch/);
    await expect(control(phone, 'button', 'Retire this habit')).toBeVisible();
});

test('with notifications denied, a banner leads to the system’s settings, and goes once she allows them', async ({
    server,
    openPhone,
}) => {
    const phone = await openPhone(await clientWithWorkout(server), { permissions: ['camera'] });
    await expect(shown(phone, /^Notifications are off/)).toBeVisible();

    await tap(phone, 'Open phone settings');
    await phone.context().grantPermissions(['notifications']);
    await tap(control(phone, 'alertdialog', 'Site settings'), 'Done');

    await expect(shown(phone, /^Notifications are off/)).toBeHidden();
    await waitUntil(phone, '17:58');
    await waitUntil(phone, '18:00');
    await expect(notification(phone)).toContainText('Legs');
});
