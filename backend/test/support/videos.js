import { readFile } from 'node:fs/promises';

import {
    ALL_FORMATS,
    BufferSource,
    BufferTarget,
    EncodedPacketSink,
    EncodedVideoPacketSource,
    Input,
    MovOutputFormat,
    Output,
} from 'mediabunny';

const CLIP = new URL('../../../dev/samples/videos/goblet_squat.mp4', import.meta.url);

export const HOME = '+51.5007-000.1246/';

export const openVideo = bytes => new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });

/** A clip as a phone saves it: QuickTime, with its index last and the position of `HOME`. */
export const makeVideo = async ({
    format = new MovOutputFormat({ fastStart: false }),
    rotation = 0,
} = {}) => {
    const track = await openVideo(await readFile(CLIP)).getPrimaryVideoTrack();
    const decoderConfig = await track.getDecoderConfig();
    const frames = new EncodedVideoPacketSource(await track.getCodec());
    const output = new Output({ format, target: new BufferTarget() });
    output.addVideoTrack(frames, { rotation });
    output.setMetadataTags({ raw: { '©xyz': HOME } });

    await output.start();
    for await (const frame of new EncodedPacketSink(track).packets()) {
        await frames.add(frame, { decoderConfig });
    }
    await output.finalize();
    return Buffer.from(output.target.buffer);
};
