import sharp from 'sharp';

// Loading sharp in a thread turns the whole process's cache back on.
sharp.cache(false);

const FULL_EDGE = 2048;
const MAX_THUMB_BYTES = 40_000;

// The first that fits is kept. The last fits even for pure noise.
const THUMB_STEPS = [
    { edge: 640, quality: 72 },
    { edge: 560, quality: 58 },
    { edge: 440, quality: 48 },
    { edge: 280, quality: 40 },
];

const within = edge => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });

// sharp cannot be told the colour profile of raw pixels, but it honours one in a JPEG's APP2 segment.
const withProfile = (jpeg, icc) => {
    const header = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
    header.writeUInt16BE(header.length - 2 + icc.length, 2);
    return Buffer.concat([jpeg.subarray(0, 2), header, icc, jpeg.subarray(2)]);
};

const heicToJpeg = async (file, icc) => {
    const { decodeHeic } = await import('./decodeHeic.js');
    const jpeg = await (
        await decodeHeic(file)
    )
        .flatten({ background: 'white' })
        .resize(within(FULL_EDGE))
        // Optimising would hold the whole image in memory, for a copy that is read once.
        .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
        .toBuffer();
    return icc ? withProfile(jpeg, icc) : jpeg;
};

const toFull = async ({ file, isHeic, icc }) =>
    // Some phones write JPEGs that decode whole but with a warning.
    sharp(isHeic ? await heicToJpeg(file, icc) : file, { failOn: 'error', autoOrient: true })
        .flatten({ background: 'white' })
        .resize(within(FULL_EDGE))
        .jpeg({ quality: 84 })
        .toBuffer();

const toThumb = async (full, [{ edge, quality }, ...smaller] = THUMB_STEPS) => {
    const thumb = await sharp(full).resize(within(edge)).jpeg({ quality, mozjpeg: true }).toBuffer();
    return thumb.length <= MAX_THUMB_BYTES ? thumb : toThumb(full, smaller);
};

/** Null for an image that does not decode. */
export default async image => {
    const full = await toFull(image).catch(() => null);
    return full && { full, thumb: await toThumb(full) };
};
