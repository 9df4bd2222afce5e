// Films the sample videos again from the app's drawings: `node dev/samples/videos/make.js`.
// Needs an ffmpeg with libx264 and librsvg, such as Debian's.
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { runnerImport } from 'vite';

import { FILMED, videoFile } from './filmed.js';

const PER_SECOND = 30;
const READING = `-y -loglevel error -framerate ${PER_SECOND} -i`.split(' ');
const ENCODING =
    '-c:v libx264 -profile:v main -pix_fmt yuv420p -tune animation -crf 24 -movflags +faststart'.split(' ');

// The app's imports leave out file extensions, which Node alone cannot resolve.
const { module: frames } = await runnerImport(fileURLToPath(new URL('frames.js', import.meta.url)));
const folder = await mkdtemp(join(tmpdir(), 'damson-frames-'));

try {
    for (const name of FILMED) {
        for (const [index, svg] of frames.framesOf(name, PER_SECOND).entries()) {
            await writeFile(join(folder, `${name}-${index}.svg`), svg);
        }
        const [source, target] = [join(folder, `${name}-%d.svg`), fileURLToPath(videoFile(name))];
        execFileSync('ffmpeg', [...READING, source, ...ENCODING, target]);
    }
} finally {
    await rm(folder, { recursive: true });
}
