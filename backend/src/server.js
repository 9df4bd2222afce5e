import closeWithGrace from 'close-with-grace';

import { buildApp } from './app.js';
import { loadSettings } from './config.js';
import { requireMigrations } from './db/applyMigrations.js';
import { requireDatabase } from './db/requireDatabase.js';
import { startJobs } from './jobs/startJobs.js';
import { prepareStorage } from './media/storage.js';

const settings = loadSettings();
await requireDatabase(settings.DATABASE_URL);

const app = await buildApp({ settings });
await requireMigrations(app.db);
// Everything but photos and videos works without it.
await prepareStorage(app).catch(err => app.log.error({ err }, 'MEDIA_DIR cannot be written to'));
const jobs = await startJobs(app);

const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];

const { close } = closeWithGrace({ delay: 15_000, logger: app.log, skip: STOP_SIGNALS }, async ({ err }) => {
    if (err) {
        app.log.error({ err }, 'Stopping after a fault');
    }
    // Fastify closes only the connections that are idle now, and would wait on the rest once they are too.
    setInterval(() => app.server.closeIdleConnections(), 100);
    await jobs.stop();
    await app.close();
});

// Under npm a signal often arrives twice, and the library would take the second as an order to exit at once.
STOP_SIGNALS.forEach(signal => process.on(signal, () => closeWithGrace.closing || close()));

await app.listen({ host: settings.HOST, port: settings.PORT });
