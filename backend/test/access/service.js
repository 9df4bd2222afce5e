export default ({ client }) => [
    { route: 'GET /health', public: true },
    { route: 'GET /openapi.json', public: true },
    { route: 'GET /clients/:clientId/snapshot', as: client },
];
