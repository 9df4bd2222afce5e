import fastifyPlugin from 'fastify-plugin';

import { answerFailure } from '../http/failures.js';
import { notFound } from '../refusals.js';

const errors = async app => {
    app.setNotFoundHandler(async () => {
        throw notFound();
    });

    app.setErrorHandler(answerFailure);
};

export default fastifyPlugin(errors, { name: 'errors' });
