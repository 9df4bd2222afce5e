import { readFile } from 'node:fs/promises';

import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';

/**
 * A sharp pipeline over the decoder's own memory, which is freed when the thread ends. The library's
 * `display` would make a second copy, of 240 MB for the largest image.
 */
export const decodeHeic = async file => {
    const [image] = new libheif.HeifDecoder().decode(await readFile(file));
    const { channels } = await libheif.heif_js_decode_image2(
        image.handle,
        libheif.heif_colorspace.heif_colorspace_RGB,
        libheif.heif_chroma.heif_chroma_interleaved_RGBA,
    );
    const [{ data, width, height, stride }] = channels;
    return sharp(data, { raw: { width: stride / 4, height, channels: 4 } }).extract({
        left: 0,
        top: 0,
        width,
        height,
    });
};
