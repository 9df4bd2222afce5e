// Builds and opens the debug app on the dev entry. `npm run dev` must be running beside it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const [platform, ...options] = process.argv.slice(2);

const here = name => fileURLToPath(new URL(name, import.meta.url));
// mobile/react-native.config.js links the dev entry's own library only with this.
const env = { ...process.env, DAMSON_DEV_ENTRY: 'yes' };
const start = (command, args) => spawn(command, args, { cwd: here('../../mobile'), env, stdio: 'inherit' });
const reactNative = (...args) =>
    start(process.execPath, [here('../../node_modules/react-native/cli.js'), ...args]);

const metro = reactNative('start', '--config', here('metro.config.cjs'));
const [exitCode] = await once(reactNative(`run-${platform}`, '--no-packager', ...options), 'exit');

if (exitCode !== 0) {
    metro.kill();
    process.exitCode = exitCode;
} else if (platform === 'android') {
    start('adb', ['reverse', 'tcp:5173', 'tcp:5173']);
}
