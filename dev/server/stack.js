import { buildApp } from '../../backend/src/app.js';
import { parseSettings } from '../../backend/src/config.js';
import { startMailbox } from './mailbox.js';
import { peopleAt } from './people.js';
import { LOOPBACK } from './settings.js';
import { servePreview } from './vite.js';

/** The real API, a mailbox and the browser preview, all on loopback. */
export const startStack = async ({ settings, previewUrl, apiPort = 0, builtIn }) => {
    const mailbox = await startMailbox();

    let clockOffset = 0;
    const app = await buildApp({
        settings: parseSettings({
            ...settings,
            PUBLIC_URL: previewUrl,
            APP_LINK: `${previewUrl}/sign-in`,
            SMTP_URL: mailbox.url,
        }),
        now: () => new Date(Date.now() + clockOffset),
    });
    const apiUrl = await app.listen({ host: LOOPBACK, port: apiPort });
    const preview = await servePreview({
        port: Number(new URL(previewUrl).port),
        apiUrl,
        mails: mailbox.mails,
        builtIn,
    });

    return {
        app,
        apiUrl,
        previewUrl,
        mails: mailbox.mails,
        ...peopleAt(apiUrl),
        /** Moves the server's clock, which runs on from there. */
        setClock: instant => {
            clockOffset = new Date(instant) - Date.now();
        },
        close: async () => {
            await preview.close();
            await app.close();
            await mailbox.close();
        },
    };
};
