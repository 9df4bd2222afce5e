import { assign, complete, newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const clientInFirstWeek = async () => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    await assign(coach, client, await newPlan(coach), TODAY);
    await complete(client, (await workoutsOf(client))[0]);
    return { coach, client };
};

const join = (client, code) => client.request('POST', '/me/coach', { code });

test('an invite code is readable, the same for every asker, and ignores case, spaces and dashes', async () => {
    const [coach, client] = [await server.newCoach(), await server.newClient()];
    const [{ code }, again] = await Promise.all([coach.get('/coach/invite'), coach.get('/coach/invite')]);

    expect(code).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
    expect(again).toEqual({ code });
    expect((await join(client, ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase())).body.coachName).toBe(
        'Joanna Clarke',
    );
});

test('renewing the code ends the old one', async () => {
    const [coach, client] = [await server.newCoach(), await server.newClient()];
    const [old, renewed] = [await coach.get('/coach/invite'), await coach.post('/coach/invite')];

    expect((await join(client, old.code)).status).toBe(400);
    expect((await join(client, renewed.code)).status).toBe(200);
});

test('after ten wrong invite codes she waits fifteen minutes', async () => {
    const [coach, client] = [await server.newCoach(), await server.newClient()];
    const { code } = await coach.get('/coach/invite');
    const answers = await Promise.all(Array.from({ length: 15 }, () => join(client, 'WRONG')));

    expect(answers.filter(({ status }) => status === 400)).toHaveLength(10);
    expect((await join(client, code)).status).toBe(429);
    server.setClock(`${TODAY}T12:15:00Z`);
    expect((await join(client, code)).status).toBe(200);
});

test.each([
    ['leaving her coach', client => client.delete('/me/coach')],
    [
        'joining another coach',
        async client => client.post('/me/coach', await (await server.newCoach()).get('/coach/invite')),
    ],
])('%s ends her plan and shuts the first coach out, and her history stays', async (name, change) => {
    const { coach, client } = await clientInFirstWeek();

    await change(client);

    expect(await workoutsOf(client)).toMatchObject([{ date: TODAY, state: 'completed' }]);
    expect((await client.get(`${client.path}/assignments`)).items).toMatchObject([{ status: 'done' }]);
    expect((await coach.request('GET', `${client.path}/workout-logs`)).status).toBe(404);
});

test('entering the code of her own coach again changes nothing', async () => {
    const { coach, client } = await clientInFirstWeek();
    server.setClock(`${TODAY}T12:05:00Z`);

    expect(await client.post('/me/coach', await coach.get('/coach/invite'))).toMatchObject({
        joinedCoachAt: client.joinedCoachAt,
    });
    expect(await workoutsOf(client)).toHaveLength(4);
});
