import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import { settle } from './support/clock';
import { JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { openTab, press, type } from './support/user';

const INTERRUPTED = /^Your phone closed Damson/;

/** Presses the `button` that opens the camera or the library, and ends the app while it is in front. */
const endAppBehind = async (button, { services: { mediaPicker }, restart }) => {
    const open = jest.fn(() => new Promise(() => {}));
    mediaPicker.pickImage.mockImplementationOnce(open);
    mediaPicker.pickVideo.mockImplementationOnce(open);
    await press(button);
    await waitFor(() => expect(open).toHaveBeenCalled());
    await restart();
};

const typeAMeal = async () => {
    const app = await renderApp();
    await openTab('Nutrition');
    await press('Add meal');
    await press('Dinner', 'radio');
    await type('Name', 'Fish pie');
    await type('Calories', '540');
    return app;
};

test('a meal that she had typed is there to save after the phone ended the app behind the camera', async () => {
    const app = await typeAMeal();

    await endAppBehind('Take photo', app);

    expect(await screen.findByDisplayValue('Fish pie')).toBeOnTheScreen();
    expect(await screen.findByText(INTERRUPTED)).toBeOnTheScreen();
    await press('Save meal');
    await waitFor(() =>
        expect(app.api.records.meals).toMatchObject([{ name: 'Fish pie', kcal: 540, slot: 'dinner' }]),
    );
    expect(await screen.findByRole('button', { name: /^Fish pie/ })).toBeOnTheScreen();
});

test('leaving that meal asks first, and once she has discarded it, it does not come back', async () => {
    const app = await typeAMeal();
    await endAppBehind('Choose from library', app);
    await screen.findByDisplayValue('Fish pie');

    await press('Back');
    await settle();
    expect(app.services.confirm).toHaveBeenCalledTimes(1);

    await app.restart();
    expect(await screen.findByTestId('Today')).toBeOnTheScreen();
});

test('after a camera that came back, the next start opens Today', async () => {
    const app = await typeAMeal();
    await press('Take photo');
    await screen.findByRole('button', { name: 'Remove photo' });

    await app.restart();

    expect(await screen.findByTestId('Today')).toBeOnTheScreen();
    expect(screen.queryByText(INTERRUPTED)).toBeNull();
});

test('a check-in comes back with the day that she chose, and still hidden from her coach', async () => {
    const app = await renderApp();
    await openTab('Progress');
    await press('Photos', 'radio');
    await press('Add photos');
    await press(/: Today$/);
    await act(async () => screen.getByTestId('picker').props.onConfirm(moment().subtract(1, 'day').toDate()));
    await press('Take photo');
    fireEvent(await screen.findByLabelText('Only me'), 'valueChange', true);

    await endAppBehind('Retake', app);

    expect(await screen.findByRole('button', { name: /: Yesterday$/ })).toBeOnTheScreen();
    await press('Take photo');
    app.api.on('POST /media', ({ params }) => ({ id: params.id, path: `/media/${params.id}` }));
    await press('Use photo');
    await waitFor(() => expect(app.api.records.photos).toMatchObject([{ onlyMe: true }]));
});

test('the chat comes back with her unsent words, whichever tab she was last sent to', async () => {
    const app = await renderApp();
    await openTab('Nutrition');
    await press(/^Seven days/);
    await press(/^Yesterday/);
    await openTab('Chat');
    await type('Message', 'Is this too much rice?');
    await press('Add a photo');

    await endAppBehind('Take photo', app);

    expect(await screen.findByDisplayValue('Is this too much rice?')).toBeOnTheScreen();
});

test('a coach’s new exercise comes back after the phone ended the app behind her videos', async () => {
    const app = await renderApp({ user: JOANNA });
    await openTab('Library');
    await press('New exercise');
    await type('Name', 'Step-up');
    await type('Cues', 'Whole foot on the box.');

    await endAppBehind('Add a video', app);

    await screen.findByDisplayValue('Step-up');
    await press('Save');
    await waitFor(() =>
        expect(app.api.records.exercises).toMatchObject([
            { name: 'Step-up', cues: 'Whole foot on the box.' },
        ]),
    );
});

test('signing out warns a coach of a plan that exists only as a draft on her phone', async () => {
    const { services } = await renderApp({ user: JOANNA });
    await openTab('Library');
    await press('Plans', 'radio');
    await press('New plan');
    await type('Plan name', 'Spring');
    await press('Back');

    await press('Settings');
    await press('Sign out');

    await screen.findByLabelText('Password');
    expect(services.confirm.mock.lastCall[0].message).toBe('Your unsaved draft of a plan will be lost.');
});

test.each([
    ['warns of a message that she has begun', 'My knee is', /^A message that you have not sent will be lost/],
    ['does not count a stray space as a message', ' ', /^Your records stay/],
])('signing out %s', async (_, typed, warning) => {
    const { services } = await renderApp();
    await openTab('Chat');
    await type('Message', typed);

    await press('Settings');
    await press('Sign out');

    await screen.findByLabelText('Password');
    expect(services.confirm.mock.lastCall[0].message).toMatch(warning);
});
