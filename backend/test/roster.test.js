import { messages } from '../src/db/schema/chat.js';
import { meals } from '../src/db/schema/nutrition.js';
import { photos } from '../src/db/schema/photos.js';
import { assign, complete, newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const pair = async profile => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach, ...profile });
    const entry = async () => (await coach.get('/coach/clients')).items.find(({ id }) => id === client.id);
    return { coach, client, entry };
};

test('a newcomer needs a plan, and her sign-in details stay private', async () => {
    const entry = await (await pair()).entry();

    expect(entry).toMatchObject({ joinedOn: TODAY, lastActivity: null, plan: null, reasons: ['no_plan'] });
    expect(entry).not.toHaveProperty('email');
    expect(entry).not.toHaveProperty('passwordHash');
});

test('two missed workouts flag her at her own midnight, and a pause adds none', async () => {
    const { coach, client, entry } = await pair({ timeZone: 'America/Los_Angeles' });
    const { id } = await assign(coach, client, await newPlan(coach, { days: [1, 2, 3, 4] }), TODAY);
    await complete(client, (await workoutsOf(client))[0]);

    server.setClock('2027-01-14T07:59:00Z');
    expect(await entry()).toMatchObject({ week: { due: 2, done: 1, missed: 1 }, reasons: [] });
    server.setClock('2027-01-14T08:00:00Z');
    expect(await entry()).toMatchObject({ week: { due: 3, done: 1, missed: 2 }, reasons: ['missed'] });

    await coach.patch(`${client.path}/assignments/${id}`, { status: 'paused' });
    server.setClock('2027-01-16T08:00:00Z');
    expect(await entry()).toMatchObject({ week: { due: 3, missed: 2 }, plan: { status: 'paused' } });
});

test('seven quiet days, a plan about to end and one that has ended are each flagged', async () => {
    const { coach, client, entry } = await pair();
    await assign(coach, client, await newPlan(coach, { weeks: 3 }), TODAY);
    const reasonsOn = async day => {
        server.setClock(`${day}T12:00:00Z`);
        return (await entry()).reasons;
    };

    expect(await reasonsOn('2027-01-17')).toEqual([]);
    expect(await reasonsOn('2027-01-18')).toEqual(['quiet']);
    expect(await reasonsOn('2027-01-24')).toEqual(['quiet', 'plan_ending']);
    expect(await reasonsOn('2027-02-01')).toEqual(['quiet', 'no_plan']);
});

test('pain puts her above every other reason', async () => {
    const { coach, client } = await pair({ displayName: 'Zoë Young' });
    await server.newClient({ coach, displayName: 'Ann Abbot' });
    await assign(coach, client, await newPlan(coach), TODAY);
    const log = await complete(client, (await workoutsOf(client))[0], { pain: true, note: 'Left knee' });

    expect((await coach.get('/coach/clients')).items).toMatchObject([
        { id: client.id, reasons: ['pain'], unseenPain: { logId: log.id, date: TODAY, note: 'Left knee' } },
        { displayName: 'Ann Abbot' },
    ]);
});

test('her last activity is her newest record, never a private photo or her coach’s message', async () => {
    const { coach, client, entry } = await pair({ timeZone: 'Europe/Berlin' });
    const add = (table, row) => server.app.db.insert(table).values({ clientId: client.id, ...row });
    const message = (sender, sentAt) =>
        add(messages, { threadId: client.id, coachId: coach.id, senderId: sender.id, body: 'Hello', sentAt });
    const last = async () => Object.values((await entry()).lastActivity).join(' ');
    await assign(coach, client, await newPlan(coach, { days: [1, 2] }), '2027-01-04');
    const workouts = await workoutsOf(client);

    await complete(client, workouts[0]);
    expect(await last()).toBe('workout 2027-01-04');
    await complete(client, workouts[1], { weightKg: 12 });
    expect(await last()).toBe('best 2027-01-05');
    await add(meals, { date: '2027-01-06', slot: 'lunch', name: 'Soup', kcal: 300 });
    expect(await last()).toBe('meal 2027-01-06');
    await add(photos, { date: '2027-01-07', view: 'front', path: '/media/shared' });
    expect(await last()).toBe('photo 2027-01-07');
    await message(client, '2027-01-07T23:30:00Z');
    expect(await last()).toBe('message 2027-01-08');

    await add(photos, { date: TODAY, view: 'front', path: '/media/private', onlyMe: true });
    await message(coach, `${TODAY}T09:00:00Z`);
    expect(await last()).toBe('message 2027-01-08');
});

test('more clients take no more queries', async () => {
    const { coach } = await pair();
    const queriesForRoster = async () => {
        const query = vi.spyOn(server.app.db.$client, 'query');
        await coach.get('/coach/clients');
        const { length } = query.mock.calls;
        query.mockRestore();
        return length;
    };

    const forOne = await queriesForRoster();
    await Promise.all([1, 2, 3, 4].map(() => server.newClient({ coach })));
    expect(await queriesForRoster()).toBe(forOne);
});

test('a removed client leaves the roster and keeps her history', async () => {
    const { coach, client, entry } = await pair();
    await assign(coach, client, await newPlan(coach), TODAY);
    await complete(client, (await workoutsOf(client))[0]);

    await coach.delete(`/coach/clients/${client.id}`);

    expect(await entry()).toBeUndefined();
    expect((await coach.request('GET', `${client.path}/assignments`)).status).toBe(404);
    expect((await workoutsOf(client))[0].state).toBe('completed');
});
