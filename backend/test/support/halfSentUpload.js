import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { plainImage } from './images.js';
import { filesOnDisk, formOf } from './media.js';

/** Resolves once the server has the first half of an image on disk. `finish()` gives its status, or 0. */
export const halfSentUpload = async ({ url, settings }, person) => {
    const id = randomUUID();
    const form = new Response(formOf(await plainImage(1200, 1600).jpeg().toBuffer()));
    const bytes = Buffer.from(await form.arrayBuffer());
    const half = Math.floor(bytes.length / 2);
    const halves = async () =>
        (await filesOnDisk({ app: { settings } })).filter(file => file.endsWith('original')).length;
    const before = await halves();

    const request = http.request(`${url}/media?purpose=progress&id=${id}`, {
        method: 'POST',
        agent: new http.Agent({ keepAlive: true }),
        headers: {
            authorization: `Bearer ${person.tokens.accessToken}`,
            'content-type': form.headers.get('content-type'),
            'content-length': bytes.length,
        },
    });
    const status = once(request, 'response').then(
        ([response]) => response.resume().statusCode,
        () => 0,
    );
    request.write(bytes.subarray(0, half));
    await vi.waitUntil(async () => (await halves()) > before, { timeout: 30_000 });

    return {
        id,
        finish: () => {
            request.end(bytes.subarray(half));
            return status;
        },
    };
};
