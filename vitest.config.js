export default {
    test: {
        include: ['{domain,backend}/test/**/*.test.js', 'test/**/*.test.js'],
        globals: true,
        // Each file has its own app and database, so a worker need load the server's modules only once.
        isolate: false,
        maxWorkers: 3,
        testTimeout: 60_000,
        hookTimeout: 60_000,
        // Routes must load through the same module graph as the tests, or each class would exist twice.
        server: { deps: { inline: ['@fastify/autoload'] } },
    },
};
