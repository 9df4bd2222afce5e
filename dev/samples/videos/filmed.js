/** The demonstrations that also exist as video files. */
export const FILMED = ['goblet_squat', 'one_arm_row', 'glute_bridge', 'lat_pulldown'];

export const videoFile = name => new URL(`${name}.mp4`, import.meta.url);
