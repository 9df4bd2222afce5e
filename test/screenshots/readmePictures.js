import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

import { fromRoot, screenshotPath } from './paths.js';

const PICTURES = {
    training: [
        screenshotPath('light-390', 'client-training', 'today'),
        screenshotPath('dark-390', 'client-training', 'resting'),
        screenshotPath('light-390', 'coach-clients', 'clients'),
    ],
    progress: [
        screenshotPath('light-390', 'client-progress', 'measurements'),
        screenshotPath('light-390', 'client-progress', 'compare'),
        screenshotPath('dark-390', 'client-daily', 'nutrition'),
    ],
};

const [WIDTH, HEIGHT, GAP] = [390, 844, 24];

const CORNERS = Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

const place = async (file, index) => ({
    input: await sharp(file)
        .composite([{ input: CORNERS, blend: 'dest-in' }])
        .toBuffer(),
    left: GAP + index * (WIDTH + GAP),
    top: GAP,
});

const join = async files =>
    sharp({
        create: {
            width: GAP + files.length * (WIDTH + GAP),
            height: HEIGHT + 2 * GAP,
            channels: 3,
            background: '#DAD4DE',
        },
    }).composite(await Promise.all(files.map(place)));

/** Joins screenshots into the README's pictures, leaving alone any whose screens have not all been taken. */
const writeReadmePictures = async () => {
    await mkdir(fromRoot('docs/images'), { recursive: true });
    for (const [name, files] of Object.entries(PICTURES)) {
        if (files.every(existsSync)) {
            await (await join(files)).png({ palette: true }).toFile(fromRoot(`docs/images/${name}.png`));
        }
    }
};

export default writeReadmePictures;
