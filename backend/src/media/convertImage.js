import { MAX_MEGAPIXELS } from '@damson/domain/media';
import { Piscina } from 'piscina';
import sharp from 'sharp';

import { Refusal } from '../refusals.js';

// No image is read twice, so a cache would only hold memory and deleted files.
sharp.cache(false);

const lane = concurrentTasksPerWorker =>
    new Piscina({
        filename: new URL('imageWorker.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: 1,
        concurrentTasksPerWorker,
        // WebAssembly gives memory back only when its thread ends.
        idleTimeout: 15_000,
    });

const LIGHT_PIXELS = 13e6;

// Images wait their turn on disk, which bounds memory. A HEIC or a huge image takes seconds and hundreds of
// megabytes, so those go one at a time, and the rest do not queue behind them.
const lanes = { heavy: lane(1), light: lane(2) };

const damaged = () =>
    new Refusal(400, 'unreadable_image', 'This image is damaged or incomplete. Choose another.');

/** Gives the JPEG bytes of `{ full, thumb }`: upright, in sRGB and without metadata. */
export const convertImage = async file => {
    const { format, width, height, icc } = await sharp(file, { limitInputPixels: false, failOn: 'error' })
        .metadata()
        .catch(() => Promise.reject(damaged()));
    if (width * height > MAX_MEGAPIXELS * 1e6) {
        throw new Refusal(413, 'too_large', `An image can have at most ${MAX_MEGAPIXELS} megapixels.`);
    }

    const isHeic = format === 'heif';
    const isHeavy = isHeic || width * height > LIGHT_PIXELS;
    const sizes = await lanes[isHeavy ? 'heavy' : 'light'].run({ file, isHeic, icc });
    if (!sizes) {
        throw damaged();
    }
    return sizes;
};
