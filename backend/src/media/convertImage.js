import { MAX_MEGAPIXELS } from '@damson/domain/media';
import { Piscina } from 'piscina';
import sharp from 'sharp';

import { Refusal } from '../refusals.js';

// No image is read twice, so a cache would only hold memory and deleted files.
sharp.cache(false);

const LIGHT_PIXELS = 13e6;

const newThread = () =>
    new Piscina({
        filename: new URL('imageWorker.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: 1,
        concurrentTasksPerWorker: 2,
        idleTimeout: 60_000,
    });

// Images wait their turn on disk, which bounds memory. A HEIC or a huge image takes seconds and hundreds of
// megabytes, so those go one at a time, and the rest do not queue behind them.
const lightThread = newThread();
let lastHeavy = Promise.resolve();

// Each gets a thread of its own, because WebAssembly gives memory back only when its thread ends.
const runHeavy = image => {
    const result = lastHeavy.then(() => {
        const thread = newThread();
        return thread.run(image).finally(() => thread.destroy());
    });
    lastHeavy = Promise.allSettled([result]);
    return result;
};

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
    const sizes = await (isHeavy ? runHeavy({ file, isHeic, icc }) : lightThread.run({ file }));
    if (!sizes) {
        throw damaged();
    }
    return sizes;
};
