import { PASSWORD } from '../../../dev/logins.js';
import { confirmAddress } from '../../../dev/server/letters.js';

const OPEN = [
    'signup',
    'login',
    'refresh',
    'logout',
    'magic',
    'magic/verify',
    'password/forgot',
    'password/reset',
];

export default async ({ client, coach, server }) => {
    await confirmAddress(server.mails, client);

    return [
        ...OPEN.map(name => ({ route: `POST /auth/${name}`, public: true })),
        { route: 'GET /auth/magic/open', public: true },
        { route: 'GET /me', as: client },
        { route: 'PATCH /me', as: client, body: { units: 'imperial' } },
        { route: 'POST /me/email/code', as: client },
        { route: 'POST /me/email/confirm', as: client, body: { code: '000000' } },
        { route: 'POST /me/password', as: client, body: { currentPassword: PASSWORD, password: PASSWORD } },
        { route: 'DELETE /me/coach', as: client },
        { route: 'POST /me/coach', as: client, body: await coach.get('/coach/invite') },
        { route: 'GET /coach/invite', as: coach },
        { route: 'POST /coach/invite', as: coach },
        { route: 'GET /me/export', as: client },
        { route: 'DELETE /me', as: client },
    ];
};
