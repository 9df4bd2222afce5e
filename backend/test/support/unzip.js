import { buffer } from 'node:stream/consumers';

import yauzl from 'yauzl';

/** A Map from each name in a zip to its bytes. */
export const unzip = async bytes => {
    const zip = await yauzl.fromBufferPromise(bytes);
    const files = new Map();
    for await (const entry of zip.eachEntry()) {
        files.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
    }
    return files;
};
