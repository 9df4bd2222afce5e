export default ({ client, coach }) => [
    { route: 'GET /clients/:clientId/messages', as: client },
    { route: 'GET /me/threads', as: coach },
];
