import { assign, newPlan, workoutsOf } from '../../backend/test/support/schedule.js';
import {
    control,
    expect,
    goOffline,
    goOnline,
    openTab,
    pick,
    shown,
    tap,
    test,
    TODAY,
} from '../support/journey.js';

const onPlan = async (server, startDate, shape) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await assign(coach, client, await newPlan(coach, shape), startDate);
    return client;
};

test('acceptance check 2: a four-week Monday plan lists four scheduled Mondays', async ({
    server,
    openPhone,
}) => {
    const phone = await openPhone(await onPlan(server, '2027-01-18'));
    await expect(shown(phone, 'First: Legs · Monday 18 Jan')).toBeVisible();

    await openTab(phone, 'Plan');

    await expect(control(phone, 'button', /Scheduled$/)).toHaveText([
        /Monday 18 Jan/,
        /Monday 25 Jan/,
        /Monday 1 Feb/,
        /Monday 8 Feb/,
    ]);
});

test('acceptance check 11: yesterday’s unstarted workout is missed, and she can still do it', async ({
    server,
    openPhone,
}) => {
    const client = await onPlan(server, TODAY, { days: [1, 4] });
    server.setClock('2027-01-12T09:00:00Z');
    const phone = await openPhone(client);
    await expect(shown(phone, 'Next: Full body · Thursday 14 Jan')).toBeVisible();

    await openTab(phone, 'Plan');
    await expect(control(phone, 'button', 'Legs Yesterday Missed')).toBeVisible();

    await openTab(phone, 'Today');
    await tap(phone, 'Do it now');
    await expect.poll(async () => (await workoutsOf(client))[0].state).toBe('in_progress');
});

test('she skips and moves workouts without signal, and they last through a restart two days later', async ({
    server,
    openPhone,
}) => {
    const client = await onPlan(server, TODAY, { weeks: 1, days: [1, 2, 4] });
    const phone = await openPhone(client);
    await expect(control(phone, 'button', 'Start workout')).toBeVisible();
    await goOffline(phone);

    await tap(phone, 'Options for Legs, Today');
    await tap(phone, 'Skip this workout');
    await tap(phone, 'Undo');
    await expect(control(phone, 'button', 'Start workout')).toBeVisible();
    await tap(phone, 'Options for Legs, Today');
    await tap(phone, 'Skip this workout');
    await openTab(phone, 'Plan');
    await tap(phone, 'Options for Full body, Thursday 14 Jan');
    await tap(phone, 'Move to another day');
    await pick(phone, '2027-01-16');
    await expect(shown(phone, 'Moved to Saturday 16 Jan')).toBeVisible();

    server.setClock('2027-01-13T09:00:00Z');
    await phone.clock.setSystemTime(server.app.now());
    await phone.reload();
    await openTab(phone, 'Plan');
    for (const row of ['Legs Monday Skipped', 'Full body Yesterday Missed', 'Full body Saturday Scheduled']) {
        await expect(control(phone, 'button', row)).toBeVisible();
    }

    await goOnline(phone);
    await expect
        .poll(async () => (await workoutsOf(client)).map(({ date, state }) => `${date} ${state}`))
        .toEqual(['2027-01-11 skipped', '2027-01-12 missed', '2027-01-16 scheduled']);
});
