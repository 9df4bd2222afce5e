import { PASSWORD } from '../../dev/logins.js';
import { caller } from '../../dev/server/people.js';
import { signIns } from '../src/db/schema/accounts.js';
import { forgetExpired } from '../src/jobs/forgetExpired.js';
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

test('a sign-in that goes unused for 180 days is refused and forgotten', async () => {
    const [idle, active] = [await server.newClient(), await server.newClient()];
    server.setClock('2027-07-09T12:00:00Z');
    await active.get('/me');
    server.setClock('2027-07-10T12:00:00Z');
    expect((await refresh(idle.tokens)).status).toBe(401);

    await forgetExpired(server.app);

    const signedIn = (await server.app.db.select().from(signIns)).map(({ userId }) => userId);
    expect([idle, active].map(({ id }) => signedIn.includes(id))).toEqual([false, true]);
});

test('signing out ends both tokens at once', async () => {
    const { tokens } = await server.newClient();
    await server.stranger.post('/auth/logout', tokens);

    expect(await statusWith(tokens)).toBe(401);
    expect((await refresh(tokens)).status).toBe(401);
});

test('her push token is kept until she signs out', async () => {
    const { email, tokens, pushToken } = await server.newClient({ pushToken: 'her-token' });
    await server.stranger.post('/auth/logout', tokens);
    const { user } = await server.stranger.post('/auth/login', { email, password: PASSWORD });

    expect([pushToken, user.pushToken]).toEqual(['her-token', null]);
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

test('an address has one account, whatever its case and spacing', async () => {
    const { id, email } = await server.newClient();
    const typed = { email: ` ${email.toUpperCase()} `, password: PASSWORD, role: 'coach' };

    expect((await server.stranger.request('POST', '/auth/signup', typed)).status).toBe(409);
    expect((await server.stranger.post('/auth/login', typed)).user.id).toBe(id);
});

test('changing her password takes the current one, and ends only her other sign-ins', async () => {
    const client = await server.newClient();
    const logIn = password =>
        server.stranger.request('POST', '/auth/login', { email: client.email, password });
    const change = currentPassword =>
        client.request('POST', '/me/password', { currentPassword, password: 'a new password' });
    const otherPhone = (await logIn(PASSWORD)).body;

    expect((await change(undefined)).body.fields).toHaveProperty('currentPassword');
    expect((await change('not her password')).body.fields).toHaveProperty('currentPassword');
    expect((await change(PASSWORD)).status).toBe(200);

    expect([await statusWith(client.tokens), await statusWith(otherPhone)]).toEqual([200, 401]);
    expect([(await logIn(PASSWORD)).status, (await logIn('a new password')).status]).toEqual([401, 200]);
});

test.each([74, 1974.5, 2012, 2030])('%d is refused as a birth year', async birthYear => {
    const { body } = await (await server.newClient()).request('PATCH', '/me', { birthYear });

    expect(body.fields).toEqual({ birthYear: 'Enter a year from 1900 to 2011.' });
});

test('a refused refresh tells her other phone that the account was deleted, and only then', async () => {
    const [leaver, signedOut] = [await server.newClient(), await server.newClient()];
    await leaver.delete('/me');
    await server.stranger.post('/auth/logout', signedOut.tokens);
    server.setClock(`${TODAY}T20:00:00Z`);
    const codeFor = async tokens =>
        (await server.stranger.request('POST', '/auth/refresh', tokens)).body.code;

    expect(await codeFor(leaver.tokens)).toBe('account_deleted');
    expect(await codeFor({ ...leaver.tokens, accessToken: 'made-up' })).toBe('signed_out');
    expect(await codeFor(signedOut.tokens)).toBe('signed_out');
});
