import { randomUUID } from 'node:crypto';

import { addDays } from '@damson/domain/dates';
import { eq } from 'drizzle-orm';

import { uploads } from '../../backend/src/db/schema/media.js';
import { addPhoto } from '../../backend/test/support/media.js';
import { drawFigure } from '../../dev/samples/drawFigure.js';
import {
    chooseFile,
    control,
    expect,
    goOffline,
    goOnline,
    openTab,
    pick,
    shown,
    signIn,
    tap,
    test,
    TODAY,
} from '../support/journey.js';

const openPhotos = async phone => {
    await openTab(phone, 'Progress');
    await tap(phone, 'Photos', 'radio');
};

const openHelensPhotos = async coachPhone => {
    await tap(coachPhone, /Helen Marsh/);
    await tap(coachPhone, /^Photos/);
};

const choosePhoto = async (phone, button, view) =>
    chooseFile(phone, button, await drawFigure({ view, fullness: 0.5 }));

const expectPicture = tile =>
    expect
        .poll(() => tile.locator('img').evaluateAll(images => images.some(image => image.naturalWidth > 0)))
        .toBe(true);

const photosOf = async client => (await client.get(`${client.path}/photos`)).items;

test('acceptance check 9: Compare shows matching views of two dates side by side, with what changed', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const squat = await coach.put(`/coach/exercises/${randomUUID()}`, { name: 'Box squat', type: 'reps' });
    for (const [date, weight, waist, weightKg] of [
        [addDays(TODAY, -84), 80, 90, 8],
        [addDays(TODAY, -40), 78, 88, 10],
        [TODAY, 76.5, 85, 14],
    ]) {
        const put = (resource, record) => client.put(`${client.path}/${resource}/${randomUUID()}`, record);
        await Promise.all(['front', 'side'].map(view => addPhoto(client, { date, view })));
        await put('measurements', { date, site: 'weight', value: weight });
        await put('measurements', { date, site: 'waist', value: waist });
        await put('workout-logs', {
            startedAt: `${date}T07:00:00Z`,
            endedAt: `${date}T07:40:00Z`,
            sets: [{ exerciseId: squat.id, setNo: 1, weightKg, reps: 10 }],
        });
    }
    const phone = await openPhone(client);
    await openPhotos(phone);
    await expect(shown(phone, '76.5 kg')).toBeVisible();
    await tap(phone, 'Compare');

    for (const view of ['Front', 'Side']) {
        await tap(phone, view, 'radio');
        const pair = ['19 Oct 2026', '11 Jan 2027'].map(date => control(phone, 'button', `${view}, ${date}`));
        await Promise.all(pair.map(expectPicture));
        const [left, right] = await Promise.all(pair.map(photo => photo.boundingBox()));
        expect(right.y).toBe(left.y);
        expect(right.x).toBeGreaterThan(left.x + left.width);
    }
    for (const text of [
        '12 weeks apart',
        '80 kg to 76.5 kg',
        '90 cm to 85 cm',
        'Box squat',
        '8 kg to 14 kg',
    ]) {
        await expect(shown(phone, text)).toBeVisible();
    }

    await tap(phone, /^Earlier date/);
    await tap(phone, /^2 Dec 2026/, 'radio');
    await expect(shown(phone, '78 kg to 76.5 kg')).toBeVisible();

    await tap(phone, 'Slider', 'radio');
    const divider = phone.getByTestId('divider');
    await divider.hover();
    await phone.mouse.down();
    await phone.mouse.move(100, 400, { steps: 5 });
    await phone.mouse.up();
    await expect.poll(async () => (await divider.boundingBox()).x).toBeLessThan(100);
});

test('photos taken offline are still pending after a restart, and then the shared one reaches the coach', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await addPhoto(client, { date: addDays(TODAY, -28) });
    const phone = await openPhone(client, { permissions: ['camera'] });
    await openPhotos(phone);
    await expectPicture(control(phone, 'button', 'Front, 14 Dec 2026'));
    await goOffline(phone);

    await tap(phone, 'Add photos');
    await choosePhoto(phone, 'Take photo', 'front');
    await expect(shown(phone, /match your photo from 14 Dec/)).toBeVisible();
    await phone.mouse.move(195, 400);
    await phone.mouse.down();
    await phone.mouse.move(245, 400, { steps: 10 });
    await phone.mouse.up();
    await tap(phone, 'Use photo');
    await choosePhoto(phone, 'From library', 'side');
    await tap(phone, 'Only me', 'switch');
    await tap(phone, 'Use photo');
    await tap(phone, 'Skip');

    await phone.reload();
    await openPhotos(phone);
    await expectPicture(control(phone, 'button', 'Side, 11 Jan 2027, Only me, Pending'));
    await tap(phone, 'Compare');
    await expectPicture(control(phone, 'button', 'Front, 14 Dec 2026'));
    await expectPicture(control(phone, 'button', 'Front, 11 Jan 2027, Pending'));

    await goOnline(phone);
    await expect.poll(() => photosOf(client)).toHaveLength(3);
    await expectPicture(control(phone, 'button', 'Front, 11 Jan 2027'));
    expect((await photosOf(client)).find(photo => photo.view === 'front').alignment.x).toBeGreaterThan(0.1);

    const coachPhone = await openPhone(coach);
    await openHelensPhotos(coachPhone);
    await expectPicture(control(coachPhone, 'button', 'Front, 11 Jan 2027'));
    await expect(control(coachPhone, 'button', /^Side/)).toHaveCount(0);
    await tap(coachPhone, 'Reply about your photos from 11 January');
    await expect(coachPhone.getByRole('textbox')).toHaveValue(/your photos from 11 January/);
});

test('a photo pending for days outlasts a lost reply and a forced sign-out, and is stored once', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient();
    const phone = await openPhone(client);
    const uploadCount = () => server.app.db.$count(uploads, eq(uploads.ownerId, client.id));
    await phone.route('**/photos/*', async route => {
        await route.fetch();
        await route.abort();
    });
    await openPhotos(phone);
    await tap(phone, 'Add photos');
    await choosePhoto(phone, 'From library', 'front');
    await tap(phone, 'Use photo');
    await expect.poll(() => photosOf(client)).toHaveLength(1);

    await server.stranger.post(
        '/auth/logout',
        await phone.evaluate(() => JSON.parse(localStorage['damson.tokens'])),
    );
    server.setClock(`${addDays(TODAY, 3)}T09:00:00Z`);
    await phone.clock.setSystemTime(server.app.now());
    await expect(control(phone, 'button', 'Sign in')).toBeVisible();
    await phone.reload();
    await signIn(phone, client);
    await openPhotos(phone);
    await expectPicture(control(phone, 'button', 'Front, 11 Jan 2027, Pending'));

    await phone.unrouteAll({ behavior: 'wait' });
    await expectPicture(control(phone, 'button', 'Front, 11 Jan 2027'));
    expect(await photosOf(client)).toHaveLength(1);
    expect(await uploadCount()).toBe(1);
});

test('an expired link is renewed once, unseen, and after that the tile offers Retry', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    await addPhoto(await server.newClient({ coach }), { date: TODAY });
    const phone = await openPhone(coach);
    const tile = control(phone, 'button', 'Front, 11 Jan 2027');

    const expireLinks = times =>
        phone.route(
            '**/link?*',
            async route => {
                server.setClock(`${TODAY}T09:00:00Z`);
                const response = await route.fetch();
                server.setClock(`${TODAY}T09:06:00Z`);
                await route.fulfill({ response });
            },
            { times },
        );

    await expireLinks(1);
    const refused = phone.waitForResponse(response => response.url().includes('/file?') && !response.ok());
    await openHelensPhotos(phone);
    await refused;
    await expectPicture(tile);

    await phone.reload();
    await expireLinks(2);
    await openHelensPhotos(phone);
    await tap(phone, 'Retry: Front, 11 Jan 2027');
    await expectPicture(tile);
});

test('a denied camera offers the library, and the photo can go under an earlier date', async ({
    server,
    openPhone,
}) => {
    const client = await server.newClient();
    // Granting a list of permissions denies all the others.
    const phone = await openPhone(client, { permissions: ['notifications'] });
    await openPhotos(phone);
    await expect(shown(phone, 'Only you can see these.')).toBeVisible();
    await tap(phone, 'Add photos');
    await tap(phone, 'Taken on: Today');
    await pick(phone, '2026-12-01');

    await tap(phone, 'Take photo');
    await expect(phone.getByRole('alertdialog')).toContainText('Damson can’t use your camera');
    await choosePhoto(phone, 'Choose from library', 'front');
    await tap(phone, 'Use photo');

    await expect.poll(() => photosOf(client)).toMatchObject([{ date: '2026-12-01', view: 'front' }]);
});
