export default ({ coach }) => [{ route: 'GET /clients/:clientId/badges', as: coach }];
