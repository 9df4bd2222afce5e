import pg from 'pg';

import { startMailbox } from '../../../dev/server/mailbox.js';
import { startServerProcess } from '../../../dev/server/serverProcess.js';
import { throwawaySettings } from '../../../dev/server/settings.js';

/**
 * Like `testServer`, but as `npm start` runs it, with a `mailbox` that speaks SMTP. `restart(overrides)`
 * kills it and starts it on the same port. `query(text)` runs on its database.
 */
export const productionServer = () => {
    let throwaway;
    const server = {
        restart: async overrides => {
            await server.stop?.('SIGKILL');
            const settings = { ...server.settings, PORT: server.port, ...overrides };
            Object.assign(server, await startServerProcess(settings));
        },
        query: async text => {
            const connection = new pg.Client(server.settings.DATABASE_URL);
            await connection.connect();
            return (await connection.query(text).finally(() => connection.end())).rows;
        },
    };

    beforeAll(async () => {
        throwaway = await throwawaySettings();
        server.mailbox = await startMailbox();
        server.settings = { ...throwaway.settings, SMTP_URL: server.mailbox.url, LOG_LEVEL: 'debug' };
    });

    beforeEach(async () => {
        if (!server.isRunning?.()) {
            await server.restart();
        }
    });

    afterAll(async () => {
        await server.stop?.('SIGKILL');
        await server.mailbox?.close();
        await throwaway?.discard();
    });

    return server;
};
