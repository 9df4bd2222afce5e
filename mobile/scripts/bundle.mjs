// Builds each platform's release bundle through Metro and Hermes, and checks what went into it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MOST_MEGABYTES = 8;

const HERMES_BUILDS = {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

const repository = fileURLToPath(new URL('../..', import.meta.url));
const inPackage = (name, file) =>
    path.join(createRequire(import.meta.url).resolve(`${name}/package.json`), '..', file);
const run = (command, args) => execFileSync(command, args, { stdio: 'inherit' });

const isUnshipped = source =>
    /^((mobile|domain)[\\/])?(dev|test|bench)[\\/]/.test(path.relative(repository, source));

if (!process.env.DAMSON_API_URL) {
    console.log('DAMSON_API_URL is not set, so these bundles can be checked but not shipped.');
}

for (const platform of ['ios', 'android']) {
    const folder = path.join('build', platform);
    const [source, map, bytecode] = ['main.js', 'main.js.map', 'main.hbc'].map(name =>
        path.join(folder, name),
    );
    mkdirSync(folder, { recursive: true });

    run(process.execPath, [
        inPackage('react-native', 'cli.js'),
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${source}`,
        `--sourcemap-output=${map}`,
        `--assets-dest=${folder}`,
    ]);

    const strays = JSON.parse(readFileSync(map, 'utf8')).sources.filter(isUnshipped);
    if (strays.length > 0) {
        throw new Error(`The ${platform} release holds files that must not ship:\n${strays.join('\n')}`);
    }

    run(inPackage('hermes-compiler', `hermesc/${HERMES_BUILDS[process.platform]}`), [
        '-O',
        '-w',
        // As both release builds do, which keeps the debugging tables out of the bytecode.
        '-output-source-map',
        '-emit-binary',
        '-out',
        bytecode,
        source,
    ]);
    const megabytes = statSync(bytecode).size / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(1)} MB of bytecode in mobile/${bytecode}`);
    if (megabytes >= MOST_MEGABYTES) {
        throw new Error(`The ${platform} bytecode must stay under ${MOST_MEGABYTES} MB.`);
    }
}
