import { EventEmitter } from 'node:events';
import { fileURLToPath } from 'node:url';

import autoload from '@fastify/autoload';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';

import { answerFailure } from './http/failures.js';
import { loggingOptions } from './logging.js';
import { smtpMailer } from './mail/smtpMailer.js';
import { notFound } from './refusals.js';

const folder = name => fileURLToPath(new URL(name, import.meta.url));

/**
 * Services take the app as their first argument, for its `db`, `settings`, `now`, `mailer` and `events`.
 * `events` carries 'recordsChanged' `{ clientId, coachId, resource, signInId }` and 'signInsEnded'
 * `{ signInIds }` to whoever is connected.
 */
export const buildApp = async ({ settings, now = () => new Date(), mailer = smtpMailer(settings) }) => {
    const app = Fastify({
        ...loggingOptions(settings.LOG_LEVEL),
        trustProxy: settings.TRUSTED_PROXIES,
        frameworkErrors: (error, request, reply) => answerFailure(notFound(), request, reply),
        // A busy machine makes the start slow, which is no reason to give it up.
        pluginTimeout: 120_000,
    });

    app.decorate('settings', settings);
    app.decorate('now', now);
    app.decorate('mailer', mailer);
    app.decorate('events', new EventEmitter());

    app.register(helmet);
    app.register(autoload, { dir: folder('plugins'), encapsulate: false, forceESM: true });
    app.register(autoload, {
        dir: folder('routes'),
        dirNameRoutePrefix: (parent, name) => (name === 'clients' ? 'clients/:clientId' : name),
        autoHooks: true,
        forceESM: true,
    });

    await app.ready();
    return app;
};
