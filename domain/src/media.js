export const MEDIA_PURPOSES = ['progress', 'meal', 'chat', 'exercise'];

export const mediaPathOf = id => `/media/${id}`;

export const mediaIdOf = path => path.slice('/media/'.length);
