import fastifyPlugin from 'fastify-plugin';

/**
 * A snapshot holds the part of each resource that the phone keeps to work without signal. A resource's
 * routes add theirs with `app.snapshotParts.set(name, { record, load })`, where `record` is the schema of
 * one item and `load(request)` gives a list whose size does not grow with her history.
 */
const snapshot = async app => {
    app.decorate('snapshotParts', new Map());
};

export default fastifyPlugin(snapshot, { name: 'snapshot' });
