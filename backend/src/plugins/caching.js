import fastifyPlugin from 'fastify-plugin';

// A phone's HTTP cache would otherwise keep her records on disk after she signs out.
const caching = async app => {
    app.addHook('onRequest', async (request, reply) => {
        reply.header('cache-control', 'no-store');
    });
};

export default fastifyPlugin(caching, { name: 'caching' });
