// Draws the app icons and launch images from the mark. Run `npm run icons --workspace mobile` after changing it.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MARK } from '../src/theme/mark.js';
import { palettes } from '../src/theme/tokens.js';

const IOS = 'ios/Damson/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const WEAR = '../watch/wear/src/main/res';
const ROUND = { share: 70, corner: 50 };
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The mark takes `share` of the width, on a ground with corners of `corner` percent if it has one. */
const draw = async (file, size, { share, corner }) => {
    const inset = (100 - share) / 2;
    const ground =
        corner === undefined
            ? ''
            : `<rect width="100" height="100" rx="${corner}" fill="${palettes.light.primaryTint}"/>`;
    const mark = MARK.replace('<svg ', `<svg x="${inset}" y="${inset}" width="${share}" height="${share}" `);
    const image = sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${ground}${mark}</svg>`,
        ),
    );

    await mkdir(path.dirname(file), { recursive: true });
    // The App Store refuses an icon that has an alpha channel.
    await writeFile(file, await (corner === 0 ? image.removeAlpha() : image).png().toBuffer());
};

await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024, { share: 72, corner: 0 });
await draw(`${IOS}/Mark.imageset/mark.png`, 360, { share: 100 });

for (const [density, scale] of Object.entries(DENSITIES)) {
    await draw(`${ANDROID}/mipmap-${density}/ic_launcher.png`, 48 * scale, ROUND);
    await draw(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, 108 * scale, { share: 48 });
}
await draw(`${ANDROID}/drawable-xxxhdpi/mark.png`, 480, { share: 100 });
await draw(`${WEAR}/mipmap-xxhdpi/ic_launcher.png`, 48 * DENSITIES.xxhdpi, ROUND);
