export default {
    test: {
        include: ['{domain,backend}/test/**/*.test.js', 'test/**/*.test.js'],
        globals: true,
        testTimeout: 60_000,
        hookTimeout: 60_000,
        // Routes must load through the same module graph as the tests, or each class would exist twice.
        server: { deps: { inline: ['@fastify/autoload'] } },
    },
};
