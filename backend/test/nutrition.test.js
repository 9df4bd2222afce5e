import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';
import { targetOn } from '@damson/domain/nutritionTargets';

import { smallJpeg } from './support/images.js';
import { download, filesOnDisk } from './support/media.js';
import { testServer, TODAY } from './support/testServer.js';
import { itemsOf } from './support/training.js';

const server = testServer();

const SOUP = { date: TODAY, slot: 'lunch', name: 'Lentil soup', kcal: 320 };
const TARGET = { kcal: 1750, proteinG: 110, carbsG: 185, fatG: 63 };

const newPath = (client, resource) => `${client.path}/${resource}/${randomUUID()}`;

const coached = async profile => {
    const coach = await server.newCoach();
    return { coach, client: await server.newClient({ coach, ...profile }) };
};

test('a breakfast logged at night keeps its own time, its blanks and its zero, however often it is sent', async () => {
    const client = await server.newClient();
    const path = newPath(client, 'meals');
    const breakfast = { ...SOUP, slot: 'breakfast', time: '07:30', fatG: 0 };
    server.setClock(`${TODAY}T21:00:00Z`);
    await client.put(path, breakfast);
    await client.put(path, breakfast);

    expect(await itemsOf(client, 'meals')).toMatchObject([
        { time: '07:30', proteinG: null, carbsG: null, fatG: 0, source: 'app' },
    ]);
});

test.each([
    ['kcal', 6000, 'Enter a whole number from 0 to 5,000.'],
    ['proteinG', 500.1, 'Enter a number from 0 to 500.'],
    ['fatG', -1, 'Enter a number from 0 to 500.'],
    ['name', ' ', 'Fill this in.'],
    ['slot', 'brunch', 'Choose one of the options.'],
    ['date', addDays(TODAY, 1), 'Choose today or an earlier day.'],
])('a meal with the %s %j is refused with the reason', async (field, value, message) => {
    const client = await server.newClient();

    expect(await client.request('PUT', newPath(client, 'meals'), { ...SOUP, [field]: value })).toMatchObject({
        status: 400,
        body: { fields: { [field]: message } },
    });
});

test('her today in Auckland takes a meal and starts a target while the server is a day behind', async () => {
    const { coach, client } = await coached({ timeZone: 'Pacific/Auckland' });
    const date = addDays(TODAY, 1);

    expect(await client.put(newPath(client, 'meals'), { ...SOUP, date })).toMatchObject({ date });
    expect(await coach.put(newPath(client, 'nutrition-targets'), TARGET)).toMatchObject({ startDate: date });
});

test('only she writes her meals, and she sets her target only while she has no coach', async () => {
    const { coach, client } = await coached();
    const [meal, target] = [newPath(client, 'meals'), newPath(client, 'nutrition-targets')];
    await client.put(meal, SOUP);
    await coach.put(target, TARGET);

    const answers = await Promise.all([
        coach.request('PUT', meal, SOUP),
        coach.request('DELETE', meal),
        client.request('PUT', target, TARGET),
        client.request('DELETE', target),
    ]);
    expect(answers.map(answer => answer.status)).toEqual([403, 403, 403, 403]);

    await client.delete('/me/coach');
    expect(await client.put(target, { ...TARGET, kcal: 1800 })).toMatchObject({ kcal: 1800 });
});

test('a meal’s photo survives an edit, and leaves no file once replaced, removed or deleted', async () => {
    const { coach, client } = await coached();
    const path = newPath(client, 'meals');
    const photograph = async () =>
        client.put(path, { ...SOUP, photoPath: (await client.upload('meal', await smallJpeg())).path });

    const { photoPath } = await photograph();
    const filesOfOne = (await filesOnDisk(server)).length;
    expect(await client.put(path, { ...SOUP, kcal: 400 })).toMatchObject({ photoPath });
    expect((await download(coach, photoPath)).subarray(0, 2).toString('hex')).toBe('ffd8');

    await Promise.all([photograph(), photograph()]);
    expect(await filesOnDisk(server)).toHaveLength(filesOfOne);

    await client.put(path, { ...SOUP, photoPath: null });
    expect(await filesOnDisk(server)).toEqual([]);

    await photograph();
    await client.delete(path);
    expect(await filesOnDisk(server)).toEqual([]);
});

test('a progress photo cannot be put on a meal, where her coach would see it', async () => {
    const client = await server.newClient();
    const { path: photoPath } = await client.upload('progress', await smallJpeg());

    expect((await client.request('PUT', newPath(client, 'meals'), { ...SOUP, photoPath })).body.code).toBe(
        'wrong_purpose',
    );
});

test.each(['a new id', 'the old id'])(
    'a target changed on 1 February under %s leaves 31 January the old one',
    async sentUnder => {
        const { coach, client } = await coached();
        const first = newPath(client, 'nutrition-targets');
        const second = sentUnder === 'a new id' ? newPath(client, 'nutrition-targets') : first;
        await coach.put(first, TARGET);
        for (const day of ['2027-02-01', '2027-02-02']) {
            server.setClock(`${day}T08:00:00Z`);
            await coach.put(second, { ...TARGET, kcal: 1600 });
        }

        const targets = await itemsOf(client, 'nutrition-targets');
        expect(targets).toHaveLength(2);
        expect(['2027-01-10', '2027-01-31', '2027-02-01'].map(day => targetOn(targets, day)?.kcal)).toEqual([
            undefined,
            1750,
            1600,
        ]);
    },
);

test('the snapshot holds three weeks of meals, and every target that applies to them', async () => {
    const client = await server.newClient();
    for (const age of [0, 20, 21, 200]) {
        const date = addDays(TODAY, -age);
        await client.put(newPath(client, 'meals'), { ...SOUP, date, kcal: age });
        await client.put(newPath(client, 'nutrition-targets'), { ...TARGET, startDate: date, fatG: age });
    }

    const snapshot = await client.get(`${client.path}/snapshot?parts=meals,nutrition-targets`);
    expect(snapshot.meals.map(meal => meal.kcal)).toEqual([0, 20]);
    expect(snapshot['nutrition-targets'].map(target => target.fatG)).toEqual([21, 20, 0]);
});

test('an imported meal that she has corrected keeps her version when it is imported again', async () => {
    const client = await server.newClient();
    const importWith = kcal =>
        client.post(`${client.path}/imports`, {
            provider: 'Food diary',
            records: [{ ...SOUP, kind: 'meal', externalId: 'soup', kcal }],
        });
    await importWith(320);
    const [meal] = await itemsOf(client, 'meals');
    await client.put(`${client.path}/meals/${meal.id}`, { ...SOUP, kcal: 400, source: 'app' });
    await importWith(330);

    expect(await itemsOf(client, 'meals')).toMatchObject([{ kcal: 400 }]);
});
