import { screen } from '@testing-library/react-native';

import deviceStorage from '../src/offline/deviceStorage';
import { bodiesSentTo } from './support/fakeApi';
import { HELEN, JOANNA } from './support/people';
import { renderApp } from './support/renderApp';
import { press, pressEach, sees, type } from './support/user';

test('Settings has no row for a service that was not handed in', async () => {
    await renderApp();
    await press('Settings');

    await sees('Export my data');
    expect(screen.queryByText(/^(Reminders|Connected devices|Membership)$/)).toBeNull();
});

test('saving her profile in other units leaves an untouched height as it was', async () => {
    const { api } = await renderApp({ user: { ...HELEN, units: 'imperial' } });
    await press('Settings');
    await press(/^Edit profile/);
    await type('Your name', 'Helen Hale');
    await press('Save');
    expect(bodiesSentTo(api, 'PATCH /me').at(-1)).toEqual({
        displayName: 'Helen Hale',
        birthYear: 1974,
        goal: 'fat_loss',
        healthNote: '',
    });

    await press(/^Edit profile/);
    await type('Inches', '6');
    await press('Save');
    expect(bodiesSentTo(api, 'PATCH /me').at(-1).heightCm).toBeCloseTo(167.64, 2);
});

test('a refused change shows its reason, warns at sign-out, and goes when it is retried', async () => {
    const { api, services } = await renderApp();
    api.fail(/PATCH/, 400, { times: 1, body: { message: 'Not just now.' } });
    await press('Settings');
    await press('Imperial (lb)', 'radio');

    services.confirm.mockResolvedValueOnce(false);
    await press('Sign out');
    expect(services.confirm.mock.lastCall[0].message).toBe('1 change has not been sent, and will be lost.');

    await press(/^Unsent changes/);
    await sees('Not just now.');
    await press('Retry: Profile and settings');
    await sees(/waits here until/);
    expect(bodiesSentTo(api, 'PATCH /me').slice(-2)).toEqual([{ units: 'imperial' }, { units: 'imperial' }]);
});

test('her address is confirmed, and her password changed, from Settings', async () => {
    const user = { ...JOANNA, hasPassword: true };
    const { api } = await renderApp({ user: { ...user, emailConfirmed: false } });
    ['email/code', 'email/confirm', 'password'].forEach(path => api.on(`POST /me/${path}`, () => user));
    await press('Settings');
    await press('Confirm your email');
    await type('Six-digit code', '042917');
    await sees('Your email is confirmed.');

    await press('Change password');
    await type('Current password', 'ripe-plums');
    await type('New password', 'riper-plums');
    await press('Save');

    await sees('Your new password is saved.');
    expect(bodiesSentTo(api, 'POST /me/email/code')).toHaveLength(1);
});

test('a membership is bought through the billing service', async () => {
    const plans = [{ id: 'monthly', name: 'Monthly', price: '£9.99 a month' }];
    const billing = {
        getStatus: async () => ({ plans, planId: null, renewsAt: null }),
        purchase: async planId => ({ plans, planId, renewsAt: '2027-02-11T12:00:00.000Z' }),
    };
    await renderApp({ services: { billing } });
    await press('Settings');
    await press(/^Membership/);
    await press('Become a member');

    await sees(/^Monthly · Renews on 1\d Feb 2027$/);
});

test('without a coach, Today asks for a code and then names whom she joined', async () => {
    const { api } = await renderApp({ user: { ...HELEN, coachId: null, coachName: null } });
    api.on('POST /me/coach', () => HELEN);
    await press('Enter invite code');
    await type('Invite code', 'k7mp-2xqa');
    await press('Join');

    await sees('Joanna Clarke is now your coach.');
    expect(bodiesSentTo(api, 'POST /me/coach')).toEqual([{ code: 'K7MP2XQA' }]);
});

test('a coach shares the code that she has just renewed', async () => {
    const { services } = await renderApp({
        user: JOANNA,
        prepare: api => {
            api.on('GET /coach/invite', () => ({ code: 'K7MP2XQA' }));
            api.on('POST /coach/invite', () => ({ code: 'B4TR9WZE' }));
        },
    });
    await press('Invite a client');
    await press('Get a new code');
    await press('Share code');

    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('B4TR 9WZE'));
});

test('the phone is wiped only once the server has deleted her account', async () => {
    const { api, services } = await renderApp();
    api.on('DELETE /me', () => null);
    api.fail(/DELETE/, 500, { times: 1 });
    await press('Settings');
    await press('Delete account');
    services.shareDownload.mockResolvedValueOnce(0);
    await press(/^Export my data/);
    await sees(/needs a connection/);

    await press('Delete my account');
    await sees(/went wrong on our side/);
    expect(await services.tokenStore.read()).not.toBeNull();
    await press('Delete my account');

    await sees('Your account is deleted.');
    expect(await services.tokenStore.read()).toBeNull();
    expect(await deviceStorage.readAll()).toEqual([]);
    expect(services.shareDownload.clear).toHaveBeenCalled();
});

test('a second tap on Save, as a sheet slides away, sends nothing more', async () => {
    const { api } = await renderApp();
    api.on('POST /me/password', () => HELEN);
    await pressEach('Settings', 'Change password');
    await type('Current password', 'ripe-plums');
    await type('New password', 'riper-plums');
    await pressEach('Save', 'Save');

    await sees('Your new password is saved.');
    expect(api.sent('POST /me/password')).toHaveLength(1);
});
