export default async ({ client, coach }) => [
    ...['signup', 'login', 'refresh', 'logout'].map(name => ({ route: `POST /auth/${name}`, public: true })),
    { route: 'GET /me', as: client },
    { route: 'PATCH /me', as: client, body: { units: 'imperial' } },
    { route: 'DELETE /me/coach', as: client },
    { route: 'POST /me/coach', as: client, body: await coach.get('/coach/invite') },
    { route: 'GET /coach/invite', as: coach },
    { route: 'POST /coach/invite', as: coach },
];
