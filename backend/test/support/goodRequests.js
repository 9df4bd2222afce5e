import { subscribe } from 'node:diagnostics_channel';

import { TODAY } from './testServer.js';

// Each file in access/ makes records for a coach and her client, and gives one good request per route:
// `{ route, as, params?, query?, body?, chosenIds? }`, or `{ route, public: true }`. `chosenIds` names body
// fields whose id the caller makes up. The requests run in the order given, so deletions come last.
export const features = Object.entries(
    import.meta.glob('../access/*.js', { eager: true, import: 'default' }),
);

export const household = async (server, describeRequests) => {
    const coach = await server.newCoach();
    const client = await server.newClient({ coach });
    const all = await describeRequests({ coach, client, server, today: TODAY });
    const requests = all
        .filter(request => !request.public)
        .map(request => ({ ...request, params: { clientId: client.id, ...request.params } }));
    return { coach, client, all, requests };
};

export const sendAs = (caller, { route, params, query, body }) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
    return caller.request(method, `${path}?${new URLSearchParams(query)}`, body);
};

/** A Map from 'GET /me' to that route's options, which fills as the server is built. */
export const watchRoutes = () => {
    const routes = new Map();
    subscribe('fastify.initialization', ({ fastify }) =>
        fastify.addHook('onRoute', options => {
            for (const verb of [options.method].flat().filter(name => name !== 'HEAD')) {
                routes.set(`${verb} ${options.url}`, options);
            }
        }),
    );
    return routes;
};
