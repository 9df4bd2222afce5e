import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

const greeting = /^Good \w+, Helen$/;

test('an expired token is refreshed once for all the requests that met it', async () => {
    const { api } = await renderApp({ prepare: fake => fake.expireAccessToken() });

    expect(await screen.findByText(greeting)).toBeOnTheScreen();
    expect(api.sent('POST /auth/refresh')).toHaveLength(1);
});

test.each([0, 500])('she stays signed in when the refresh is answered with %i', async status => {
    const { services } = await renderApp({
        prepare: api => {
            api.expireAccessToken();
            api.fail(/refresh/, status);
        },
    });

    expect(await screen.findByText(greeting)).toBeOnTheScreen();
    expect(await services.tokenStore.read()).not.toBeNull();
});

test('a refused refresh signs her out', async () => {
    await renderApp({
        prepare: api => {
            api.expireAccessToken();
            api.fail(/refresh/, 401);
        },
    });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
