import { randomUUID } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { settle, TODAY } from './support/clock';
import { fakeWatch } from './support/fakeWatch';
import { HELEN, JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { press, type } from './support/user';

const mockDisk = { refuses: null };

jest.mock('../src/offline/folder', () => ({
    openFolder: (storage, prefix) => {
        const setItem = (key, text) =>
            mockDisk.refuses?.test(key)
                ? Promise.reject(new Error('The disk is full.'))
                : storage.setItem(key, text);
        return jest
            .requireActual('../src/offline/folder')
            .openFolder(Object.assign(Object.create(storage), { setItem }), prefix);
    },
}));

const date = TODAY;
const IMPORTS = `POST /clients/${HELEN.id}/imports`;
const SQUAT = { id: randomUUID(), name: 'Squat', type: 'reps', cues: '' };
const PLAN = {
    id: randomUUID(),
    title: 'Legs',
    items: [{ exerciseId: SQUAT.id, sets: 3, reps: 10, restSec: 90, suggestedKg: 8 }],
};
const SESSION = { sessionId: randomUUID(), startedAt: Date.now(), plan: JSON.stringify(PLAN) };

const event = (type, fields) => ({
    version: 1,
    id: randomUUID(),
    userId: HELEN.id,
    at: Date.now(),
    date,
    type,
    ...fields,
});

const training = (type, ...reps) =>
    event(type, {
        ...SESSION,
        sets: reps.map((count, index) => ({
            at: Date.now(),
            itemNo: 1,
            setNo: index + 1,
            exerciseId: SQUAT.id,
            units: 'metric',
            weight: 8,
            reps: count,
        })),
    });

const open = (watch, options) =>
    renderApp({
        services: { watch },
        records: {
            exercises: [SQUAT],
            'scheduled-workouts': [{ ...PLAN, clientId: HELEN.id, week: 1, date, state: 'scheduled' }],
            'workout-logs': [],
        },
        ...options,
    });

const allConfirmed = watch => waitFor(() => expect(watch.waiting.size).toBe(0));

test('sets that came twice and out of order while the app was closed are saved once, through a 500', async () => {
    const watch = fakeWatch();
    const [start, first, second] = [training('start'), training('set', 10), training('set', 10, 9)];
    watch.send(second, start, second);
    const { api, restart } = await open(watch);

    expect(await screen.findByText('2 of 3 sets logged')).toBeOnTheScreen();
    await waitFor(() => expect(watch.face.seen).toEqual([second.id]));
    expect(watch.face.workouts).toMatchObject([
        { state: 'open', restEndsAt: second.sets[1].at + 90_000, steps: [{ name: 'Squat', done: 2 }] },
    ]);

    await restart();
    api.delay(100);
    api.fail(/PUT .*workout-logs/, 500, { times: 1 });
    watch.send(training('finish', 10, 9), first);

    await waitFor(() =>
        expect(api.records['workout-logs']).toMatchObject([
            { source: 'watch', sets: [{ reps: 10 }, { reps: 9 }] },
        ]),
    );
    expect(watch.face.workouts).toMatchObject([{ state: 'done' }]);
    await allConfirmed(watch);
});

test('an event stays unconfirmed while the disk refuses its effect', async () => {
    const watch = fakeWatch();
    const { api, restart } = await open(watch);
    await waitFor(() => expect(watch.face?.userId).toBe(HELEN.id));

    mockDisk.refuses = /outbox/;
    watch.send(training('finish', 10));
    await settle();
    expect(watch.waiting.size).toBe(1);
    expect(watch.face.seen).toEqual([]);

    mockDisk.refuses = null;
    await restart();
    await waitFor(() => expect(api.records['workout-logs']).toHaveLength(1));
    await allConfirmed(watch);
});

test('broken events are dropped, and another account’s and those of a newer watch app wait', async () => {
    const watch = fakeWatch();
    const kept = [{ ...training('finish', 10), userId: JOANNA.id }, event('swim', { version: 2 })];
    watch.send('nonsense', ...kept);
    const { api } = await open(watch);

    await waitFor(() => expect([...watch.waiting.values()].map(JSON.parse)).toEqual(kept));
    await settle();
    expect(api.records['workout-logs']).toEqual([]);
});

test('the highest count of steps outlasts a restart without signal, and later ones follow it', async () => {
    const watch = fakeWatch();
    const imports = [];
    const { api, restart } = await open(watch);
    api.on(IMPORTS, ({ body }) => imports.push(body) && { rejected: [] });
    const reconnect = api.fail(/imports/, 0);

    watch.send(event('steps', { steps: 6500 }), event('steps', { steps: 4000 }));
    await allConfirmed(watch);
    await restart();
    reconnect();
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    await waitFor(() =>
        expect(imports).toEqual([
            { provider: 'Watch', records: [{ kind: 'daily_stat', externalId: date, date, steps: 6500 }] },
        ]),
    );

    api.delay(100);
    watch.send(event('steps', { steps: 7000 }));
    await settle();
    watch.send(event('steps', { steps: 7500 }));
    await waitFor(() => expect(imports.at(-1).records[0].steps).toBe(7500));
});

const signOut = async ({ confirm }) => {
    await press('Settings');
    await press('Sign out');
    await screen.findByLabelText('Password');
    return confirm.mock.lastCall[0];
};

test('signing out blanks the watch, and a workout that was still on it is saved when she is back', async () => {
    const watch = fakeWatch();
    const { api, services } = await open(watch);

    expect(await signOut(services)).toMatchObject({ destructive: false });
    expect(watch.face).toMatchObject({ userId: null, workouts: [] });

    watch.send(training('finish', 10));
    await type('Email', HELEN.email);
    await type('Password', 'a long password');
    await press('Sign in');

    await waitFor(() => expect(api.records['workout-logs']).toMatchObject([{ sets: [{ reps: 10 }] }]));
});

const joannasEvents = () =>
    [training('finish', 10), event('swim', { version: 2 })].map(each => ({ ...each, userId: JOANNA.id }));

const deleteHere = async ({ api }) => {
    api.on('DELETE /me', () => null);
    await press('Settings');
    await press('Delete account');
    await press('Delete my account');
};

const deleteElsewhere = ({ api, restart }) => {
    api.expireAccessToken();
    api.fail(/refresh/, 401, { body: { code: 'account_deleted' } });
    return restart();
};

test.each([
    ['this phone', deleteHere],
    ['another phone', deleteElsewhere],
])(
    'events that come after she deleted her account on %s are dropped, and nobody else’s',
    async (_, erase) => {
        const watch = fakeWatch();
        const others = joannasEvents();
        const onlyOthersWait = () =>
            waitFor(() => expect([...watch.waiting.values()].map(JSON.parse)).toEqual(others));
        const app = await open(watch);
        await erase(app);
        await screen.findByLabelText('Password');
        await settle();

        watch.send(training('finish', 10), event('swim', { version: 2 }), ...others);
        await onlyOthersWait();

        watch.waiting.set('while closed', JSON.stringify(event('steps', { steps: 6500 })));
        await app.restart();
        await onlyOthersWait();
    },
);

test.each([
    ['an event that the phone has not taken', () => event('swim', { version: 2 })],
    ['steps that the server has not had', () => event('steps', { steps: 6500 })],
])('signing out warns of %s, and clears only her own', async (_, hers) => {
    const watch = fakeWatch();
    const others = joannasEvents();
    watch.send(hers(), ...others);
    const { services } = await open(watch, { prepare: api => api.fail(/imports/, 0) });
    await waitFor(() => expect(watch.face?.userId).toBe(HELEN.id));

    expect(await signOut(services)).toMatchObject({
        message: 'Some of what you did on your watch has not been saved, and will be lost.',
        destructive: true,
    });
    await waitFor(() => expect([...watch.waiting.values()].map(JSON.parse)).toEqual(others));
});

test.each([
    ['a set', () => training('set', 10), 'The workout that you have not finished will be lost.'],
    ['a finished workout', () => training('finish', 10), '1 change has not been sent, and will be lost.'],
    [
        'a step count',
        () => event('steps', { steps: 6500 }),
        'Some of what you did on your watch has not been saved, and will be lost.',
    ],
])('%s that comes while she is asked about signing out makes it ask again', async (_, late, message) => {
    const watch = fakeWatch();
    const { services } = await open(watch, { prepare: api => api.fail(/imports|workout-logs/, 0) });
    let answer;
    services.confirm.mockReturnValueOnce(new Promise(resolve => (answer = resolve))).mockResolvedValue(false);
    await press('Settings');
    await press('Sign out');

    watch.send(late());
    await allConfirmed(watch);
    answer(true);
    await settle();

    expect(services.confirm.mock.calls).toMatchObject([[{ destructive: false }], [{ message }]]);
    expect(watch.face.userId).toBe(HELEN.id);
});
