import { randomUUID } from 'node:crypto';

import { PASSWORD } from '../../dev/logins.js';
import { confirmAddress, mailedCode, mailedLink } from '../../dev/server/letters.js';
import { startMailbox } from '../../dev/server/mailbox.js';
import { caller } from '../../dev/server/people.js';
import { mailedCodes } from '../src/db/schema/accounts.js';
import { smtpMailer } from '../src/mail/smtpMailer.js';
import { assign, newPlan, workoutsOf } from './support/schedule.js';
import { testServer, TODAY } from './support/testServer.js';

const server = testServer({ LOG_LEVEL: 'silent' });

const post = (path, body) => server.stranger.request('POST', `/auth/${path}`, body);
const statusOf = async (path, body) => (await post(path, body)).status;
const newAddress = () => `${randomUUID()}@damson.example`;
const newConfirmedClient = async profile => confirmAddress(server.mails, await server.newClient(profile));
const isSignedIn = async person => (await person.request('GET', '/me')).status === 200;
const otherThan = code => (code === '000000' ? '000001' : '000000');
const times = (count, request) => Promise.all(Array.from({ length: count }, request));

const askForMail = async email => {
    await server.stranger.post('/auth/magic', { email });
    const link = mailedLink(server.mails, email);
    return {
        link,
        token: new URL(link).searchParams.get('token'),
        code: mailedCode(server.mails, email, /^Sign in/),
    };
};

const signInByLink = async ({ email }) =>
    (await post('magic/verify', { token: (await askForMail(email)).token })).body;

const reset = async ({ email }) => {
    await post('password/forgot', { email });
    return (
        await post('password/reset', {
            email,
            code: mailedCode(server.mails, email, /^Reset/),
            password: 'a new password',
        })
    ).body;
};

test('a mailed code signs her in once, however she types it and her address', async () => {
    const { id, email } = await newConfirmedClient();
    const { code, token } = await askForMail(email);
    const typed = { email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` };

    const answers = await times(3, () => post('magic/verify', typed));

    expect(answers.map(({ body }) => body.user?.id).filter(Boolean)).toEqual([id]);
    expect(await statusOf('magic/verify', { token })).toBe(400);
});

test('a link that a scanner has fetched still signs her in, once', async () => {
    const { link, token } = await askForMail(newAddress());

    expect(await (await fetch(link)).text()).toContain(`href="damson://sign-in?token=${token}"`);
    expect(await statusOf('magic/verify', { token })).toBe(200);
    expect(await statusOf('magic/verify', { token })).toBe(400);
});

test('markup in a link stays text on its page', async () => {
    const page = await server.stranger.get(`/auth/magic/open?token=${encodeURIComponent('"><b>')}`);

    expect(page).toContain('token=%22%3E%3Cb%3E');
    expect(page).not.toContain('<b>');
});

test('neither the code nor the link is stored as it was sent', async () => {
    const { code, token } = await askForMail(newAddress());
    const stored = (await server.app.db.select().from(mailedCodes)).flatMap(Object.values);

    expect(stored).not.toContain(code);
    expect(stored).not.toContain(token);
});

test.each([
    ['fifteen minutes', () => server.setClock(`${TODAY}T12:15:00Z`)],
    [
        'five wrong tries',
        (email, code) => times(5, () => post('magic/verify', { email, code: otherThan(code) })),
    ],
    ['a newer mail', askForMail],
])('a code and its link stop working after %s', async (name, happen) => {
    const email = newAddress();
    const { code, token } = await askForMail(email);
    await happen(email, code);

    expect(await statusOf('magic/verify', { token })).toBe(400);
    expect((await post('magic/verify', { email, code })).body.fields).toHaveProperty('code');
});

test('the fifth try can still be the right one', async () => {
    const email = newAddress();
    const { code } = await askForMail(email);
    await times(4, () => post('magic/verify', { email, code: otherThan(code) }));

    expect(await statusOf('magic/verify', { email, code })).toBe(200);
});

test('the code from her sign-up confirms her address, and does nothing else', async () => {
    const client = await server.newClient();
    const proof = { email: client.email, code: mailedCode(server.mails, client.email, /^Confirm/) };

    expect(await statusOf('magic/verify', proof)).toBe(400);
    expect(await statusOf('password/reset', { ...proof, password: 'a new password' })).toBe(400);
    expect((await client.request('POST', '/me/email/confirm', { code: otherThan(proof.code) })).status).toBe(
        400,
    );
    expect(await client.post('/me/email/confirm', proof)).toMatchObject({ emailConfirmed: true });
});

test.each(['magic', 'password/forgot', 'login'])(
    '/auth/%s answers a known and an unknown address alike',
    async path => {
        const { email } = await server.newClient();
        const { status, body } = await post(path, { email, password: 'not her password' });

        expect(await post(path, { email: newAddress(), password: 'not her password' })).toMatchObject({
            status,
            body,
        });
    },
);

test('an unknown address gets an account whose role is chosen once', async () => {
    const { user, accessToken } = await signInByLink({ email: newAddress() });
    const newcomer = caller(server.url, accessToken);
    expect(user).toMatchObject({ role: null, displayName: null, emailConfirmed: true, hasPassword: false });

    await times(2, () => newcomer.patch('/me', { role: 'coach', displayName: 'Maya Lund' }));

    expect((await newcomer.get('/coach/plans')).items).not.toHaveLength(0);
    expect((await newcomer.request('PATCH', '/me', { role: 'client' })).body.fields).toHaveProperty('role');
    expect(await newcomer.post('/me/password', { password: PASSWORD })).toMatchObject({ hasPassword: true });
});

test('signing in by mail to a confirmed address changes nothing', async () => {
    const client = await newConfirmedClient({ coach: await server.newCoach() });

    expect((await signInByLink(client)).user).toMatchObject({
        displayName: 'Helen Marsh',
        coachName: 'Joanna Clarke',
        hasPassword: true,
    });
    expect(await isSignedIn(client)).toBe(true);
});

test('a reset replaces her password and ends her other sign-ins', async () => {
    const client = await newConfirmedClient();
    const { accessToken } = await reset(client);

    expect(await isSignedIn(caller(server.url, accessToken))).toBe(true);
    expect(await isSignedIn(client)).toBe(false);
    expect(await statusOf('login', { email: client.email, password: PASSWORD })).toBe(401);
    expect(await statusOf('login', { email: client.email, password: 'a new password' })).toBe(200);
});

describe.each([
    ['link', signInByLink],
    ['reset', reset],
])('an unconfirmed address that is first proved by %s', (name, prove) => {
    test('loses its password, sign-ins and coach, and keeps its records for when she joins again', async () => {
        const coach = await server.newCoach();
        const client = await server.newClient({ coach });
        await assign(coach, client, await newPlan(coach), TODAY);

        const { user, accessToken } = await prove(client);

        expect(user).toMatchObject({ id: client.id, emailConfirmed: true, coachId: null, displayName: null });
        expect(await isSignedIn(client)).toBe(false);
        expect(await statusOf('login', { email: client.email, password: PASSWORD })).toBe(401);

        const owner = { ...caller(server.url, accessToken), path: client.path };
        await owner.post('/me/coach', await coach.get('/coach/invite'));
        expect(await workoutsOf(owner)).toHaveLength(4);
    });

    test('gives no way to the clients of whoever registered it', async () => {
        const coach = await server.newCoach();
        const client = await server.newClient({ coach });
        const invite = await coach.get('/coach/invite');

        const owner = caller(server.url, (await prove(coach)).accessToken);

        expect((await owner.request('GET', `${client.path}/snapshot`)).status).toBe(404);
        expect((await client.request('POST', '/me/coach', invite)).status).toBe(400);
    });
});

test('of thirty wrong passwords at once ten are judged, and then only a link works for fifteen minutes', async () => {
    const { email } = await newConfirmedClient();
    const statuses = await times(30, () => statusOf('login', { email, password: 'not her password' }));
    const { code, token } = await askForMail(email);

    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
    expect((await post('login', { email, password: PASSWORD })).body.message).toContain(
        '10 wrong passwords or codes in 15 minutes',
    );
    expect(await statusOf('magic/verify', { email, code })).toBe(429);
    expect(await statusOf('magic/verify', { token })).toBe(200);

    server.setClock(`${TODAY}T12:15:00Z`);
    expect(await statusOf('login', { email, password: PASSWORD })).toBe(200);
});

test('right passwords never count against her', async () => {
    const { email } = await server.newClient();

    expect(await times(12, () => statusOf('login', { email, password: PASSWORD }))).toEqual(
        Array(12).fill(200),
    );
});

test('an address is sent at most ten mails in fifteen minutes', async () => {
    const email = newAddress();
    const statuses = await times(12, () => statusOf('magic', { email }));

    expect(statuses.filter(status => status === 429)).toHaveLength(2);
    expect(server.mails.filter(mail => mail.to === email)).toHaveLength(10);
});

test('with the mail server down she is told so, can still sign up, and keeps her earlier code', async () => {
    const mailbox = await startMailbox();
    const { send } = smtpMailer({ ...server.app.settings, SMTP_URL: mailbox.url });
    const sending = vi.spyOn(server.app.mailer, 'send').mockImplementation(send);
    onTestFinished(() => sending.mockRestore());
    const email = newAddress();
    await post('magic', { email });
    await mailbox.close();

    expect(await post('magic', { email })).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    expect(await statusOf('signup', { email: newAddress(), password: PASSWORD, role: 'client' })).toBe(200);
    expect(
        await statusOf('magic/verify', { email, code: mailedCode(mailbox.mails, email, /^Sign in/) }),
    ).toBe(200);
});
