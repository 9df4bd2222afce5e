import { caller } from '../../dev/server/people.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer();

const refresh = ({ refreshToken }) => server.stranger.request('POST', '/auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }) =>
    (await caller(server.url, accessToken).request('GET', '/me')).status;

test('an access token lasts fifteen minutes, and a refresh gives a new one', async () => {
    const { tokens } = await server.newClient();
    server.setClock(`${TODAY}T12:16:00Z`);

    expect(await statusWith(tokens)).toBe(401);
    expect(await statusWith((await refresh(tokens)).body)).toBe(200);
});

test('a refresh token works until its successor has been used', async () => {
    const { tokens } = await server.newClient();
    const lostReply = await refresh(tokens);
    const repeat = await refresh(tokens);

    expect(repeat.body.refreshToken).toBe(lostReply.body.refreshToken);
    expect((await refresh(repeat.body)).status).toBe(200);
    expect((await refresh(tokens)).status).toBe(401);
});

test('signing out ends both tokens at once', async () => {
    const { tokens } = await server.newClient();
    await server.stranger.post('/auth/logout', tokens);

    expect(await statusWith(tokens)).toBe(401);
    expect((await refresh(tokens)).status).toBe(401);
});

test('a profile leaves the server without its secrets', async () => {
    const client = await server.newClient({ coach: await server.newCoach() });
    const profile = await client.get('/me');

    expect(profile).toMatchObject({
        coachName: 'Joanna Clarke',
        healthNote: null,
        workoutReminderTime: '18:00',
    });
    expect(profile).not.toHaveProperty('passwordHash');
});
