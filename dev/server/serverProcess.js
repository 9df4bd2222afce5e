import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import getPort from 'get-port';

import { peopleAt } from './people.js';
import { LOOPBACK } from './settings.js';

const PRODUCTION_ENTRY = new URL('../../backend/src/server.js', import.meta.url);

/**
 * The production server in a process of its own, once its /health answers. `stop(signal)` gives its exit
 * code, and `output()` all that it has printed.
 */
export const startServerProcess = async (settings, entry = PRODUCTION_ENTRY) => {
    const port = settings.PORT ?? (await getPort({ host: LOOPBACK }));
    const url = `http://${LOOPBACK}:${port}`;
    const child = spawn(process.execPath, [fileURLToPath(entry)], {
        env: {
            ...process.env,
            ...settings,
            NODE_ENV: 'production',
            HOST: LOOPBACK,
            PORT: port,
            PUBLIC_URL: url,
        },
    });
    const closed = once(child, 'close');
    let output = '';
    [child.stdout, child.stderr].forEach(stream => stream.on('data', text => (output += text)));

    const isRunning = () => child.exitCode === null && !child.signalCode;

    while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
        if (!isRunning()) {
            throw new Error(`The server stopped before it answered:\n${output}`);
        }
        await sleep(10);
    }

    return {
        ...peopleAt(url),
        url,
        port,
        pid: child.pid,
        isRunning,
        output: () => output,
        stop: async (signal = 'SIGTERM') => {
            child.kill(signal);
            return (await closed)[0];
        },
    };
};
