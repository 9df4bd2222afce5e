import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { unzip } from '../../backend/test/support/unzip.js';
import { PASSWORD } from '../../dev/logins.js';
import { confirmAddress, mailedCode, mailedLink } from '../../dev/server/letters.js';
import { answer, control, expect, fill, goOffline, goOnline, shown, tap, test } from '../support/journey.js';

const signUp = async (phone, role) => {
    const email = `${randomUUID()}@damson.example`;
    await tap(phone, 'Sign up');
    await tap(phone, role, 'radio');
    await fill(phone, 'Email', email);
    await fill(phone, 'Password', PASSWORD);
    await tap(phone, 'Create account');
    return email;
};

test('acceptance check 1: a new client joins a new coach by her code, and each sees the other', async ({
    server,
    openPhone,
}) => {
    const coach = await openPhone();
    await signUp(coach, /^I’m a coach/);
    await fill(coach, 'Your name', 'Maya Lund');
    await tap(coach, 'Continue');
    await tap(coach, /^Metric/, 'radio');
    await tap(coach, 'Continue');
    await tap(coach, 'Do this later');
    const code = await shown(coach, /^[2-9A-Z]{4} ?[2-9A-Z]{4}$/).textContent();

    const client = await openPhone();
    const email = await signUp(client, /^I’m training/);
    await fill(client, 'Your name', 'Nora Quinn');
    await fill(client, 'Year of birth', '1972');
    await tap(client, 'Continue');
    await tap(client, /^Imperial/, 'radio');
    await fill(client, 'Height, feet', '5');
    await fill(client, 'Inches', '6');
    await tap(client, 'Continue');
    await tap(client, /^Build muscle/, 'radio');
    await tap(client, 'Continue');
    await fill(client, 'Injuries and equipment', 'Two dumbbells');
    await tap(client, 'Continue');
    await fill(client, 'Invite code', 'not a code');
    await tap(client, 'Join');
    await expect(shown(client, /^No coach has this code/)).toBeVisible();
    await fill(client, 'Invite code', code.toLowerCase());
    await tap(client, 'Join');
    await expect(shown(client, 'Maya Lund')).toBeVisible();
    await tap(client, 'Continue');
    await tap(client, 'Not now');
    await fill(client, 'Six-digit code', mailedCode(server.mails, email, /^Confirm/));

    await expect(shown(client, "Your coach hasn't assigned a plan yet.")).toBeVisible();
    await expect(shown(coach, /^Nora Q/)).toBeVisible();
    expect((await server.stranger.post('/auth/login', { email, password: PASSWORD })).user).toMatchObject({
        birthYear: 1972,
        heightCm: expect.closeTo(167.64, 2),
        units: 'imperial',
        goal: 'muscle',
        healthNote: 'Two dumbbells',
        emailConfirmed: true,
    });
});

test('she signs in by a mailed code, and by a link that a scanner has already fetched', async ({
    server,
    openPhone,
}) => {
    const { email } = await confirmAddress(server.mails, await server.newClient());
    const phone = await openPhone();
    const askForMail = async () => {
        await fill(phone, 'Email', email);
        await tap(phone, 'Email me a sign-in link');
        await expect(shown(phone, 'Check your email')).toBeVisible();
    };

    await askForMail();
    await fill(phone, 'Six-digit code', mailedCode(server.mails, email, /^Sign in/));
    await tap(phone, 'Settings');
    await tap(phone, 'Sign out');
    await answer(phone, 'Sign out');

    await askForMail();
    const link = mailedLink(server.mails, email);
    expect((await fetch(link)).status).toBe(200);
    await phone.goto(link);
    await expect(shown(phone, 'Good morning, Helen')).toBeVisible();

    const otherPhone = await openPhone();
    await otherPhone.goto(link);
    await expect(shown(otherPhone, /^This link has expired or was already used/)).toBeVisible();
});

test('a reset password signs her in, and her other phone is told that it was signed out', async ({
    server,
    openPhone,
}) => {
    const helen = await confirmAddress(server.mails, await server.newClient());
    const [oldPhone, phone] = await Promise.all([openPhone(helen), openPhone()]);

    await fill(phone, 'Email', helen.email);
    await tap(phone, 'Forgot password?');
    await fill(phone, 'New password', 'a new password');
    await fill(phone, 'Six-digit code', mailedCode(server.mails, helen.email, /^Reset/));
    await tap(phone, 'Save and sign in');

    await expect(shown(phone, 'Good morning, Helen')).toBeVisible();
    await expect(shown(oldPhone, /^You were signed out on this phone/)).toBeVisible();
});

test('a tick on a habit that her coach has since removed is shown with its reason, and can be discarded', async ({
    server,
    openPhone,
}) => {
    const coach = await server.newCoach();
    const helen = await server.newClient({ coach });
    const habit = `${helen.path}/habits/${randomUUID()}`;
    await coach.put(habit, { title: 'Evening walk', kind: 'check', days: [1, 2, 3, 4, 5, 6, 7] });
    const phone = await openPhone(helen);
    await expect(shown(phone, 'Evening walk')).toBeVisible();

    await goOffline(phone);
    await tap(phone, /Evening walk/, 'checkbox');
    await tap(phone, 'Settings');
    await tap(phone, 'Imperial (lb)', 'radio');
    await tap(phone, /^Unsent changes/);
    await expect(shown(phone, 'Safe on this phone until you have signal.')).toBeVisible();
    await expect(shown(phone, 'Evening walk · 11 Jan')).toBeVisible();

    await coach.delete(habit);
    await goOnline(phone);
    await expect(shown(phone, 'This is no longer available.')).toBeVisible();
    await expect.poll(async () => (await helen.get('/me')).units).toBe('imperial');
    await tap(phone, 'Discard: Habit progress');
    await answer(phone, 'Discard');
    await expect(shown(phone, 'Everything is sent')).toBeVisible();
});

test('she exports her records, then deletes her account', async ({ server, openPhone }) => {
    const helen = await server.newClient();
    await helen.put(`${helen.path}/habits/${randomUUID()}`, {
        title: 'Evening walk',
        kind: 'check',
        days: [1],
    });
    const phone = await openPhone(helen);
    await tap(phone, 'Settings');

    const [download] = await Promise.all([phone.waitForEvent('download'), tap(phone, /^Export my data/)]);
    const files = await unzip(await readFile(await download.path()));
    expect(download.suggestedFilename()).toBe('damson-2027-01-11.zip');
    expect(String(files.get('habits.csv'))).toContain('Evening walk');

    await tap(phone, 'Delete account');
    await tap(phone, 'Delete my account');
    await answer(phone, 'Delete');
    await expect(shown(phone, 'Your account is deleted.')).toBeVisible();
    await expect(shown(phone, /^You were signed out/)).toBeHidden();
    await phone.reload();
    await expect(control(phone, 'button', 'Sign in')).toBeVisible();
    expect((await helen.request('GET', '/me')).status).toBe(401);
});
