import { Piscina } from 'piscina';

import { Refusal } from '../refusals.js';

// Videos wait their turn on disk, which bounds memory. The thread ends when idle, and mediabunny with it.
const pool = new Piscina({
    filename: new URL('videoWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 15_000,
});

const REASONS = {
    unreadable_video: 'This video is damaged or incomplete. Choose another.',
    no_picture: 'This file has no picture. Choose a video.',
    unplayable_video: 'Not every phone can play this video. Export it as H.264 or HEVC, with AAC sound.',
};

/** Rewrites an MP4 or QuickTime file as an MP4 that starts at once and says nothing of where it was filmed. */
export const convertVideo = async (sourceFile, targetFile) => {
    const fault = await pool.run({ sourceFile, targetFile });
    if (fault) {
        throw new Refusal(400, fault, REASONS[fault]);
    }
};
