import sharp from 'sharp';

/** A sharp pipeline of one colour. */
export const plainImage = (width = 60, height = 80, background = '#8e7a9b') =>
    sharp({ create: { width, height, channels: 3, background } });

export const smallJpeg = () => plainImage().jpeg().toBuffer();
