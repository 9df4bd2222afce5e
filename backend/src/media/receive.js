import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { MAX_MEGABYTES, mediaKindOf, MEGABYTE } from '@damson/domain/media';

import { uploads } from '../db/schema/media.js';
import { invalid, notFound, Refusal } from '../refusals.js';
import { convert } from './convert.js';
import { hasFiles, moveIntoPlace, withScratchFolder } from './storage.js';
import { selectUpload } from './uploads.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;

const tooLarge = kind =>
    new Refusal(
        413,
        'too_large',
        `${kind === 'video' ? 'A video' : 'An image'} can be at most ${MAX_MEGABYTES[kind]} MB.`,
    );

// A failing disk is our fault. Whatever else interrupts the form is the sender's.
const explainInterruption = error => {
    throw error instanceof Refusal || error.syscall
        ? error
        : invalid({ file: 'The file did not arrive whole. Send it again.' });
};

const saveOriginal = async (request, kind, target) => {
    const fileSize = MAX_MEGABYTES[kind] * MEGABYTE;
    if (request.headers['content-length'] > fileSize + FORM_OVERHEAD_BYTES) {
        throw tooLarge(kind);
    }
    const part = request.isMultipart() && (await request.file({ limits: { fileSize } }));
    if (part?.fieldname !== 'file') {
        throw invalid({ file: 'Send the file in a multipart field named “file”.' });
    }
    // The parser would read a body of any length to its end before saying so.
    part.file.once('limit', () => part.file.destroy(tooLarge(kind)));
    await pipeline(part.file, createWriteStream(target));
};

const isStored = async (app, { id, ownerId }) => {
    const [earlier] = await selectUpload(app.db, id);
    if (earlier && earlier.ownerId !== ownerId) {
        throw notFound();
    }
    return Boolean(earlier) && hasFiles(app, id);
};

/** Stores the request's file, converted, as `{ id, ownerId, purpose }`. A repeat changes nothing. */
export const receiveUpload = async (app, request, upload) => {
    if (await isStored(app, upload)) {
        return;
    }
    await withScratchFolder(app, async scratch => {
        const [original, converted] = [path.join(scratch, 'original'), path.join(scratch, 'converted')];
        await saveOriginal(request, mediaKindOf(upload.purpose), original).catch(explainInterruption);
        await mkdir(converted);
        await convert(original, converted, upload.purpose);

        await app.db
            .insert(uploads)
            .values({ ...upload, createdAt: app.now().toISOString() })
            .onConflictDoNothing();
        if (!(await isStored(app, upload))) {
            await moveIntoPlace(app, upload.id, converted);
        }
    });
};
