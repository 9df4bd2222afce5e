export const MEDIA_PURPOSES = ['progress', 'meal', 'chat', 'exercise'];

export const MEDIA_SIZES = ['thumb', 'full'];

export const MEGABYTE = 1024 * 1024;

export const MAX_MEGABYTES = { image: 25, video: 300 };

export const MAX_MEGAPIXELS = 60;

export const mediaKindOf = purpose => (purpose === 'exercise' ? 'video' : 'image');

export const mediaPathOf = id => `/media/${id}`;

export const mediaIdOf = path => path.slice('/media/'.length);
