import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { settle } from './support/clock';
import { HELEN, JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { onRoster } from './support/roster';
import { control, openTab, pick, press, pressEach } from './support/user';

const uuid = number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const photoOf = (number, date, view) => ({
    id: uuid(100 + number),
    clientId: HELEN.id,
    date,
    view,
    path: `/media/${uuid(200 + number)}`,
    onlyMe: false,
    alignment: null,
    createdAt: `${date}T09:00:00.000Z`,
});

const ALBUM = [
    photoOf(1, '2025-03-03', 'front'),
    photoOf(2, '2025-05-26', 'front'),
    photoOf(3, '2025-05-26', 'side'),
];

const fullCopies = ({ files }) => [...files.stored].filter(name => name.includes('.full.'));

const serveMedia = api => {
    api.on('POST /media', ({ params }) => ({ id: params.id, path: `/media/${params.id}` }));
    ALBUM.forEach(({ path }) =>
        api.on(`GET ${path}/link`, () => ({ url: `https://api.damson.example${path}` })),
    );
};

const openPhotos = async ({ photos = [], prepare } = {}) => {
    const app = await renderApp({
        records: { photos },
        prepare: api => {
            serveMedia(api);
            prepare?.(api);
        },
    });
    await showPhotos();
    return app;
};

const showPhotos = async () => {
    await openTab('Progress');
    await press('Photos', 'radio');
};

const takeFrontPhoto = () => pressEach('Add photos', 'Take photo', 'Use photo', 'Skip', 'Skip');

const openViewer = async name => {
    await press(name);
    fireEvent(await screen.findByTestId('image-pager'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 600 } },
    });
};

/** Holds uploads back until the function that it gives is called. */
const holdUploads = api => {
    let release;
    const released = new Promise(resolve => (release = resolve));
    api.on('POST /media', () => released);
    return () => act(async () => release({}));
};

test('a check-in starts at the first view that today lacks, and goes back for a date that lacks more', async () => {
    await openPhotos({ photos: [photoOf(1, '2027-01-11', 'front')] });
    await press('Add photos');
    expect(await screen.findByText('Side view')).toBeOnTheScreen();

    await press(/^Taken on/);
    await pick('2026-11-02T12:00');
    expect(await screen.findByText('Front view')).toBeOnTheScreen();
});

describe('a photo on its way', () => {
    test('stays pending through restarts, and its copy goes only once the record is stored', async () => {
        const { api, services, restart } = await openPhotos();
        const recover = api.fail(/^PUT .*photos/, 500);
        await takeFrontPhoto();
        await restart();
        await showPhotos();

        expect(await control('Front, 11 Jan 2027, Pending')).toBeOnTheScreen();
        expect(fullCopies(services)).toHaveLength(1);

        recover();
        await restart();
        await waitFor(() => expect(fullCopies(services)).toEqual([]));
        expect(api.records.photos).toHaveLength(1);
        expect(new Set(api.sent(/^POST \/media/).map(({ params }) => params.id)).size).toBe(1);
    });

    test('is never stored as shared when she hides it during the upload', async () => {
        const { api } = await openPhotos();
        const finishUpload = holdUploads(api);
        await takeFrontPhoto();
        await openViewer(/Pending/);
        fireEvent(screen.getByLabelText('Only me'), 'valueChange', true);
        await settle();
        await finishUpload();

        await waitFor(() => expect(api.records.photos).toHaveLength(1));
        expect(api.sent(/^PUT .*photos/).map(({ body }) => body.onlyMe)).toEqual([true]);
        expect(api.sent(/^POST \/media/)).toHaveLength(1);
    });

    test('is never stored, and leaves no file, when she deletes it during the upload', async () => {
        const { api, services } = await openPhotos();
        const finishUpload = holdUploads(api);
        await takeFrontPhoto();
        await openViewer(/Pending/);
        await press('Delete photo');
        await finishUpload();

        expect(await screen.findByText('See what the scales can’t show')).toBeOnTheScreen();
        expect(api.sent(/^PUT .*photos/)).toEqual([]);
        expect([...services.files.stored]).toEqual([]);
    });

    test('is uploaded again when the server no longer has its file', async () => {
        const { api } = await openPhotos();
        api.fail(/^PUT .*photos/, 400, { times: 1, body: { code: 'upload_missing' } });
        await takeFrontPhoto();

        await waitFor(() => expect(api.records.photos).toHaveLength(1));
        expect(api.sent(/^POST \/media/)).toHaveLength(2);
    });

    test('shows why it was refused, can be retried, and leaves no file when removed', async () => {
        const { api, services } = await openPhotos();
        api.fail(/^POST \/media/, 413, { body: { code: 'too_large', message: 'At most 60 megapixels.' } });
        await takeFrontPhoto();
        expect(
            await screen.findByText('Your front photo wasn’t sent. At most 60 megapixels.'),
        ).toBeOnTheScreen();

        await press('Retry');
        await waitFor(() => expect(api.sent(/^POST \/media/)).toHaveLength(2));
        await press('Remove');
        await waitFor(() => expect([...services.files.stored]).toEqual([]));
    });

    test('can be chosen again when its file has gone from the phone', async () => {
        const { api, services, restart } = await openPhotos();
        const recover = api.fail(/^POST \/media/, 0);
        await takeFrontPhoto();
        services.files.stored.clear();
        recover();
        await restart();
        await showPhotos();

        await pressEach('Choose it again', 'From library', 'Use photo');
        await waitFor(() => expect(api.records.photos).toHaveLength(1));
    });
});

test('a retake asks first, and then leaves no file of the photo that it replaced', async () => {
    const { api, services } = await openPhotos({ photos: ALBUM });
    const oldThumbnail = `${HELEN.id}/${uuid(202)}.thumb.jpg`;
    await press('Add photos');
    await press('Taken on: Today');
    await pick('2025-05-26T00:00');
    await press('Take photo');
    await press('Make larger');

    services.confirm.mockResolvedValueOnce(false);
    await press('Use photo');
    expect(api.sent(/^POST \/media/)).toEqual([]);
    expect(services.files.stored).toContain(oldThumbnail);

    await press('Use photo');
    await waitFor(() => expect(services.files.stored).not.toContain(oldThumbnail));
    expect(api.records.photos[0]).toMatchObject({ id: ALBUM[1].id, alignment: { scale: 1.03 } });
});

test('in the viewer she can step to another photo, zoom, and line it up', async () => {
    const { api } = await openPhotos({ photos: ALBUM });
    await openViewer('Front, 26 May 2025');
    await pressEach('Next photo', 'Zoom in', 'Line it up', 'Move left', 'Save');

    await waitFor(() =>
        expect(api.records.photos[0]).toMatchObject({
            view: 'side',
            alignment: { scale: 1, x: -0.01, y: 0 },
        }),
    );
});

test('Compare opens on first against latest, has a slider, and says which view is missing', async () => {
    await openPhotos({ photos: ALBUM });
    await press('Compare');
    expect(await screen.findByText('12 weeks apart')).toBeOnTheScreen();

    await press('Slider', 'radio');
    await press('Show more of 3 Mar 2025');
    await press('Side', 'radio');
    expect(screen.getByText(/no side photo from 3 Mar 2025/)).toBeOnTheScreen();

    await openViewer('Side, 26 May 2025');
    expect(await control('Zoom in')).toBeEnabled();
});

test('with one date, Compare says what it needs', async () => {
    await openPhotos({ photos: [ALBUM[0]] });
    await press('Compare');

    expect(await screen.findByText('It takes two dates to compare')).toBeOnTheScreen();
});

test('a grid that failed to load offers Retry, and fills when a slow answer comes', async () => {
    let recover;
    const { api } = await openPhotos({
        photos: ALBUM,
        prepare: fake => (recover = fake.fail(/snapshot|photos/, 500)),
    });
    const retry = await control('Retry');
    recover();
    api.delay(200);
    fireEvent.press(retry);

    expect(await control('Front, 3 Mar 2025')).toBeOnTheScreen();
});

test('signing out clears the phone of her photos, sent or not', async () => {
    const { api, services } = await openPhotos({ photos: ALBUM });
    api.fail(/^POST \/media/, 0);
    await takeFrontPhoto();
    expect(services.files.stored.size).toBe(ALBUM.length + 1);

    await press('Settings');
    await press(/^Sign out/);

    await waitFor(() => expect([...services.files.stored]).toEqual([]));
});

test('the coach sees the grid with no way to add, and nothing is kept on her phone', async () => {
    const { services } = await renderApp({
        user: JOANNA,
        records: { clients: [onRoster(HELEN)], photos: ALBUM },
        prepare: serveMedia,
    });
    await press(/Helen Marsh/);
    await press(/Photos/);

    expect(await control('Front, 26 May 2025')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
    expect([...services.files.stored]).toEqual([]);
});
