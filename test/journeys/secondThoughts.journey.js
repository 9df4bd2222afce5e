import { randomUUID } from 'node:crypto';

import { assign, newPlan, workoutsOf } from '../../backend/test/support/schedule.js';
import { itemsOf, newExercise } from '../../backend/test/support/training.js';
import { answer, control, expect, fill, openTab, shown, tap, test, TODAY } from '../support/journey.js';

test('a coach swaps, removes and moves in a plan, discards a later draft, and deletes the plan', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const sled = await newExercise(coach, 'Sled push');
    const stored = async () =>
        (await coach.get('/coach/plans')).items.find(plan => plan.title === 'Strong foundations');
    const [monday] = (await stored()).workouts;
    const phone = await openPhone(coach);
    const sheet = phone.getByRole('dialog');
    await openTab(phone, 'Library');
    await tap(phone, 'Plans', 'radio');
    await tap(phone, /^Strong foundations/);

    await tap(phone, /^Mon Lower body/);
    await control(phone, 'button', /rest \d/)
        .first()
        .click();
    await tap(sheet, 'Swap');
    await fill(sheet, 'Search exercises', 'sled');
    await tap(sheet, /^Sled push/);
    await tap(phone, /rest \d/);
    await tap(sheet, 'Remove');
    await answer(phone, 'Remove');
    await tap(phone, 'Done');
    await tap(phone, 'Options for Lower body on Monday');
    await tap(sheet, 'Move to another day');
    await tap(sheet, 'Tuesday', 'radio');
    await tap(sheet, 'Move');
    await expect(control(phone, 'button', /^Tue Lower body/)).toBeVisible();
    await tap(phone, 'Save plan');
    await expect(shown(phone, 'Plan saved')).toBeVisible();
    expect((await stored()).workouts.find(({ id }) => id === monday.id)).toMatchObject({
        dayOfWeek: 2,
        items: [{ exerciseId: sled.id }, ...monday.items.slice(1, -1)],
    });

    await tap(phone, 'Options for Lower body on Tuesday');
    await tap(sheet, 'Remove');
    await expect(control(phone, 'button', 'Add a workout on Tuesday')).toBeVisible();
    await tap(phone, 'Plan options');
    await tap(sheet, 'Discard draft');
    await answer(phone, 'Discard');
    await expect(control(phone, 'button', /^Tue Lower body/)).toBeVisible();

    await tap(phone, 'Plan options');
    await tap(sheet, 'Delete plan');
    await answer(phone, 'Delete');
    await expect(control(phone, 'button', /^Gentle start/)).toBeVisible();
    await expect(control(phone, 'button', /^Strong foundations/)).toBeHidden();
    expect(await stored()).toBeUndefined();
});

test('a coach deletes an unused exercise, and archives and restores one in use', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    await newExercise(coach, 'Goblet carry');
    const phone = await openPhone(coach);
    await openTab(phone, 'Library');
    await fill(phone, 'Search exercises', 'goblet');

    await tap(phone, /^Goblet carry/);
    await tap(phone, 'Delete exercise');
    await answer(phone, 'Delete');
    await tap(phone, /^Goblet squat/);
    await tap(phone, 'Archive exercise');
    await answer(phone, 'Archive');
    await tap(phone, /^Goblet squat.*Archived/);
    await tap(phone, 'Restore to library');

    await expect(shown(phone, 'Exercise restored')).toBeVisible();
    const { items } = await coach.get('/coach/exercises');
    expect(items.filter(({ name }) => name.startsWith('Goblet'))).toMatchObject([
        { name: 'Goblet squat', archived: false },
    ]);
});

test('ending a plan removes what lay ahead, and asks the coach for the next one', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await assign(coach, client, await newPlan(coach), TODAY);
    server.setClock('2027-01-13T09:00:00Z');
    const phone = await openPhone(coach);

    await tap(phone, /^Helen Marsh/);
    await tap(phone, 'Whole plan');
    await tap(phone, 'Manage');
    await tap(phone, /^End plan/);
    await answer(phone, 'End plan');

    await expect(shown(phone, /^Ended$/)).toBeVisible();
    expect(await workoutsOf(client)).toMatchObject([{ date: TODAY }]);
    await tap(phone, 'Back');
    await expect(shown(phone, 'Helen has no plan')).toBeVisible();
});

test('she takes up an abandoned goal, reaches it, sets the next one and deletes the first', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient();
    await client.put(`${client.path}/goals/${randomUUID()}`, {
        metric: 'custom',
        title: 'Plank',
        startValue: 20,
        currentValue: 30,
        targetValue: 60,
    });
    const phone = await openPhone(client);
    const fromMenu = async action => {
        await tap(phone, 'Options for Plank');
        await tap(phone, action);
    };
    await openTab(phone, 'Progress');
    await tap(phone, 'Goals', 'radio');

    await fromMenu(/^Abandon goal/);
    await expect(control(phone, 'heading', 'Abandoned')).toBeVisible();
    await fromMenu('Take it up again');
    await tap(phone, 'Update progress');
    await fill(phone, 'Now', '62');
    await tap(phone, 'Save');
    await tap(phone, 'Carry on');
    await fromMenu('Set the next goal');
    await fill(phone, 'Target', '90');
    await tap(phone, 'Save');
    await expect(shown(phone, '28 to go')).toBeVisible();
    await fromMenu('Delete goal');
    await answer(phone, 'Delete');

    await expect
        .poll(() => itemsOf(client, 'goals'))
        .toMatchObject([{ title: 'Plank', status: 'active', startValue: 62, targetValue: 90 }]);
});
