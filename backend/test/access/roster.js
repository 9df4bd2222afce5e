export default ({ coach, client }) => [
    { route: 'GET /coach/clients', as: coach },
    { route: 'DELETE /coach/clients/:id', as: coach, params: { id: client.id } },
];
