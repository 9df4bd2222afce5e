import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { bodiesSentTo } from './support/fakeApi';
import { fakePush } from './support/fakePush';
import { HELEN, NEWCOMER } from './support/people';
import { renderApp } from './support/renderApp';
import { press, sees, type } from './support/user';

const signingInAt = route => api => api.on(route, () => ({ ...api.issueTokens(), user: HELEN }));

const greeting = /^Good \w+, Helen$/;

test('a slow sign-up that fails keeps what she typed, and is sent once per try', async () => {
    const { api } = await renderApp({ signedIn: false, prepare: signingInAt('POST /auth/signup') });
    api.delay(300);
    api.fail(/signup/, 500, { times: 1 });
    await type('Email', ' Helen@Damson.example ');
    await press('Sign up');
    await press(/I’m training/, 'radio');
    await type('Password', 'ripe-plums');

    const button = screen.getByRole('button', { name: 'Create account' });
    fireEvent.press(button);
    fireEvent.press(button);
    await sees(/went wrong on our side/);
    await press('Create account');

    await sees(greeting);
    const sent = { role: 'client', email: HELEN.email, password: 'ripe-plums' };
    expect(bodiesSentTo(api, 'POST /auth/signup')).toEqual([sent, sent]);
});

test('a mailed code is sent as its last digit arrives', async () => {
    const { api } = await renderApp({ signedIn: false, prepare: signingInAt('POST /auth/magic/verify') });
    api.on('POST /auth/magic', () => null);
    await press('Email me a sign-in link');
    await sees(/Enter an email address/);

    await type('Email', HELEN.email);
    await press('Email me a sign-in link');
    await type('Six-digit code', '042 917');

    await sees(greeting);
    expect(bodiesSentTo(api, 'POST /auth/magic/verify')).toEqual([{ email: HELEN.email, code: '042917' }]);
});

test('she is told when the reset mail cannot be sent, and can try again', async () => {
    const { api } = await renderApp({ signedIn: false });
    api.on('POST /auth/password/forgot', () => null);
    api.fail(/forgot/, 503, {
        times: 1,
        body: { code: 'mail_unavailable', message: 'We could not send the email.' },
    });
    await type('Email', HELEN.email);

    await press('Forgot password?');
    await sees('We could not send the email.');
    await press('Forgot password?');
    await sees('Choose a new password');
});

test('the link that started the app signs her in, and is not tried again after she signs out', async () => {
    Linking.getInitialURL.mockResolvedValue('damson://sign-in?token=cold-start');
    const { api } = await renderApp({ signedIn: false, prepare: signingInAt('POST /auth/magic/verify') });
    await press('Settings');
    await press('Sign out');

    await sees('New to Damson?');
    Linking.getInitialURL.mockResolvedValue(null);
    expect(bodiesSentTo(api, 'POST /auth/magic/verify')).toEqual([{ token: 'cold-start' }]);
});

test('a link that reaches the open app without signal can be tried again', async () => {
    const { api } = await renderApp({ signedIn: false, prepare: signingInAt('POST /auth/magic/verify') });
    api.fail(/verify/, 0, { times: 1 });

    // Effects run from the inside out, so the screen's listener comes just before the navigation container's.
    const listeners = Linking.addEventListener.mock.calls.slice(-2).map(([, listener]) => listener);
    act(() => listeners.forEach(listener => listener({ url: 'damson://sign-in?token=warm' })));
    await sees(/needs a connection/);
    await press('Retry');

    await sees(greeting);
});

test('onboarding keeps her answers through a restart and a failed save, and stores her push token', async () => {
    const push = fakePush({ granted: true, canAsk: false, token: 'her-token' });
    const { api, restart } = await renderApp({
        user: { ...NEWCOMER, emailConfirmed: false },
        services: { push },
    });
    await press(/I’m training/, 'radio');
    await press('Continue');
    await type('Your name', 'Helen Marsh');
    await type('Year of birth', '1974');
    await press('Continue');

    await restart();
    await press('Continue');
    await press('Continue');
    await type('Height', '166,5');
    await press('Continue');
    await press(/Tone up/, 'radio');
    await press('Continue');
    await type('Injuries and equipment', 'Left knee');
    api.fail(/PATCH/, 500, { times: 1 });
    await press('Continue');
    await sees(/went wrong on our side/);
    await press('Continue');
    await press('I don’t have a code');
    await press('Turn on reminders');

    await sees('Confirm your email');
    expect(bodiesSentTo(api, 'PATCH /me').slice(-2)).toEqual([
        {
            role: 'client',
            displayName: 'Helen Marsh',
            birthYear: 1974,
            units: 'metric',
            heightCm: 166.5,
            goal: 'tone',
            healthNote: 'Left knee',
        },
        { pushToken: 'her-token' },
    ]);
});
