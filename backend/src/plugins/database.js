import fastifyPlugin from 'fastify-plugin';

import { connect } from '../db/connect.js';

const database = async app => {
    const db = connect({
        url: app.settings.DATABASE_URL,
        poolSize: app.settings.DATABASE_POOL_SIZE,
        onError: err => app.log.warn({ err }, 'Lost a database connection'),
    });
    app.decorate('db', db);
    app.addHook('onClose', () => db.$client.end());
};

export default fastifyPlugin(database, { name: 'database' });
