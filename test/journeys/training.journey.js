import { addDays } from '@damson/domain/dates';

import { itemsOf } from '../../backend/test/support/training.js';
import {
    control,
    expect,
    fill,
    goOffline,
    goOnline,
    openTab,
    shown,
    snapshotSaved,
    tap,
    test,
    TODAY,
} from '../support/journey.js';
import { lb, trainee } from '../support/trainee.js';

const finishEarly = async phone => {
    await tap(phone, 'Finish');
    await tap(phone, 'Save workout');
    await expect(shown(phone, 'Well done, Helen')).toBeVisible();
};

const heaviest = async client =>
    (await itemsOf(client, 'personal-bests')).find(best => best.metric === 'max_weight').value;

test('acceptance check 3: 32.5 kg × 5 beats her 30 kg and earns a badge', async ({ server, openPhone }) => {
    const { client } = await trainee(server);
    const phone = await openPhone(client);

    await tap(phone, 'Start workout');
    await fill(phone, 'Weight', ' 32,5 ');
    await fill(phone, 'Reps', '8.5');
    await tap(phone, 'Log set 1');
    await expect(shown(phone, 'Enter a whole number from 1 to 200.')).toBeVisible();
    await fill(phone, 'Reps', '5');
    await tap(phone, 'Log set 1');
    await expect(control(phone, 'button', /^Set 1: 32.5 kg × 5 · New best/)).toBeVisible();

    await finishEarly(phone);
    await expect(shown(phone, 'Heaviest 32.5 kg, up from 30 kg')).toBeVisible();
    await tap(phone, 'Done');
    await expect(shown(phone, 'Good morning, Helen')).toBeVisible();
    await expect.poll(() => heaviest(client)).toBe(32.5);

    await openTab(phone, 'Progress');
    await tap(phone, 'Badges', 'radio');
    await expect(shown(phone, /Bench press/)).toBeVisible();
});

test('two days without signal and a plan edited meanwhile: her log reaches the coach once, as she did it', async ({
    server,
    openPhone,
}) => {
    const { coach, client, plan } = await trainee(server);
    const phone = await openPhone(client);
    await expect(control(phone, 'button', 'Start workout')).toBeVisible();
    await snapshotSaved(phone);

    await goOffline(phone);
    await phone.reload();
    await expect(control(phone, 'button', 'Start workout')).toBeVisible();
    const wednesday = `${addDays(TODAY, 2)}T09:00:00Z`;
    server.setClock(wednesday);
    await phone.clock.setSystemTime(wednesday);
    await phone.reload();
    await coach.put(`/coach/plans/${plan.id}`, {
        ...plan,
        workouts: plan.workouts.slice(0, 1),
        updateUpcoming: true,
    });

    await tap(phone, 'Start workout');
    await expect(shown(phone, 'Feet flat, wrists straight.')).toBeVisible();
    await expect(shown(phone, 'Last time 30 kg × 8')).toBeVisible();
    await tap(phone, 'Log set 1');
    await tap(phone, 'Log set 2');
    await tap(phone, 'Start timer');
    await expect(control(phone, 'button', 'Stop and log')).toBeVisible();
    await phone.clock.fastForward(30_000);
    await tap(phone, 'Finish workout');
    await tap(phone, 'Save workout');
    await tap(phone, 'Done');

    await phone.reload();
    await expect(control(phone, 'button', /^Push Done today/)).toBeVisible();
    await goOnline(phone);
    await expect
        .poll(() => itemsOf(client, `workout-logs?from=${TODAY}`, coach))
        .toMatchObject([
            {
                title: 'Push',
                date: addDays(TODAY, 2),
                planned: plan.workouts[1].items,
                sets: [{ weightKg: 30, reps: 8 }, { weightKg: 30, reps: 8 }, { seconds: 30 }],
            },
        ]);
    await expect(shown(phone, /^Offline|not sent/)).toBeHidden();
});

test('a swap and a pain report put her at the top of the coach’s list until it is seen', async ({
    server,
    openPhone,
}) => {
    const { coach, client } = await trainee(server);
    await server.newClient({ coach, displayName: 'Ada Abbott' });
    const phone = await openPhone(client);

    await tap(phone, 'Start workout');
    await tap(phone, 'Options for Bench press');
    await tap(phone, /^Swap to something easier/);
    await expect(shown(phone, 'Instead of Bench press')).toBeVisible();
    await expect(control(phone, 'textbox', 'Weight')).toBeHidden();
    await tap(phone, 'Log set 1');
    await tap(phone, 'Finish');
    await tap(phone, 'Hard', 'radio');
    await tap(phone, 'Yes, something hurt', 'radio');
    await fill(phone, 'Note', 'Left shoulder');
    await tap(phone, 'Save workout');
    await expect.poll(() => itemsOf(client, 'workout-logs')).toHaveLength(2);

    const desk = await openPhone(coach);
    const top = control(desk, 'button', /Helen|Ada/).first();
    await expect(top).toContainText(/Helen.*Felt pain/);
    await top.click();
    await tap(desk, /^Push Today/);
    await expect(shown(desk, 'Left shoulder')).toBeVisible();
    await expect(control(desk, 'button', /^Wall push-up.*Instead of Bench press.*Swapped/)).toBeVisible();
    await expect(control(desk, 'button', /^Long plank.*Skipped/)).toBeVisible();
    await expect(control(desk, 'button', /^Reply/)).toBeVisible();

    await tap(desk, 'Back');
    await tap(desk, 'Back');
    await expect(control(desk, 'button', /Helen/)).not.toContainText('Felt pain');
});

test('a mistyped 150 lb is questioned, and correcting it takes back its best', async ({
    server,
    openPhone,
}) => {
    const { client } = await trainee(server, { units: 'imperial', lastKg: lb(15) });
    const phone = await openPhone(client);

    await tap(phone, 'Start workout');
    await fill(phone, 'Weight', '150');
    await tap(phone, 'Log set 1');
    await expect(shown(phone, 'You entered 150 lb. Your last weight was 15 lb.')).toBeVisible();
    await tap(phone, 'Yes, it’s right');
    await finishEarly(phone);
    await tap(phone, 'Done');
    await expect.poll(() => heaviest(client)).toBe(lb(150));

    await goOffline(phone);
    await tap(phone, /^Push Done today/);
    await tap(phone, 'Set 1: 150 lb × 8 · New best');
    await expect(control(phone, 'textbox', 'Weight')).toHaveValue('150');
    await fill(phone, 'Weight', '12.5');
    await tap(phone, 'Save');
    await expect(control(phone, 'button', 'Set 1: 12.5 lb × 8')).toBeVisible();
    await tap(phone, /^Bench press/);
    await expect(phone.getByLabel(/from 15 lb on 4 Jan 2027 to 12.5 lb on 11 Jan 2027/)).toBeVisible();
    await expect(shown(phone, '150 lb')).toBeHidden();

    await goOnline(phone);
    await expect.poll(() => heaviest(client)).toBe(lb(15));
    expect(await itemsOf(client, 'badges')).toMatchObject([{ kind: 'first_workout' }]);
});
