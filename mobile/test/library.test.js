import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Video from 'react-native-video';

import VideoView from '../device/VideoView';
import { HELEN, JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { onRoster } from './support/roster';
import { openTab, press, type } from './support/user';

jest.mock('react-native-video', () => jest.fn(() => null));

const idOf = number => `00000000-0000-4000-8000-00000000010${number}`;

const SQUAT = {
    id: idOf(1),
    coachId: JOANNA.id,
    name: 'Goblet squat',
    type: 'reps',
    cues: 'Heels heavy.',
    loadKind: 'single',
    videoPath: `/media/${idOf(2)}`,
    demonstration: 'goblet_squat',
    easierId: null,
    archived: false,
    deletable: false,
};
const PLANK = { ...SQUAT, id: idOf(3), name: 'Plank', type: 'time', videoPath: null, demonstration: null };
const ITEM = { exerciseId: SQUAT.id, sets: 3, reps: 10, restSec: 90, suggestedKg: 8 };
const PLAN = {
    id: idOf(4),
    title: 'Foundations',
    weeks: 2,
    clientCount: 0,
    workouts: [1, 2].map(week => ({ id: idOf(4 + week), week, dayOfWeek: 1, title: 'Legs', items: [ITEM] })),
};

const openLibrary = async ({ exercises = [SQUAT, PLANK], user = JOANNA, prepare } = {}) => {
    const app = await renderApp({
        user,
        records: { clients: [onRoster(HELEN)], exercises, plans: [PLAN] },
        prepare,
    });
    let links = 0;
    app.api.on(`GET ${SQUAT.videoPath}/link`, () => ({ url: `https://api.damson.example/video/${++links}` }));
    await openTab('Library');
    return app;
};

const openPlan = async options => {
    const app = await openLibrary(options);
    await press('Plans', 'radio');
    await press(/^Foundations/);
    return app;
};

test('a podcast plays on: a video starts muted, mixes its audio and takes no audio focus', async () => {
    await openLibrary();
    await press(/^Goblet squat/);
    const { props } = await screen.findByTestId('video');

    render(<VideoView {...props} />);

    expect(Video.mock.lastCall[0]).toMatchObject({
        paused: false,
        muted: true,
        repeat: true,
        mixWithOthers: 'mix',
        disableFocus: true,
    });
});

test('an expired link is renewed once, and then the demonstration shows with Retry', async () => {
    await openLibrary();
    await press(/^Goblet squat/);
    const playing = number =>
        waitFor(() => expect(screen.getByTestId('video').props.uri).toMatch(`/video/${number}`));

    await playing(1);
    fireEvent(screen.getByTestId('video'), 'error');
    await playing(2);
    fireEvent(screen.getByTestId('video'), 'error');

    expect(await screen.findByLabelText('Demonstration of Goblet squat')).toBeOnTheScreen();
    await press('Retry');
    await playing(3);
});

test('a slow upload shows its progress, and a failed save keeps her words and the video', async () => {
    const { api, services } = await openLibrary();
    let finishUpload;
    api.on(
        'POST /media',
        ({ params: { id } }) =>
            new Promise(resolve => (finishUpload = () => resolve({ id, path: `/media/${id}` }))),
    );
    api.fail(/^PUT/, 500, { times: 1 });

    await press('New exercise');
    await type('Name', 'Sofa squat');
    await press('Add a video');
    await screen.findByTestId('video');
    await press('Save');
    expect(await screen.findByRole('progressbar', { name: 'Video upload' })).toBeOnTheScreen();
    await type('Cues', 'Sit back slowly.');
    await act(async () => finishUpload());
    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();

    await press('Save');

    await waitFor(() => expect(services.mediaPicker.release).toHaveBeenCalled());
    expect(api.records.exercises[0]).toMatchObject({
        name: 'Sofa squat',
        cues: 'Sit back slowly.',
        videoPath: expect.stringMatching('/media/'),
    });
    expect(api.sent('POST /media')).toHaveLength(1);
});

test('a video past the limit is refused before it is sent', async () => {
    const { services } = await openLibrary();
    services.mediaPicker.pickVideo.mockResolvedValue({ uri: 'file:///long.mov', size: 301 * 1024 * 1024 });

    await press(/^Plank/);
    await press('Add a video');

    expect(await screen.findByText(/at most 300 MB/)).toBeOnTheScreen();
});

test('the library offers Retry after a 500, and an archived exercise can be restored', async () => {
    let recover;
    const { api } = await openLibrary({
        exercises: [SQUAT, { ...PLANK, archived: true }],
        prepare: fake => {
            recover = fake.fail(/exercises/, 500);
        },
    });
    await screen.findByText('This didn’t load');
    recover();
    api.delay(50);
    await press('Retry');

    await press('Show 1 archived');
    await press(/^Plank/);
    await press('Restore to library');

    expect(await screen.findByRole('button', { name: 'Archive exercise' })).toBeOnTheScreen();
});

test('editing a target in pounds leaves its load alone, and shortening a plan asks first', async () => {
    const { api, services } = await openPlan({ user: { ...JOANNA, units: 'imperial' } });

    await press('Decrease Length in weeks');
    fireEvent.press(screen.getByText('Legs'));
    await press(/^Goblet squat/);
    await press('Increase Sets');
    await press('Set target');
    await screen.findByText('4 × 10 · rest 90 s · 17.6 lb');
    await press('Done');
    await press('Save plan');

    await screen.findByRole('button', { name: 'Assign' });
    expect(services.confirm.mock.lastCall[0].message).toBe('The workout after week 1 will be removed.');
    expect(api.records.plans[0]).toMatchObject({
        weeks: 1,
        workouts: [{ items: [{ sets: 4, suggestedKg: 8 }] }],
    });
});

test('a plan without a name is not saved, and its draft outlasts a restart', async () => {
    const { api, restart } = await openPlan();

    await type('Plan name', ' ');
    await press('Save plan');
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();

    await restart();
    await openTab('Library');
    await press('Plans', 'radio');

    expect(await screen.findByText('Untitled plan')).toBeOnTheScreen();
    expect(api.records.plans).toEqual([PLAN]);
});
