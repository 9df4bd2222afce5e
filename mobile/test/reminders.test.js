import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';

import { planWithWorkoutsOn, WALK } from './support/agenda';
import { day, settle, TODAY } from './support/clock';
import { fakePush } from './support/fakePush';
import { renderApp } from './support/renderApp';
import { pick, press, pressEach } from './support/user';

const setInFront = isInFront => act(() => focusManager.setFocused(isInFront));
const comeBack = () => [false, true].forEach(setInFront);

const timesIn = push => [...push.held.values()].map(({ at }) => moment(at).format('YYYY-MM-DD HH:mm')).sort();
const expectTimes = (push, times) => waitFor(() => expect(timesIn(push)).toEqual(times));

const open = async ({ push = fakePush(), records = planWithWorkoutsOn(1, 2), prepare } = {}) => ({
    push,
    ...(await renderApp({ records, services: { push }, prepare })),
});
const AT_SIX = [`${day(1)} 18:00`, `${day(2)} 18:00`];

afterEach(() => focusManager.setFocused(undefined));

test('reminders follow her usual time at once, while the server is slow and failing', async () => {
    const { push, api } = await open();
    await expectTimes(push, AT_SIX);
    api.delay(200);
    api.fail(/PATCH \/me/, 500);

    await press('Settings');
    await press(/^Reminders/);
    await press('On workout days: 18:00');
    await pick(`${TODAY}T06:45`);
    await expectTimes(push, [`${day(1)} 06:45`, `${day(2)} 06:45`]);

    await press('Clear On workout days');
    await expectTimes(push, []);
});

test.each([
    ['skipped', { state: 'skipped' }, []],
    ['done', { state: 'completed' }, []],
    ['paused', { pausedOn: day(0) }, []],
    ['moved', { date: day(4) }, [`${day(4)} 18:00`]],
])('a workout %s while the app was closed loses its old reminder', async (name, change, added) => {
    const { push, api, restart } = await open();
    await expectTimes(push, AT_SIX);

    Object.assign(api.records['scheduled-workouts'][1], change);
    await restart();

    await expectTimes(push, [AT_SIX[0], ...added]);
});

test('reminders that the system dropped are set again at a start without signal, and only then', async () => {
    const { push, api, restart } = await open();
    await expectTimes(push, AT_SIX);
    comeBack();
    await settle();
    expect(push.schedule).toHaveBeenCalledTimes(2);

    push.held.clear();
    api.fail(/./, 0);
    await restart();

    await expectTimes(push, AT_SIX);
});

test('a reminder that could not be set is reported, and tried again', async () => {
    const push = fakePush();
    push.schedule.mockRejectedValue(new Error('No alarms left'));
    await open({ push });
    await screen.findByText(/^Your phone could not/);

    push.schedule.mockImplementation(async reminder => push.held.set(reminder.id, reminder));
    comeBack();

    await expectTimes(push, AT_SIX);
});

test.each([
    ['she signs out', () => pressEach('Settings', 'Sign out')],
    [
        'the server ends her sign-in',
        ({ api }) => {
            api.expireAccessToken();
            api.fail(/refresh/, 401);
            return press('Settings').then(() => press(/^Imperial/, 'radio'));
        },
    ],
    ['the app starts signed out', ({ services, restart }) => services.tokenStore.clear().then(restart)],
])('nothing is left to ring once %s', async (name, leave) => {
    const app = await open();
    await expectTimes(app.push, AT_SIX);
    await leave(app);
    await expectTimes(app.push, []);
});

test.each([
    [{ kind: 'workout', refId: 'legs1' }, 'Box squat'],
    [{ kind: 'habit', refId: WALK.id }, 'Retire this habit'],
])('the tap that starts the app opens %j', async (data, text) => {
    const push = fakePush();
    push.tap(data);
    await open({
        push,
        records: { ...planWithWorkoutsOn(1), habits: [WALK] },
        prepare: api => api.delay(200),
    });

    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the end of a rest is handed to the phone only while the app is not in front', async () => {
    const { push } = await open({ records: planWithWorkoutsOn(0) });
    await press(/^Start (workout|Legs)/);
    await press('Log set 1');
    await expectTimes(push, []);

    setInFront(false);
    await waitFor(() => expect(push.held.get('rest')?.data).toEqual({ kind: 'rest', refId: 'legs0' }));

    setInFront(true);
    await expectTimes(push, []);
});

test('after "Not now" she is asked only when she chooses, and the token is stored', async () => {
    const push = fakePush({ granted: false, canAsk: true, token: null });
    const { api } = await open({ push, records: planWithWorkoutsOn(0, 1) });
    await screen.findByText('Turn on reminders');
    expect(push.register.mock.calls.every(([options]) => options?.ask === false)).toBe(true);

    push.permission = { granted: true, canAsk: false, token: 'her-token' };
    await press('Turn on reminders');

    expect(push.register).toHaveBeenCalledWith();
    await waitFor(() => expect(timesIn(push)).toContain(AT_SIX[0]));
    await waitFor(() =>
        expect(api.requests.map(({ body }) => body)).toContainEqual({ pushToken: 'her-token' }),
    );
});

test('denied notifications lead to the system’s settings', async () => {
    const { services, push } = await open({ push: fakePush({ granted: false, canAsk: false, token: null }) });
    await press('Open phone settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
    expect(push.schedule).not.toHaveBeenCalled();
});
