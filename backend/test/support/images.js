import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

/** A sharp pipeline of one colour. */
export const plainImage = (width = 60, height = 80, background = '#8e7a9b') =>
    sharp({ create: { width, height, channels: 3, background } });

export const smallJpeg = () => plainImage().jpeg().toBuffer();

export const RED = [200, 40, 40];
export const BLUE = [40, 40, 200];

const colour = ([r, g, b]) => ({ r, g, b });

/** Red on the left and blue on the right, stored as a phone would: in Display P3, with where it was taken. */
export const phoneImage = (width, height) =>
    plainImage(width / 2, height, colour(RED))
        .extend({ right: width / 2, background: colour(BLUE) })
        .withIccProfile('p3')
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } });

/** sharp cannot write HEIC, so this is `phoneImage(4032, 3024)` as libheif saved it, with orientation 6. */
export const phoneHeic = () => readFile(new URL('phoneImage.heic', import.meta.url));

/** How far the pixel at `left`, `top` is from a colour, in its worst channel. */
export const distanceFrom = async (expected, bytes, left, top) => {
    const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return Math.max(...expected.map((value, channel) => Math.abs(value - pixel[channel])));
};
