import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPreview } from '../../dev/server/vite.js';

/** Builds the preview for every stack that this run starts, and gives the way to remove it. */
const buildOnce = async () => {
    process.env.PREVIEW_BUILD = await mkdtemp(path.join(tmpdir(), 'damson-preview-'));
    await buildPreview(process.env.PREVIEW_BUILD);
    return () => rm(process.env.PREVIEW_BUILD, { recursive: true });
};

export default buildOnce;
