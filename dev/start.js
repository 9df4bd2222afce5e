import { fileURLToPath } from 'node:url';

import closeWithGrace from 'close-with-grace';

import { startJobs } from '../backend/src/jobs/startJobs.js';
import { LOGINS, PASSWORD } from './logins.js';
import { addSampleDataOnce } from './samples/addSampleData.js';
import { prepareDevDatabase } from './server/databases.js';
import { DEV_SETTINGS } from './server/settings.js';
import { startStack } from './server/stack.js';

const { PORT = 3000, PREVIEW_PORT = 5173 } = process.env;

const stack = await startStack({
    settings: {
        ...DEV_SETTINGS,
        MEDIA_DIR: fileURLToPath(new URL('../.data/media', import.meta.url)),
        ...process.env,
        DATABASE_URL: await prepareDevDatabase(),
    },
    previewUrl: `http://localhost:${PREVIEW_PORT}`,
    apiPort: Number(PORT),
});
await addSampleDataOnce(stack);
const jobs = await startJobs(stack.app);

closeWithGrace({ delay: 3000, logger: false }, async ({ err }) => {
    if (err) {
        console.error(err);
    }
    await jobs.stop();
    await stack.close();
});

console.log(`
Damson is running. Ctrl-C stops it.

  App      ${stack.previewUrl}
  Mailbox  ${stack.previewUrl}/mailbox
  API      ${stack.apiUrl}

Test logins, all with the password ${PASSWORD}
${Object.values(LOGINS)
    .map(({ email, about }) => `\n  ${email.padEnd(24)}${about}`)
    .join('')}
`);
