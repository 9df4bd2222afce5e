export default ({ coach }) => [{ route: 'GET /coach/clients', as: coach }];
