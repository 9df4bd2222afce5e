import { testServer } from './support/testServer.js';

const server = testServer({ RATE_LIMIT_PER_MINUTE: 20 });

test('a bad value gets a 400 that names its field', async () => {
    const client = await server.newClient();
    const { status, body } = await client.request('PATCH', '/me', { heightCm: 20, displayName: 'a\0b' });

    expect(status).toBe(400);
    expect(body).toMatchObject({
        code: 'invalid',
        fields: { heightCm: 'Enter a number from 100 to 250 cm.', displayName: expect.any(String) },
    });
});

test('a body over 1 MB is refused with the limit', async () => {
    const { tokens } = await server.newClient();
    const response = await server.app.inject({
        method: 'PATCH',
        url: '/me',
        headers: { authorization: `Bearer ${tokens.accessToken}` },
        body: { healthNote: 'x'.repeat(1_100_000) },
    });

    expect(response.statusCode).toBe(413);
    expect(response.json().message).toContain('1 MB');
});

test('one user past the request limit does not hold up another', async () => {
    const [busy, calm] = [await server.newClient(), await server.newClient()];
    await Promise.all(Array.from({ length: 20 }, () => busy.request('GET', '/me')));

    expect(await busy.request('GET', '/me')).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect((await calm.request('GET', `${calm.path}/snapshot`)).status).toBe(200);
});

test('the health check and the API description need no sign-in', async () => {
    expect(await server.stranger.get('/health')).toEqual({ status: 'ok' });
    expect((await server.stranger.get('/openapi.json')).paths).toHaveProperty([
        '/clients/{clientId}/snapshot',
    ]);
});
