import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';
import { eq } from 'drizzle-orm';

import { uploads } from '../../backend/src/db/schema/media.js';
import { drawPlate } from '../../dev/samples/drawPlate.js';
import {
    answer,
    chooseFile,
    control,
    countTaps,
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

const TARGET = { kcal: 1750, proteinG: 110, carbsG: 185, fatG: 63 };

const add = (writer, client, resource, record) =>
    writer.put(`${client.path}/${resource}/${randomUUID()}`, record);
const addMeal = (client, meal) => add(client, client, 'meals', meal);
const mealsOf = async client => (await client.get(`${client.path}/meals?from=${TODAY}`)).items;
const field = (phone, label) => control(phone, 'textbox', label);
const expectRing = (phone, text) => expect(control(phone, 'img', text)).toBeVisible();

const openHelensNutrition = async coachPhone => {
    await tap(coachPhone, /Helen Marsh/);
    await tap(coachPhone, 'Nutrition');
};

test('acceptance check 5: 6000 kcal is blocked with its range, and the meal can then be saved, edited and deleted', async ({
    server,
    openPhone,
}) => {
    server.setClock(`${TODAY}T21:00:00Z`);
    const client = await server.newClient();
    const phone = await openPhone(client);
    await openTab(phone, 'Nutrition');
    await expect(shown(phone, 'No meals logged')).toBeVisible();
    await tap(phone, 'Add meal');
    await fill(phone, 'Name', 'Fry-up');
    await fill(phone, 'Calories', '6000');
    await fill(phone, 'Protein', '42,5');
    await tap(phone, /^Time/);
    await pick(phone, '07:30');
    await tap(phone, 'Breakfast', 'radio');
    await tap(phone, 'Save meal');

    await expect(shown(phone, 'Enter a whole number from 0 to 5,000.')).toBeInViewport();
    expect(await mealsOf(client)).toEqual([]);

    await fill(phone, 'Calories', '1,200');
    await tap(phone, 'Save meal');
    const saved = {
        name: 'Fry-up',
        slot: 'breakfast',
        time: '07:30',
        kcal: 1200,
        proteinG: 42.5,
        carbsG: null,
    };
    await expect.poll(() => mealsOf(client)).toMatchObject([saved]);

    await tap(phone, /^Fry-up 07:30/);
    await expect(field(phone, 'Protein')).toHaveValue('42.5');
    await fill(phone, 'Fat', '70');
    await tap(phone, 'Save meal');
    await tap(phone, /^Fry-up/);
    await expect(field(phone, 'Fat')).toHaveValue('70');
    await tap(phone, 'Delete meal');
    await expect.poll(() => mealsOf(client)).toEqual([]);
    await tap(phone, 'Undo');
    await expect.poll(() => mealsOf(client)).toMatchObject([{ ...saved, fatG: 70 }]);
});

test('a meal with a photo, logged and corrected offline, reaches the coach once, and she replies to it', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const uploadCount = async () => server.app.db.$count(uploads, eq(uploads.ownerId, client.id));
    const phone = await openPhone(client);
    await openTab(phone, 'Nutrition');
    await expect(shown(phone, 'No meals logged')).toBeVisible();
    await goOffline(phone);

    await tap(phone, 'Add meal');
    await fill(phone, 'Name', 'Salmon');
    await fill(phone, 'Calories', '60');
    await fill(phone, 'Note', 'Left over from Sunday');
    await chooseFile(phone, 'Take photo', await drawPlate());
    await expect(control(phone, 'button', 'Remove photo')).toBeVisible();
    await tap(phone, 'Save meal');
    await expect(shown(phone, 'Pending')).toBeVisible();

    await phone.reload();
    await openTab(phone, 'Nutrition');
    await tap(phone, /^Salmon/);
    await expect(control(phone, 'button', 'Photo, Pending')).toBeVisible();
    await fill(phone, 'Calories', '600');
    await tap(phone, 'Save meal');
    await expectRing(phone, '600 kcal');
    await goOnline(phone);
    await expect(shown(phone, 'Pending')).toBeHidden();
    expect(await mealsOf(client)).toMatchObject([{ kcal: 600, photoPath: expect.any(String) }]);
    expect(await uploadCount()).toBe(1);

    const coachPhone = await openPhone(coach);
    await openHelensNutrition(coachPhone);
    await tap(coachPhone, /^Salmon/);
    await expect(shown(coachPhone, 'Left over from Sunday')).toBeVisible();
    await expect(control(coachPhone, 'button', 'Photo of Salmon').locator('img')).toHaveJSProperty(
        'naturalWidth',
        1200,
    );
    await tap(coachPhone, /^Reply/);
    await expect(coachPhone.getByRole('textbox')).toHaveValue('About your breakfast on 11 Jan (Salmon): ');

    await tap(phone, /^Salmon/);
    await tap(phone, 'Delete meal');
    await answer(phone, 'Delete');
    await expect.poll(uploadCount).toBe(0);
});

test('yesterday’s meal takes one tap and a recent meal two', async ({ server, openPhone }) => {
    const client = await server.newClient();
    await addMeal(client, {
        date: addDays(TODAY, -1),
        slot: 'breakfast',
        name: 'Porridge',
        kcal: 300,
        note: 'Burnt',
    });
    await addMeal(client, { date: addDays(TODAY, -9), slot: 'lunch', name: 'Soup', kcal: 250, proteinG: 14 });
    const phone = await openPhone(client);
    await openTab(phone, 'Nutrition');
    const taps = await countTaps(phone);

    await tap(phone, /^Same as yesterday/);
    await expectRing(phone, '300 kcal');
    expect(await taps()).toBe(1);

    await tap(phone, 'Add lunch');
    await tap(phone, 'Log Soup');
    await expectRing(phone, '550 kcal');
    expect(await taps()).toBe(1 + 2);

    await expect
        .poll(async () => (await mealsOf(client)).sort((a, b) => b.kcal - a.kcal))
        .toMatchObject([
            { slot: 'breakfast', name: 'Porridge', proteinG: null, note: null },
            { slot: 'lunch', name: 'Soup', proteinG: 14 },
        ]);
});

test('without signal, the food search fills in several foods, and the suggestion is logged from', async ({
    server,
    openPhone,
}) => {
    server.setClock(`${TODAY}T13:00:00Z`);
    const client = await server.newClient();
    await add(client, client, 'nutrition-targets', TARGET);
    await addMeal(client, { date: TODAY, slot: 'breakfast', name: 'Yogurt', kcal: 380, proteinG: 26 });
    const phone = await openPhone(client);
    await openTab(phone, 'Nutrition');
    await expect(shown(phone, '84 g of protein to go')).toBeVisible();
    await goOffline(phone);

    await tap(phone, 'Add lunch');
    await fill(phone, 'Search foods', 'chicken');
    await tap(phone, /^Chicken breast/);
    await tap(phone, 'Add to meal');
    await expect(control(phone, 'button', 'Add to meal')).toBeHidden();
    await fill(phone, 'Add another food', 'zucchini');
    await tap(phone, /^Courgette/);
    await tap(phone, 'grams', 'radio');
    await fill(phone, 'Amount', '200');
    await tap(phone, 'Add to meal');
    await expect(field(phone, 'Name')).toHaveValue('Chicken breast, courgette');
    await expect(field(phone, 'Calories')).toHaveValue('235');
    await tap(phone, 'Save meal');

    await tap(phone, /of protein to go .* would cover it/);
    await tap(phone, /Vegetarian$/);
    await expect(field(phone, 'Name')).toHaveValue('Tofu and edamame noodles');
    await tap(phone, 'Save meal');
    await expectRing(phone, '1,205 of 1,750 kcal');
    await expect(shown(phone, /Protein is on target/)).toBeVisible();
});

test('the coach sets a target from the suggested start, and earlier days keep theirs', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await add(coach, client, 'nutrition-targets', { ...TARGET, startDate: '2026-11-01', kcal: 1900 });
    await add(coach, client, 'nutrition-targets', { ...TARGET, startDate: '2026-12-01' });
    await add(client, client, 'measurements', { date: TODAY, site: 'weight', value: 70 });
    await addMeal(client, { date: '2026-11-30', slot: 'lunch', name: 'Soup', kcal: 250 });
    const [phone, coachPhone] = await Promise.all([openPhone(client), openPhone(coach)]);
    await openTab(phone, 'Nutrition');

    await openHelensNutrition(coachPhone);
    await tap(coachPhone, /^Daily target/);
    await tap(coachPhone, 'Use these figures');
    await expect(field(coachPhone, 'Protein')).toHaveValue('98');
    await tap(coachPhone, 'Save target');
    await expectRing(coachPhone, '0 of 1,533 kcal');

    await expectRing(phone, '0 of 1,533 kcal');
    await expect(control(phone, 'button', /^Daily target/)).toHaveCount(0);
    await tap(phone, 'Previous day');
    await expectRing(phone, '0 of 1,750 kcal');
    await tap(phone, /Choose a day/);
    await pick(phone, '2026-12-02');
    await tap(phone, /^Seven days/);
    await expect(control(phone, 'img', 'Monday: 250 kcal, target 1,900 kcal')).toBeVisible();
    await tap(phone, /^Monday 30 Nov/);
    await expectRing(phone, '250 of 1,900 kcal');
});
