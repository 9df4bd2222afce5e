import { peopleAt } from '../../../dev/server/people.js';
import { LOOPBACK, throwawaySettings } from '../../../dev/server/settings.js';
import { buildApp } from '../../src/app.js';
import { parseSettings } from '../../src/config.js';

/** Each test starts at noon UTC on this Monday. */
export const TODAY = '2027-01-11';

const NOON = `${TODAY}T12:00:00Z`;

/**
 * The real server on a database of its own, for one test file. Once the tests run it has `app`, `url`,
 * `mails`, `setClock(instant)`, `stranger`, `newCoach()` and `newClient({ coach })`.
 */
export const testServer = (overrides = {}) => {
    let clock = new Date(NOON);
    let throwaway;
    const server = {
        mails: [],
        setClock: instant => {
            clock = new Date(instant);
        },
    };

    beforeAll(async () => {
        throwaway = await throwawaySettings();
        const settings = parseSettings({ ...throwaway.settings, ...overrides });
        const app = await buildApp({
            settings,
            now: () => clock,
            mailer: { send: async mail => server.mails.unshift(mail) },
        });
        // The port is known only once the server listens.
        settings.PUBLIC_URL = await app.listen({ host: LOOPBACK, port: 0 });
        Object.assign(server, { app, url: settings.PUBLIC_URL }, peopleAt(settings.PUBLIC_URL));
    });

    beforeEach(() => server.setClock(NOON));

    afterAll(async () => {
        await server.app?.close();
        await throwaway?.discard();
    });

    return server;
};
