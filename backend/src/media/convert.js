import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { mediaKindOf } from '@damson/domain/media';

import { Refusal } from '../refusals.js';
import { fileNameOf } from './storage.js';

// The libraries are loaded by the first upload that needs them, to keep the start quick and small.

const FORMATS = {
    image: {
        types: /^image\/(jpeg|a?png|webp|hei[cf](-sequence)?)$/,
        advice: 'This is not an image that Damson can read. Use JPEG, PNG, WebP or HEIC.',
    },
    video: {
        types: /^video\/(mp4|quicktime|x-m4v)$/,
        advice: 'This is not a video that Damson can read. Use MP4 or QuickTime.',
    },
};

/** Writes the files that are kept of `original` into `folder`. Its type is told by its content. */
export const convert = async (original, folder, purpose) => {
    const kind = mediaKindOf(purpose);
    const target = size => path.join(folder, fileNameOf(purpose, size));

    const { fileTypeFromFile } = await import('file-type');
    if (!FORMATS[kind].types.test((await fileTypeFromFile(original))?.mime)) {
        throw new Refusal(415, 'unsupported_type', FORMATS[kind].advice);
    }

    if (kind === 'video') {
        const { convertVideo } = await import('./convertVideo.js');
        await convertVideo(original, target('full'));
    } else {
        const { convertImage } = await import('./convertImage.js');
        for (const [size, bytes] of Object.entries(await convertImage(original))) {
            // The phone drops its copy on our word, so the bytes must outlast a power cut.
            await writeFile(target(size), bytes, { flush: true });
        }
    }
};
