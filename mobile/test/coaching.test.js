import { screen } from '@testing-library/react-native';

import { planWithWorkoutsOn, WALK } from './support/agenda';
import { comeBackAfter, day, pass } from './support/clock';
import { HELEN, JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { onRoster } from './support/roster';
import { control, openTab, press, pressEach, sees, type } from './support/user';

const idOf = number => `00000000-0000-4000-8000-00000000020${number}`;

const ZOE = { ...HELEN, id: idOf(1), displayName: 'Zoë Young' };
const SQUAT = { ...planWithWorkoutsOn().exercises[0], cues: '' };
const LUNGE = { ...SQUAT, id: idOf(2), name: 'Lunge' };
const items = [{ exerciseId: SQUAT.id, sets: 3, reps: 10, restSec: 90 }];
const PLAN = {
    id: idOf(3),
    title: 'Foundations',
    weeks: 1,
    clientCount: 0,
    workouts: [{ id: idOf(4), week: 1, dayOfWeek: 1, title: 'Legs', items }],
};

const bestOn = offset => ({
    id: `best${offset}`,
    clientId: HELEN.id,
    kind: 'personal_best',
    earnedAt: `${day(offset)}T12:00:00.000Z`,
    detail: { exerciseName: SQUAT.name, bests: [{ metric: 'max_weight', value: 12, previousValue: 10 }] },
});

const threadOf = ({ id, displayName }, unread, offset) => ({
    id,
    coachId: JOANNA.id,
    name: displayName,
    unread,
    lastMessage: { senderId: id, body: `From ${displayName}`, sentAt: `${day(offset)}T12:00:00.000Z` },
});

const renderCoach = ({ records, threads = [] } = {}) =>
    renderApp({
        user: JOANNA,
        records: { clients: [onRoster(HELEN)], exercises: [SQUAT, LUNGE], plans: [PLAN], ...records },
        prepare: api => api.on('GET /me/threads', () => ({ items: threads })),
    });

const openPlan = async () => {
    const app = await renderCoach();
    await openTab('Library');
    await press('Plans', 'radio');
    await press(/^Foundations/);
    return app;
};

test('a client’s week counts the habits that were due, and today’s only once it is done', async () => {
    const entries = [-9, -3, -1].map(offset => ({
        id: `${offset}`,
        habitId: WALK.id,
        date: day(offset),
        value: 1,
    }));
    const water = { ...WALK, id: idOf(5), startDate: day(0) };
    entries.push({ id: 'today', habitId: water.id, date: day(0), value: 1 });
    await renderCoach({ records: { habits: [WALK, water], 'habit-entries': entries } });

    await press(/Helen Marsh/);

    await sees('3 of 8');
});

test('her new bests open as a list, and a page of them that fails is not asked for over and over', async () => {
    const { api } = await renderCoach();
    api.on(`GET /clients/${HELEN.id}/badges`, () => {
        api.fail(/badges/, 500);
        return { items: [bestOn(-2), bestOn(-3)], next: 'older' };
    });

    await press(/Helen Marsh/);
    for (let second = 0; second < 6; second++) {
        await pass(1000);
    }
    expect(api.requests.filter(({ params }) => params?.cursor === 'older')).toHaveLength(2);

    await press(/2 new bests/);
    await sees(/Heaviest 12 kg, up from 10 kg/);
});

test('unread chats come first, and a chat and its client’s page lead to each other', async () => {
    await renderCoach({
        records: { clients: [onRoster(HELEN), onRoster(ZOE)] },
        threads: [threadOf(ZOE, 0, -1), threadOf(HELEN, 2, -4)],
    });

    await openTab('Chat');
    const previews = await screen.findAllByText(/^From /);
    expect(previews.map(({ props }) => props.children)).toEqual(['From Helen Marsh', 'From Zoë Young']);

    await pressEach(/From Helen Marsh/, 'Open her page');
    await sees('Helen has no plan');
    await press(/2 unread messages/);
    await press('Back');
    expect(await control(/From Zoë Young/)).toBeOnTheScreen();
});

test('leaving a chat asks before it drops a photo that she has not sent', async () => {
    const { services } = await renderCoach({ threads: [threadOf(HELEN, 0, -1)] });
    await openTab('Chat');
    services.confirm.mockResolvedValueOnce(false);

    await pressEach(/From Helen Marsh/, 'Add a photo', 'Take photo');
    await screen.findByLabelText('Photo to send');
    await press('Back');
    await pass(1000);

    expect(screen.getByLabelText('Photo to send')).toBeOnTheScreen();
});

test('a plan that stops short of its length is saved only once she says so', async () => {
    const { api, services } = await openPlan();
    await type('Length in weeks', '4');
    services.confirm.mockResolvedValueOnce(false);

    await press('Save plan');
    expect(services.confirm.mock.lastCall[0].message).toMatch(/^Nothing is planned after week 1 of 4\./);
    expect(api.records.plans).toEqual([PLAN]);

    await press('Save plan');
    await sees('Plan saved');
    expect(api.records.plans[0].weeks).toBe(4);
});

test('her only client is already chosen when she assigns from the library', async () => {
    await openPlan();

    await pressEach('Assign', 'Assign to Helen');

    await sees('Foundations assigned to Helen');
});

test('the next plan starts after the one that is ending, not in place of its last week', async () => {
    const plan = { title: 'Gentle start', status: 'active', startDate: day(-20), endDate: day(7) };
    await renderCoach({ records: { clients: [{ ...onRoster(HELEN), plan, reasons: ['plan_ending'] }] } });

    await pressEach(/Helen/, 'Assign the next plan');
    await press(/^Foundations/, 'radio');

    expect(await control('Start date: Monday 25 Jan')).toBeOnTheScreen();
});

test('the client list’s words move on with the day', async () => {
    await renderCoach({
        records: { clients: [{ ...onRoster(HELEN), joinedOn: day(0), lastActivity: null }] },
    });
    await sees('Joined today');

    await comeBackAfter(24 * 3600);
    await sees('Joined yesterday');
});

test('an exercise that only a draft uses is archived, not deleted', async () => {
    await renderCoach({ records: { exercises: [SQUAT, { ...LUNGE, deletable: true }] } });
    await openTab('Library');
    await press('Plans', 'radio');
    await pressEach(/Foundations/, /^Mon/, /Box squat/, 'Swap', /Lunge/);
    await pass(1000);
    await pressEach('Done', 'Back');

    await press('Exercises', 'radio');
    await press(/Lunge/);
    expect(await control('Archive exercise')).toBeOnTheScreen();
});

test('swapping an exercise keeps the sets that she has just changed', async () => {
    await openPlan();

    await pressEach(/^Mon/, /Box squat/, 'Increase Sets', 'Swap', /Lunge/);

    await sees('4 × 10 · rest 90 s');
});

test('a slow save that ends after she has gone back closes no other screen', async () => {
    const { api } = await renderCoach();
    await openTab('Library');
    await press(/Box squat/);
    api.delay(5000);

    await pressEach('Save', 'Back', /Lunge/);
    await sees('Exercise saved');
    await pass(1000);

    expect(screen.getByDisplayValue('Lunge')).toBeOnTheScreen();
});

test('Start again gets past a saved answer that breaks her first screen, and keeps her draft', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation();
    const { api } = await openPlan();
    await type('Plan name', 'Spring');
    api.records.clients = [{ id: HELEN.id }];
    await press('Back');
    await openTab('Clients');
    await sees('Something went wrong');
    quiet.mockRestore();

    api.records.clients = [onRoster(HELEN)];
    await press('Start again');

    await sees('Helen Marsh');
    await openTab('Library');
    await press('Plans', 'radio');
    await sees('Spring');
});
