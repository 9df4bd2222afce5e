import { appendFile, open } from 'node:fs/promises';

import {
    Conversion,
    FilePathSource,
    FilePathTarget,
    Input,
    MP4,
    Mp4OutputFormat,
    Output,
    QTFF,
} from 'mediabunny';

// Nothing is encoded again, so the picture must be one that both iOS and Android decode.
const PLAYABLE = ['avc', 'hevc'];

// mediabunny reads such a file as a shorter video, so only the stated size of the frames' box can tell.
const isCutShort = async path => {
    const file = await open(path);
    try {
        const { size } = await file.stat();
        const header = Buffer.alloc(16);
        let end = 0;
        while (end + header.length <= size) {
            await file.read(header, 0, header.length, end);
            // 1 points to a longer size, and 0 means "to the end of the file".
            const stated = header.readUInt32BE(0);
            const length = stated === 1 ? Number(header.readBigUInt64BE(8)) : stated;
            if (length < 8) {
                return false;
            }
            end += length;
        }
        return end > size && header.toString('latin1', 4, 8) === 'mdat';
    } finally {
        await file.close();
    }
};

const faultOf = async input => {
    const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
    if (!video) {
        return audio ? 'no_picture' : 'unreadable_video';
    }
    if (!PLAYABLE.includes(await video.getCodec()) || (audio && !(await audio.getCodec()))) {
        return 'unplayable_video';
    }
    return null;
};

// Counted, since the library's estimate falls short when the frame rate rises, as in a screen recording.
const withRoomForIndex = async track => ({
    maximumPacketCount: (await track.computePacketStats()).packetCount,
});

/** Gives the code of what is wrong with the video, or null once it is written. */
const rewrite = async ({ sourceFile, targetFile }) => {
    const input = new Input({ formats: [MP4, QTFF], source: new FilePathSource(sourceFile) });
    // Reserving room for the index puts it first without holding the frames in memory.
    const output = new Output({
        format: new Mp4OutputFormat({ fastStart: 'reserve' }),
        target: new FilePathTarget(targetFile, { chunkSize: 2 ** 20 }),
    });

    try {
        const fault = (await isCutShort(sourceFile)) ? 'unreadable_video' : await faultOf(input);
        if (fault) {
            return fault;
        }
        const conversion = await Conversion.init({
            input,
            output,
            tracks: 'primary',
            copy: { mode: 'forced' },
            video: withRoomForIndex,
            audio: withRoomForIndex,
            tags: {},
            showWarnings: false,
        });
        await conversion.execute();
        // The library does not flush, and an acknowledged upload must outlast a power cut.
        await appendFile(targetFile, '', { flush: true });
        return null;
    } catch (error) {
        if (output.state === 'started') {
            await output.cancel();
        }
        // A failing disk is our fault, not her video's.
        if (error.syscall) {
            throw error;
        }
        return 'unreadable_video';
    } finally {
        input.dispose();
    }
};

export default rewrite;
