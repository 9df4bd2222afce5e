import { Logger, run } from 'graphile-worker';

import { eraseDeletedAccounts } from './eraseDeletedAccounts.js';
import { forgetExpired } from './forgetExpired.js';
import { sweepUploads } from './sweepUploads.js';

// Each job finds its work in the database, so one that is cut off is finished by its next run.
const JOBS = { eraseDeletedAccounts, forgetExpired, sweepUploads };

/** However many nodes call this, each job runs once every ten minutes. Gives `{ stop }`. */
export const startJobs = app =>
    run({
        pgPool: app.db.$client,
        noHandleSignals: true,
        pollInterval: 30_000,
        // Its own messages would quote a failed query's parameters.
        logger: new Logger(() => () => {}),
        crontab: Object.keys(JOBS)
            .map(name => `*/10 * * * * ${name} ?max=1&jobKey=${name}`)
            .join('\n'),
        taskList: Object.fromEntries(
            Object.entries(JOBS).map(([name, job]) => [
                name,
                () => job(app).catch(err => app.log.error({ err, job: name }, 'Job failed')),
            ]),
        ),
    });
